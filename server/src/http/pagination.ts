import { sql, type Column, type SQL } from 'drizzle-orm'
import { z } from 'zod'

import { createValidationError } from './apiError.ts'

const MAX_LIMIT = 1_000

/** The metadata replaces the generated description, which calls a coerced number nullable. */
export function createLimitSchema(defaultLimit: number): z.ZodType<number> {
  return z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_LIMIT)
    .default(defaultLimit)
    .meta({ type: 'integer', minimum: 1, maximum: MAX_LIMIT, default: defaultLimit })
}

export const PageQuerySchema = z.object({
  limit: createLimitSchema(100),
  cursor: z.string().optional().meta({ description: 'The cursor of the previous response.' }),
})

export const PageSchema = z.object({
  cursor: z.string().meta({
    description: 'Opaque. Also present on the last page, to continue from later.',
    example: '42_3f2b8c1e-7a44-4d0b-9c55-0e6f1a2b3c4d',
  }),
  hasMore: z.boolean().meta({ example: false }),
})

export type PageQuery = z.infer<typeof PageQuerySchema>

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

export function toTimeCursor(time: Date, id: string): Cursor {
  return { position: time.getTime(), id }
}

/** A row comparison, with which an index scan on (time, id) starts at the cursor. */
export function isAfterTimeCursor(timeColumn: Column, idColumn: Column, cursor: Cursor): SQL {
  return sql`(${timeColumn}, ${idColumn}) > (${new Date(cursor.position)}, ${cursor.id})`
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
