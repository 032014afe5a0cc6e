import { randomBytes, randomUUID } from 'node:crypto'

import { createClient } from './client.ts'
import { runDueJobs } from './jobs.ts'
import { listMailSubjects } from './notices.ts'
import { mailer } from './server.ts'

export const WRONG_PIN = '906153'

type ChallengeAnswer = { challengeId: string; code: string }

export function generateEmail() {
  return `${randomUUID()}@example.org`
}

/** The test server trusts one proxy, so X-Forwarded-For sets the client's address. */
export function requestCode(email: string, clientIp = `10.${randomBytes(3).join('.')}`) {
  return createClient().post('/auth/code').set('X-Forwarded-For', clientIp).send({ email })
}

export function listMails(email: string) {
  return mailer.sentMails.filter((mail) => mail.to === email)
}

/** Sends the queued mails and returns the subjects of all mails to `email`. */
export async function collectMailSubjects(email: string) {
  await runDueJobs()
  return listMailSubjects(email)
}

export function getLastCode(email: string) {
  const codes = listMails(email).flatMap((mail) => mail.text.match(/^\d{6}$/m) ?? [])
  return codes[codes.length - 1]
}

/** Requests a code and returns the correct answer to its challenge. */
export async function createChallenge(email: string): Promise<ChallengeAnswer> {
  const response = await requestCode(email).expect(200)
  return { challengeId: response.body.challengeId, code: getLastCode(email) }
}

export function toWrongAnswer({ challengeId, code }: ChallengeAnswer): ChallengeAnswer {
  return { challengeId, code: code === '000000' ? '000001' : '000000' }
}

export function postSession(answer: ChallengeAnswer, fields = {}) {
  return createClient()
    .post('/auth/session')
    .send({ ...answer, ...fields })
}

export async function signIn(email: string, fields = {}) {
  return postSession(await createChallenge(email), fields)
}

export function postRefresh(refreshToken: string) {
  return createClient().post('/auth/refresh').send({ refreshToken })
}

export function postPinReset(answer: ChallengeAnswer) {
  return createClient().post('/auth/pin-reset').send(answer)
}

export async function requestPinReset(email: string) {
  return postPinReset(await createChallenge(email)).expect(200)
}

/** Sends the requests concurrently and returns the number of responses for each status. */
export async function countStatuses(
  requestCount: number,
  sendRequest: (index: number) => PromiseLike<{ status: number }>,
) {
  const requests = Array.from({ length: requestCount }, (_, index) => sendRequest(index))
  const counts: Record<number, number> = {}
  for (const { status } of await Promise.all(requests)) counts[status] = (counts[status] ?? 0) + 1
  return counts
}

export async function exhaustPinAttempts(email: string) {
  const answer = await createChallenge(email)
  await countStatuses(5, () => postSession(answer, { pin: WRONG_PIN }).expect(401))
}
