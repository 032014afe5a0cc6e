import { createValidationError } from './apiError.ts'

/** A row's sort key: a sequence number or a time in milliseconds, with the id to break ties. */
export type Cursor = { position: number; id: string }

const START_CURSOR: Cursor = { position: 0, id: '00000000-0000-0000-0000-000000000000' }
const CURSOR_PATTERN = /^(\d{1,13})_([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/

/** An absent or empty cursor starts at the beginning. */
export function parseCursor(parameterName: string, text: string | undefined): Cursor {
  if (!text) return START_CURSOR
  const [, position, id] = CURSOR_PATTERN.exec(text) ?? []
  if (!id) throw createValidationError(parameterName, 'Expected the cursor of an earlier response')
  return { position: Number(position), id }
}

/** `fetchedRows` is the result of a query for `limit + 1` rows after `start`. */
export function createPage<Row>(
  fetchedRows: Row[],
  { start, limit }: { start: Cursor; limit: number },
  getCursor: (row: Row) => Cursor,
): { rows: Row[]; cursor: string; hasMore: boolean } {
  const rows = fetchedRows.slice(0, limit)
  const lastRow = rows.at(-1)
  const end = lastRow ? getCursor(lastRow) : start
  return { rows, cursor: `${end.position}_${end.id}`, hasMore: fetchedRows.length > limit }
}
