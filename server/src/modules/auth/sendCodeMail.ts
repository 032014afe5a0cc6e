import type { Dependencies } from '../../dependencies.ts'
import { createValidationError } from '../../http/apiError.ts'
import { countAttempt, type Attempt, type RateLimit } from '../../http/rateLimit.ts'
import { RecipientRejectedError, type Mail } from '../../mail/mailer.ts'
import { HOUR_MS } from '../../time.ts'
import { getClientNetwork } from './clientNetwork.ts'

const NETWORK_LIMIT: RateLimit = { name: 'codeByNetwork', maxAttemptCount: 100, windowMs: HOUR_MS }
const PAIR_LIMIT: RateLimit = { name: 'codeByPair', maxAttemptCount: 5, windowMs: HOUR_MS }
const EMAIL_LIMIT: RateLimit = { name: 'codeByEmail', maxAttemptCount: 20, windowMs: HOUR_MS }

/** Sends within the three code limits. A request that a limit or an outage refuses counts for none. */
export async function sendCodeMail(
  dependencies: Dependencies,
  mail: Mail,
  clientIp: string,
): Promise<void> {
  const network = getClientNetwork(clientIp)
  const attempts: Attempt[] = []
  try {
    attempts.push(await countAttempt(dependencies, NETWORK_LIMIT, network))
    attempts.push(await countAttempt(dependencies, PAIR_LIMIT, `${mail.to} ${network}`))
    // Last, so that one network's refused requests never touch the allowance of the address's owner.
    attempts.push(await countAttempt(dependencies, EMAIL_LIMIT, mail.to))
    await dependencies.mailer.sendMail(mail)
  } catch (error) {
    // Stays counted, or the route could probe for existing addresses without limit.
    if (error instanceof RecipientRejectedError) {
      throw createValidationError('email', 'Expected an address that receives e-mail')
    }
    for (const attempt of attempts) await attempt.refund()
    throw error
  }
}
