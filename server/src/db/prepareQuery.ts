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
