import { PassThrough } from 'node:stream'
import { buffer } from 'node:stream/consumers'

import type { Test } from 'supertest'

import { readZip } from '../src/zip/readZip.ts'
import { writeZip } from '../src/zip/writeZip.ts'

export async function createZip(files: Iterable<[string, string | Buffer]>) {
  const entries = [...files].map(([path, content]) => ({ path, content, modifiedAt: new Date() }))
  const output = new PassThrough()
  const [bytes] = await Promise.all([buffer(output), writeZip(entries, output)])
  return bytes
}

/** Sends the request and returns the files of its ZIP by path. */
export async function downloadZip(request: Test) {
  const response = await request
    .responseType('blob')
    .expect(200)
    .expect('Content-Type', 'application/zip')
  return Object.fromEntries(await readZip(response.body, Infinity))
}
