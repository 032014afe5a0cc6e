/** Returns the row of a query that always yields exactly one, such as an aggregate. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected exactly 1 row, received ${rows.length}`)
  }
  return row
}
