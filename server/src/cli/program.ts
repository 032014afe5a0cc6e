import { Command } from 'commander'

import { createApiKeyCommands } from './apiKeys.ts'
import { createGenerateKeysCommand } from './generateKeys.ts'
import { createOrganizationCommands } from './organizations.ts'
import { createReportCommands } from './reports.ts'
import { createRevokeAllSessionsCommand } from './revokeAllSessions.ts'
import { createVerifyEvidenceCommand } from './verifyEvidence.ts'

export function createProgram(): Command {
  const program = new Command('npm run admin --').description('Administers a Siegelpost server.')
  const commands = [
    createGenerateKeysCommand(),
    ...createOrganizationCommands(),
    ...createApiKeyCommands(),
    createRevokeAllSessionsCommand(),
    ...createReportCommands(),
    createVerifyEvidenceCommand(),
  ]
  for (const command of commands) program.addCommand(command)
  return program
}
