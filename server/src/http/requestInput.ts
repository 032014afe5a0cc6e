import { isUtf8 } from 'node:buffer'
import { promisify } from 'node:util'

import express, { type Request, type Response } from 'express'

import { ApiError, createValidationError } from './apiError.ts'

/** Decoding would turn a Latin-1 umlaut into U+FFFD, in a message that cannot be corrected. */
function assertUtf8(_request: unknown, _response: unknown, bytes: Buffer): void {
  if (!isUtf8(bytes)) throw createValidationError('', 'Expected the body to be encoded as UTF-8')
}

const parseJson = promisify(express.json({ limit: '1mb', verify: assertUtf8 }))
const parseBatchJson = promisify(express.json({ limit: '10mb', verify: assertUtf8 }))

function throwParserError(error: { status?: number }): never {
  if (error instanceof ApiError) throw error
  if (error.status === 413) throw new ApiError('payload_too_large')
  throw createValidationError('', 'Expected a well-formed JSON object in UTF-8')
}

export async function readJsonBody(
  request: Request,
  response: Response,
  bodyKind?: string,
): Promise<unknown> {
  if (!request.is('application/json')) {
    throw createValidationError('', 'Expected a body with Content-Type: application/json')
  }
  const parse = bodyKind === 'batch' ? parseBatchJson : parseJson
  await parse(request, response).catch(throwParserError)
  return request.body
}

export function getBearerToken(request: Request): string {
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1]
  if (!token) throw new ApiError('invalid_token')
  return token
}
