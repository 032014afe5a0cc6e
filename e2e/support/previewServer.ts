import { execFile } from 'node:child_process'
import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import path from 'node:path'
import { promisify } from 'node:util'

import sirv from 'sirv'

const ROOT_DIRECTORY = path.join(__dirname, '../..')

export async function buildPreview(): Promise<void> {
  const command = [require.resolve('expo/bin/cli'), 'export', 'dev', '--platform', 'web']
  await promisify(execFile)(process.execPath, command, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  })
}

/** Serves the output of `buildPreview` on a free port. */
export async function startPreviewServer() {
  const server = createServer(sirv(path.join(ROOT_DIRECTORY, 'dev/dist')))
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const { port } = server.address() as AddressInfo
  return { url: `http://127.0.0.1:${port}`, close: () => once(server.close(), 'close') }
}
