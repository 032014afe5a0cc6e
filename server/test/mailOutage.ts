import { onTestFinished, vi } from 'vitest'

import { UnavailableError } from '../src/unavailableError.ts'
import { mailer } from './server.ts'

/** Makes every mail fail until the returned function is called or the test ends. */
export function simulateMailOutage() {
  const spy = vi.spyOn(mailer, 'sendMail').mockRejectedValue(new UnavailableError('mail', null))
  const endOutage = () => spy.mockRestore()
  onTestFinished(endOutage)
  return endOutage
}
