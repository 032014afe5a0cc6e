import { spawn } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import fs from 'node:fs/promises'
import { createServer, type AddressInfo } from 'node:net'
import path from 'node:path'
import { createInterface } from 'node:readline'

import { DATABASE_URL, queryDatabase } from './database'

const SERVER_DIRECTORY = path.join(__dirname, '../../server')

function getDatabaseUrl(databaseName: string): string {
  return Object.assign(new URL(DATABASE_URL), { pathname: databaseName }).href
}

/** The server needs its port before it listens, because receipts and invitations contain it. */
async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1')
  await once(server, 'listening')
  const { port } = server.address() as AddressInfo
  await once(server.close(), 'close')
  return port
}

/** Starts the dev server on a database of its own, which `close` drops. */
export async function startApiServer() {
  const databaseName = `siegelpost_e2e_${randomBytes(6).toString('hex')}`
  const databaseUrl = getDatabaseUrl(databaseName)
  const port = await findFreePort()
  const url = `http://127.0.0.1:${port}`
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: String(port),
      PUBLIC_URL: url,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  const exit = once(child, 'exit')

  const ready = new Promise<void>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.startsWith('API ready')) resolve()
      // Log records are warnings and errors; the other lines are mails and the greeting.
      if (line.startsWith('{')) console.error(line)
    })
    void exit.then(([code]) => reject(new Error(`The dev server exited with code ${code}`)))
  })

  async function close(): Promise<void> {
    child.kill()
    await exit
    await fs.rm(path.join(SERVER_DIRECTORY, '.data', databaseName), {
      recursive: true,
      force: true,
    })
    await queryDatabase(getDatabaseUrl('postgres'), `drop database if exists ${databaseName}`)
  }

  return { url, databaseUrl, ready, close }
}
