import { expect, test } from 'vitest'

import { startScript } from '../../test/script.ts'

test('generate-keys prints both secrets without any configuration', async () => {
  const { stdout } = await startScript(['src/cli/main.ts', 'generate-keys']).result

  expect(stdout).toMatch(/^DATA_ENCRYPTION_KEY=\S{44}\nRECEIPT_SIGNING_KEY=\S{64}\n$/)
})

test('a failed command exits with 1 and one line', async () => {
  const result = await startScript(['src/cli/main.ts', 'list-organizations']).result

  expect(result).toEqual({ exitCode: 1, stdout: '', stderr: 'error: DATABASE_URL is not set\n' })
})

test('resolves a relative path against the directory in which npm was called', async () => {
  const args = [
    'create-organization',
    '--name',
    'Verein',
    '--category',
    'club',
    '--logo',
    'main.ts',
  ]

  const { stderr } = await startScript(['src/cli/main.ts', ...args], {
    INIT_CWD: import.meta.dirname,
  }).result

  expect(stderr).toBe('error: Invalid --logo main.ts: expected a PNG or JPEG file\n')
})
