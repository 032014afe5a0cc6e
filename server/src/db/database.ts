import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres'
import pg from 'pg'

import type { Logger } from '../logger.ts'
import { UnavailableError } from '../unavailableError.ts'
import { createPool } from './connection.ts'
import { memberRole, organizationRole } from './schema/policies.ts'

const POOL_SIZE = 16

export type MemberCaller = { role: 'member'; profileId: string }
export type OrganizationCaller = { role: 'organization'; organizationId: string }
export type Caller = MemberCaller | OrganizationCaller

export type Transaction = NodePgDatabase
type Work<Result> = (transaction: Transaction) => Promise<Result>
type PreparedQuery<Result> = { execute: (values: Record<string, unknown>) => Promise<Result> }

/** Never start one transaction inside another: under load the pool would deadlock. */
export type Database = {
  /** Runs a transaction that row-level security limits to the caller's rows. */
  runAs: <Result>(caller: Caller, work: Work<Result>) => Promise<Result>
  /** Like `runAs` for one read-only query from `prepareQuery`, in a single round trip. */
  queryAs: <Result>(
    caller: Caller,
    getQuery: (transaction: Transaction) => PreparedQuery<Result>,
    values: Record<string, unknown>,
  ) => Promise<Result>
  /** Runs a transaction that bypasses row-level security: for sign-in, jobs and the CLI. */
  runAsSystem: <Result>(work: Work<Result>) => Promise<Result>
  /** Like `runAsSystem` for a single statement, which needs no transaction block. */
  queryAsSystem: <Result>(work: Work<Result>) => Promise<Result>
  close: () => Promise<void>
}

function getBeginStatement(caller: Caller): string {
  if (caller.role === 'member') {
    const profileId = pg.escapeLiteral(caller.profileId)
    return `begin; set local role ${memberRole.name}; set local app.profile_id = ${profileId}`
  }
  const organizationId = pg.escapeLiteral(caller.organizationId)
  return `begin; set local role ${organizationRole.name}; set local app.organization_id = ${organizationId}`
}

export function openDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = createPool(databaseUrl, POOL_SIZE, logger)

  // One Drizzle instance per connection lets `prepareQuery` build each statement only once.
  const transactionsByClient = new WeakMap<pg.PoolClient, Transaction>()

  function getTransaction(client: pg.PoolClient): Transaction {
    const transaction =
      transactionsByClient.get(client) ?? drizzle({ client, casing: 'snake_case' })
    transactionsByClient.set(client, transaction)
    return transaction
  }

  async function runOnClient<Result>(
    work: (client: pg.PoolClient) => Promise<Result>,
  ): Promise<Result> {
    const client = await pool.connect().catch((cause: unknown) => {
      throw new UnavailableError('database', cause)
    })
    let isConnectionLost = false
    try {
      return await work(client)
    } catch (error) {
      // A rollback fails only when the connection is gone.
      await client.query('rollback').catch(() => (isConnectionLost = true))
      throw isConnectionLost ? new UnavailableError('database', error) : error
    } finally {
      client.release(isConnectionLost)
    }
  }

  function runTransaction<Result>(beginStatement: string, work: Work<Result>): Promise<Result> {
    return runOnClient(async (client) => {
      await client.query(beginStatement)
      const result = await work(getTransaction(client))
      const { command } = await client.query('commit')
      // After a failed statement whose error `work` caught, COMMIT rolls back without an error.
      if (command !== 'COMMIT') throw new Error('A failed statement aborted the transaction')
      return result
    })
  }

  return {
    runAs: (caller, work) => runTransaction(getBeginStatement(caller), work),
    queryAs: (caller, getQuery, values) =>
      runOnClient(async (client) => {
        const query = getQuery(getTransaction(client))
        const socket = client.connection.stream
        // Corking sends the three statements in one packet.
        socket.cork()
        const statements = Promise.all([
          client.query(getBeginStatement(caller)),
          query.execute(values),
          client.query('rollback'),
        ])
        socket.uncork()
        const [, result] = await statements
        return result
      }),
    runAsSystem: (work) => runTransaction('begin', work),
    queryAsSystem: (work) => runOnClient((client) => work(getTransaction(client))),
    close: () => pool.end(),
  }
}
