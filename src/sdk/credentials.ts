import { getPlatform } from '@/platform'

import type { Tokens } from './generated/client'

const CREDENTIALS_NAME = 'credentials'

/** Stored as one keychain entry, so that the two tokens always belong together. */
export type Credentials = {
  profileId: string
  accessToken: string
  refreshToken: string
  /** By the phone's clock. */
  accessTokenExpiresAtMs: number
}

export async function saveCredentials(
  profileId: string,
  { accessToken, refreshToken, expiresIn }: Tokens,
): Promise<Credentials> {
  const accessTokenExpiresAtMs = Date.now() + expiresIn * 1000
  const credentials = { profileId, accessToken, refreshToken, accessTokenExpiresAtMs }
  await getPlatform().secureStorage.setItem(CREDENTIALS_NAME, JSON.stringify(credentials))
  return credentials
}

export async function loadCredentials(): Promise<Credentials | null> {
  const json = await getPlatform().secureStorage.getItem(CREDENTIALS_NAME)
  return json ? (JSON.parse(json) as Credentials) : null
}

export function removeCredentials(): Promise<void> {
  return getPlatform().secureStorage.removeItem(CREDENTIALS_NAME)
}
