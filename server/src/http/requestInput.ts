import { promisify } from 'node:util'

import express, { type Request, type Response } from 'express'

import { ApiError } from './apiError.ts'

const parseJson = promisify(express.json({ limit: '1mb' }))
const parseBatchJson = promisify(express.json({ limit: '10mb' }))

export async function readJsonBody(
  request: Request,
  response: Response,
  bodyKind?: string,
): Promise<unknown> {
  const parse = bodyKind === 'batch' ? parseBatchJson : parseJson
  await parse(request, response)
  return request.body
}

export function getBearerToken(request: Request): string {
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1]
  if (!token) throw new ApiError('invalid_token')
  return token
}
