import { vi } from 'vitest'

import { createProgram } from '../src/cli/program.ts'
import { dependencies } from './server.ts'

/** Runs an admin command on the test file's database and returns the JSON that it prints. */
export async function runAdminCommand(args: string[], env: Record<string, string> = {}) {
  const variables = { DATABASE_URL: dependencies.settings.databaseUrl, ...env }
  for (const [name, value] of Object.entries(variables)) vi.stubEnv(name, value)
  const consoleLog = vi.spyOn(console, 'log').mockReturnValue()
  const program = createProgram()
  for (const command of program.commands) command.exitOverride().configureOutput({ writeErr() {} })
  try {
    await program.parseAsync(args, { from: 'user' })
    return JSON.parse(consoleLog.mock.calls.join(''))
  } finally {
    consoleLog.mockRestore()
    vi.unstubAllEnvs()
  }
}
