import { sql, type Placeholder } from 'drizzle-orm'

import type { Transaction } from './database.ts'

/**
 * Builds a Drizzle prepared statement once per connection. Building and planning cost more than
 * running a short indexed query, so the queries of frequent requests use this.
 */
export function prepareQuery<Query>(
  buildQuery: (transaction: Transaction) => Query,
): (transaction: Transaction) => Query {
  const queries = new WeakMap<Transaction, Query>()
  return (transaction) => {
    const query = queries.get(transaction) ?? buildQuery(transaction)
    queries.set(transaction, query)
    return query
  }
}

/** Returns the values of a prepared insert: one placeholder per column, under the column's name. */
export function createPlaceholders<Name extends string>(
  names: Name[],
): Record<NoInfer<Name>, Placeholder> {
  const entries = names.map((name) => [name, sql.placeholder(name)])
  return Object.fromEntries(entries) as Record<Name, Placeholder>
}
