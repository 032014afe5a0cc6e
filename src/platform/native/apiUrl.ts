import { z } from 'zod'

/** Validates the value of EXPO_PUBLIC_API_URL and removes trailing slashes. */
export function parseApiUrl(value: unknown, { allowsHttp }: { allowsHttp: boolean }): string {
  const protocols = allowsHttp ? ['http', 'https'] : ['https']
  const result = z.url({ protocol: new RegExp(`^(${protocols.join('|')})$`) }).safeParse(value)
  if (!result.success) {
    const received = JSON.stringify(value)
    throw new Error(`EXPO_PUBLIC_API_URL must be an ${protocols.join(' or ')} URL, got ${received}`)
  }
  return result.data.replace(/\/+$/, '')
}
