import { createHash } from 'node:crypto'

import type { TestFile } from './files'

export const API_URL = String(process.env.API_URL)

/** Every call rejects when the response's status is not 2xx. */
export function createHttpClient(token?: string) {
  const authorization = token ? { Authorization: `Bearer ${token}` } : undefined

  async function sendRequest(method: string, path: string, { headers, body }: RequestInit = {}) {
    const response = await fetch(API_URL + path, {
      method,
      headers: { ...authorization, ...headers },
      body,
    })
    if (response.ok) return response
    throw new Error(`${method} ${path} answered ${response.status}: ${await response.text()}`)
  }

  return {
    async request(method: string, path: string, json?: object) {
      const headers = { 'Content-Type': 'application/json' }
      const response = await sendRequest(
        method,
        path,
        json && { headers, body: JSON.stringify(json) },
      )
      return response.status === 204 ? undefined : response.json()
    },

    /** Returns the item for a message's `attachments`. */
    async uploadFile(path: string, { fileName, bytes }: TestFile) {
      const headers = { 'X-Content-SHA256': createHash('sha256').update(bytes).digest('hex') }
      const response = await sendRequest('POST', path, { headers, body: new Uint8Array(bytes) })
      const { id } = await response.json()
      return { fileId: id, fileName }
    },

    async downloadBytes(path: string) {
      const response = await sendRequest('GET', path)
      return Buffer.from(await response.arrayBuffer())
    },
  }
}

export const devClient = createHttpClient()
