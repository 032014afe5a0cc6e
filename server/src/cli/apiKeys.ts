import { Command } from 'commander'

import { issueApiKey, listApiKeys, revokeApiKey } from '../modules/organizations/apiKeys.ts'
import { runDatabaseCommand } from './databaseCommand.ts'
import { parseId } from './input.ts'

export function createApiKeyCommands(): Command[] {
  return [
    new Command('issue-api-key')
      .description('print a further API key; earlier keys stay valid until revoked')
      .argument('<organization-id>', 'from list-organizations', parseId)
      .action((id: string) => runDatabaseCommand((dependencies) => issueApiKey(dependencies, id))),
    new Command('list-api-keys')
      .description("list the ids and dates of an organization's API keys, oldest first")
      .argument('<organization-id>', 'from list-organizations', parseId)
      .action((id: string) => runDatabaseCommand((dependencies) => listApiKeys(dependencies, id))),
    new Command('revoke-api-key')
      .description('refuse an API key from now on')
      .argument('<api-key-id>', 'from list-api-keys', parseId)
      .action((id: string) => runDatabaseCommand((dependencies) => revokeApiKey(dependencies, id))),
  ]
}
