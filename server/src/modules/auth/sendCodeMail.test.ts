import { expect, test, vi } from 'vitest'

import { simulateMailOutage } from '../../../test/mailOutage.ts'
import { advanceClock, mailer } from '../../../test/server.ts'
import { countStatuses, generateEmail, requestCode } from '../../../test/signIn.ts'
import { RecipientRejectedError } from '../../mail/mailer.ts'
import { SECOND_MS } from '../../time.ts'

test('sends 5 codes an hour for one address and client IP', async () => {
  const email = generateEmail()

  const statusCounts = await countStatuses(8, () => requestCode(email, '192.0.2.1'))

  expect(statusCounts).toEqual({ 200: 5, 429: 3 })
})

test('sends 20 codes an hour for one address', async () => {
  const email = generateEmail()

  const statusCounts = await countStatuses(22, () => requestCode(email))

  expect(statusCounts).toEqual({ 200: 20, 429: 2 })
})

test('sends 100 codes an hour for one client IP', async () => {
  const statusCounts = await countStatuses(102, () => requestCode(generateEmail(), '192.0.2.2'))

  expect(statusCounts).toEqual({ 200: 100, 429: 2 })
})

test("leaves 15 codes to an address's owner however often one client IP asks", async () => {
  const email = generateEmail()
  await countStatuses(30, () => requestCode(email, '192.0.2.3'))

  const statusCounts = await countStatuses(15, () => requestCode(email))

  expect(statusCounts).toEqual({ 200: 15 })
})

test.each([
  ['2001:db8:0:1::1', '2001:DB8:0:1:ffff:0:0:2', 429],
  ['2001:db8:0:2::1', '2001:db8:0:3::1', 200],
  ['192.0.2.4', '::ffff:192.0.2.4', 429],
  ['::ffff:192.0.2.5', '::ffff:192.0.2.6', 200],
  ['unknown', 'unknown', 429],
])('after 5 codes for %s, answers %s with %i', async (firstIp, secondIp, expectedStatus) => {
  const email = generateEmail()
  await countStatuses(5, () => requestCode(email, firstIp).expect(200))

  const response = await requestCode(email, secondIp)

  expect(response.status).toBe(expectedStatus)
})

test('sends again after Retry-After', async () => {
  const email = generateEmail()
  await countStatuses(5, () => requestCode(email, '192.0.2.7'))
  const refusal = await requestCode(email, '192.0.2.7').expect(429)
  advanceClock(Number(refusal.headers['retry-after']) * SECOND_MS)

  const response = await requestCode(email, '192.0.2.7')

  expect(response.status).toBe(200)
})

test('answers 503 and counts no attempt while the mail server is down', async () => {
  const email = generateEmail()
  const endOutage = simulateMailOutage()
  for (let index = 0; index < 20; index++) await requestCode(email, '192.0.2.8').expect(503)
  endOutage()

  const statusCounts = await countStatuses(5, () => requestCode(email, '192.0.2.8'))

  expect(statusCounts).toEqual({ 200: 5 })
})

test('returns a field error when the mail server knows that the address does not exist', async () => {
  vi.spyOn(mailer, 'sendMail').mockRejectedValueOnce(new RecipientRejectedError(null))

  const response = await requestCode(generateEmail())

  expect(response).toMatchObject({ status: 400, body: { issues: [{ path: 'email' }] } })
})
