export type { Logger } from 'pino'

export type ErrorDescription = {
  name: string
  code?: string
  stackFrames?: string[]
  cause?: ErrorDescription
}

/**
 * Describes an error for the log without its message, because database, mail and JSON errors quote
 * bound parameters, addresses and request bodies.
 */
export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof Error)) return { name: typeof error }
  const messageLineCount = error.message.split('\n').length
  return {
    name: error.constructor.name,
    code: 'code' in error ? String(error.code) : undefined,
    stackFrames: error.stack
      ?.split('\n')
      .slice(messageLineCount)
      .map((frame) => frame.trim()),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  }
}
