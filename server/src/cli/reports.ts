import { Command } from 'commander'
import { z } from 'zod'

import { EncryptionConfigSchema, parseConfig } from '../config.ts'
import { deriveKeys, generateSecrets } from '../crypto/keys.ts'
import { assertEncryptionKey } from '../crypto/registerKeys.ts'
import { listFeedback } from '../modules/feedback/service.ts'
import { countUsageEvents } from '../modules/usageEvents/service.ts'
import { addMilliseconds, DAY_MS } from '../time.ts'
import { runDatabaseCommand } from './databaseCommand.ts'
import { createParser } from './input.ts'

const DEFAULT_PERIOD_MS = 30 * DAY_MS

const parseDate = createParser(
  z.iso.date('Expected YYYY-MM-DD').transform((date) => new Date(date)),
)

async function printFeedback(): Promise<void> {
  // Nothing is signed here, so a random signing key spares the operator the real one.
  const keys = await deriveKeys({
    ...generateSecrets(),
    ...parseConfig(EncryptionConfigSchema, process.env),
  })
  await runDatabaseCommand(async ({ database }) => {
    await database.runAsSystem((transaction) => assertEncryptionKey(transaction, keys))
    return listFeedback({ database, keys })
  })
}

function printEventCounts({ since }: { since?: Date }): Promise<void> {
  return runDatabaseCommand((dependencies) => {
    const defaultSince = addMilliseconds(dependencies.getCurrentTime(), -DEFAULT_PERIOD_MS)
    return countUsageEvents(dependencies, since ?? defaultSince)
  })
}

export function createReportCommands(): Command[] {
  return [
    new Command('list-feedback')
      .description("list members' feedback with the address to answer, oldest first")
      .action(printFeedback),
    new Command('count-events')
      .description('count usage and diagnostic events by name, app version and platform')
      .option('--since <date>', 'YYYY-MM-DD in UTC (default: 30 days ago)', parseDate)
      .action(printEventCounts),
  ]
}
