import { randomInt, randomUUID } from 'node:crypto'

import { and, eq, gt, lt, sql } from 'drizzle-orm'

import { computeHmac } from '../../crypto/hashes.ts'
import type { Keys } from '../../crypto/keys.ts'
import type { Transaction } from '../../db/database.ts'
import { challenges } from '../../db/schema/index.ts'
import type { Dependencies } from '../../dependencies.ts'
import { ApiError } from '../../http/apiError.ts'
import type { Locale } from '../../locale.ts'
import { formatCodeMail } from '../../mail/codeMail.ts'
import { addMilliseconds, MINUTE_MS } from '../../time.ts'
import type { ChallengeAnswer } from './schemas.ts'
import { sendCodeMail } from './sendCodeMail.ts'

const CODE_LENGTH = 6
const CHALLENGE_LIFETIME_MS = 10 * MINUTE_MS
const MAX_WRONG_CODE_COUNT = 5

type VerifiedChallenge = { id: string; email: string; locale: Locale }

function hashCode(keys: Keys, { challengeId, code }: ChallengeAnswer): Buffer {
  return computeHmac(keys, 'signInCode', `${challengeId}:${code.replace(/\s/g, '')}`)
}

/** Never reads the accounts, so neither answer nor timing tells whether `email` has one. */
export async function createChallenge(
  dependencies: Dependencies,
  { email, locale, clientIp }: { email: string; locale: Locale; clientIp: string },
): Promise<{ challengeId: string }> {
  const { database, keys, getCurrentTime } = dependencies
  const challengeId = randomUUID()
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0')
  await sendCodeMail(dependencies, { to: email, ...formatCodeMail(locale, code) }, clientIp)
  await database.queryAsSystem((transaction) =>
    transaction.insert(challenges).values({
      id: challengeId,
      email,
      locale,
      codeHash: hashCode(keys, { challengeId, code }),
      expiresAt: addMilliseconds(getCurrentTime(), CHALLENGE_LIFETIME_MS),
    }),
  )
  return { challengeId }
}

/**
 * Throws `invalid_code`, and leaves a correctly answered challenge open. One statement compares the
 * code and counts it if wrong, so parallel guesses cannot exceed the limit.
 */
export async function verifyChallenge(
  { database, keys, getCurrentTime }: Dependencies,
  answer: ChallengeAnswer,
): Promise<VerifiedChallenge> {
  const { id, email, locale, attemptCount } = challenges
  const isWrong = sql<boolean>`${challenges.codeHash} <> ${hashCode(keys, answer)}`
  const isOpen = and(
    gt(challenges.expiresAt, getCurrentTime()),
    lt(attemptCount, MAX_WRONG_CODE_COUNT),
  )
  const [challenge] = await database.queryAsSystem((transaction) =>
    transaction
      .update(challenges)
      .set({ attemptCount: sql`${attemptCount} + (${isWrong})::int` })
      .where(and(eq(id, answer.challengeId), isOpen))
      .returning({ id, email, locale, isWrong }),
  )
  if (!challenge || challenge.isWrong) throw new ApiError('invalid_code')
  return challenge
}

/** Of concurrent transactions, all but one throw `invalid_code`. Follows the mailbox lock. */
export async function consumeChallenge(
  transaction: Transaction,
  challenge: VerifiedChallenge,
): Promise<void> {
  const { rowCount } = await transaction.delete(challenges).where(eq(challenges.id, challenge.id))
  if (rowCount === 0) throw new ApiError('invalid_code')
}

export async function deleteChallenges(transaction: Transaction, email: string): Promise<void> {
  await transaction.delete(challenges).where(eq(challenges.email, email))
}
