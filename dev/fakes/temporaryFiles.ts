import { encodeToBase64 } from 'pdf-lib/cjs'

import type { TemporaryFiles } from '@/platform/files'

import type { Bytes } from './disk'

export type FakeFile = { fileName: string; bytes: Bytes }

export type UriRegistry = {
  createUri: (file: FakeFile) => string
  revokeUri?: (uri: string) => void
}

export type FakeTemporaryFiles = TemporaryFiles & {
  /** Stores a copy of `bytes` and returns its URI. */
  addFile: (bytes: Uint8Array, fileName?: string) => string
  readFile: (uri: string) => Promise<FakeFile>
  listUris: () => string[]
}

const fileUris: UriRegistry = {
  createUri: ({ fileName }) =>
    `file:///cache/${crypto.randomUUID()}/${encodeURIComponent(fileName)}`,
}

export function createFakeTemporaryFiles(uriRegistry = fileUris): FakeTemporaryFiles {
  const filesByUri = new Map<string, FakeFile>()

  function readFile(uri: string): Promise<FakeFile> {
    const file = filesByUri.get(uri)
    return file ? Promise.resolve(file) : Promise.reject(new Error(`No temporary file at ${uri}`))
  }

  function removeFiles(uris: string[]): Promise<void> {
    for (const uri of uris) {
      filesByUri.delete(uri)
      uriRegistry.revokeUri?.(uri)
    }
    return Promise.resolve()
  }

  return {
    addFile: (bytes, fileName = 'file') => {
      const file = { fileName, bytes: new Uint8Array(bytes) }
      const uri = uriRegistry.createUri(file)
      filesByUri.set(uri, file)
      return uri
    },
    readFile,
    listUris: () => [...filesByUri.keys()],
    getSizeBytes: async (uri) => (await readFile(uri)).bytes.length,
    readHead: async (uri, byteCount) => (await readFile(uri)).bytes.slice(0, byteCount),
    readBase64: async (uri) => encodeToBase64((await readFile(uri)).bytes),
    removeFile: (uri) => removeFiles([uri]),
    removeAllFiles: () => removeFiles([...filesByUri.keys()]),
  }
}
