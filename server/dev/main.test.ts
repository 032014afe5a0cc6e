import { expect, test } from 'vitest'

import { startScript } from '../test/script.ts'

test('exits with one line that names DATABASE_URL when PostgreSQL is unreachable', async () => {
  // This directory holds no PostgreSQL socket.
  const DATABASE_URL = `postgres://postgres@localhost/siegelpost_dev?host=${import.meta.dirname}`

  const { exitCode, stderr } = await startScript(['dev/main.ts'], { DATABASE_URL }).result

  expect(exitCode).toBe(1)
  expect(stderr).toMatch(/^[^\n]*DATABASE_URL[^\n]*\n$/)
})
