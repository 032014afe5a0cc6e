export type CryptoProvider = {
  getRandomBytes: (byteCount: number) => Uint8Array
  createUuid: () => string
  /** Derives a 32-byte hash with a deliberately slow function, off the JavaScript thread. */
  derivePinHash: (pin: string, salt: Uint8Array) => Promise<Uint8Array>
}
