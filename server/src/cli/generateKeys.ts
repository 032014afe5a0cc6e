import { Command } from 'commander'

import { generateSecrets } from '../crypto/keys.ts'

export function createGenerateKeysCommand(): Command {
  return new Command('generate-keys')
    .description('print new secrets as NAME=value lines')
    .action(() => {
      for (const [name, value] of Object.entries(generateSecrets())) console.log(`${name}=${value}`)
    })
}
