import { PassThrough, Writable } from 'node:stream'

import { expect, test, vi } from 'vitest'

import { createZip } from '../../test/zip.ts'
import { readZip } from './readZip.ts'
import { writeZip } from './writeZip.ts'

const CENTRAL_DIRECTORY_SIGNATURE = 'PK\x01\x02'

function createEntry(content: AsyncGenerator<Buffer>) {
  return { path: 'a.pdf', modifiedAt: new Date(), content }
}

test('destroys the destination before the central directory when an entry fails', async () => {
  async function* readDamagedFile() {
    yield Buffer.from('start')
    throw new Error('Authentication failed')
  }
  let output = ''
  const destination = new PassThrough().on('data', (chunk) => (output += chunk))

  const result = writeZip([createEntry(readDamagedFile())], destination)

  await expect(result).rejects.toThrow('Authentication failed')
  expect(destination.destroyed).toBe(true)
  expect(output).not.toContain(CENTRAL_DIRECTORY_SIGNATURE)
})

test('closes the open entry when a stalled destination closes', async () => {
  const closeFile = vi.fn()
  async function* readEndlessFile() {
    try {
      while (true) yield Buffer.alloc(65_536)
    } finally {
      closeFile()
    }
  }
  const destination = new Writable({ write() {} })
  const result = writeZip([createEntry(readEndlessFile())], destination)
  await vi.waitUntil(() => destination.writableNeedDrain)

  destination.destroy()

  await expect(result).rejects.toMatchObject({ code: 'ERR_STREAM_PREMATURE_CLOSE' })
  await vi.waitFor(() => expect(closeFile).toHaveBeenCalledOnce())
})

test('refuses to read entries that exceed maxSizeBytes together', async () => {
  const zip = await createZip(Object.entries({ a: '123', b: '456' }))

  await expect(readZip(zip, 5)).rejects.toThrow('The entries hold 6 bytes, expected at most 5')
})

test('refuses to read an entry whose local header names another file', async () => {
  const zip = await createZip([['a.pdf', 'content']])
  zip.write('b.pdf', zip.indexOf('a.pdf'))

  await expect(readZip(zip, Infinity)).rejects.toThrow('Ambiguous archive')
})
