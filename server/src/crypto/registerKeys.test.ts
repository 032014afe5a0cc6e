import { expect, test } from 'vitest'

import { dependencies } from '../../test/server.ts'
import { getJwks } from '../modules/receipts/service.ts'
import { deriveKeys, generateSecrets } from './keys.ts'
import { registerKeys } from './registerKeys.ts'

test('publishes a signing key once across restarts', async () => {
  await registerKeys(dependencies)

  expect((await getJwks(dependencies)).keys).toHaveLength(1)
})

test('rejects another DATA_ENCRYPTION_KEY by name', async () => {
  const keys = await deriveKeys(generateSecrets())

  await expect(registerKeys({ ...dependencies, keys })).rejects.toThrow('DATA_ENCRYPTION_KEY')
})
