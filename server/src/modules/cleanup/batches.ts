/** Keeps each transaction, and the row locks that it holds, short. */
export const BATCH_SIZE = 1_000

/** Repeats `runBatch`, which returns the number of rows it processed, until a batch is not full. */
export async function runBatches(runBatch: () => Promise<number>): Promise<void> {
  let rowCount: number
  do {
    rowCount = await runBatch()
  } while (rowCount >= BATCH_SIZE)
}
