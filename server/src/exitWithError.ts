import { DrizzleQueryError } from 'drizzle-orm'

function listMessages(error: unknown): string[] {
  if (!(error instanceof Error)) return []
  // Drizzle's own message quotes the bound parameters.
  if (error instanceof DrizzleQueryError) return listMessages(error.cause)
  // A failed connection to a host with several addresses has one error for each.
  if (error instanceof AggregateError) return listMessages(error.errors[0])
  return [error.message, ...listMessages(error.cause)]
}

/** Ends a failed startup or command with one line: the error's message, then its causes'. */
export function exitWithError(error: unknown): never {
  console.error(`error: ${listMessages(error).join(': ').replaceAll(/\s+/g, ' ')}`)
  process.exit(1)
}
