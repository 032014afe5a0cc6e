import { expect, test } from 'vitest'

import { createMember, PIN } from '../../../test/factories.ts'
import { findTablesContaining } from '../../../test/storedData.ts'
import { runDueJobs } from '../../../test/jobs.ts'
import { simulateMailOutage } from '../../../test/mailOutage.ts'
import { advanceClock } from '../../../test/server.ts'
import {
  collectMailSubjects,
  createChallenge,
  listMails,
  postSession,
  signIn,
} from '../../../test/signIn.ts'
import { MINUTE_MS } from '../../time.ts'

test("announces a sign-in to the sign-in address, in the profile's language", async () => {
  const member = await createMember()
  await member.client
    .put('/profile')
    .send({ displayName: 'Erika', contactEmail: 'b@example.org', locale: 'de', pushEnabled: false })

  await signIn(member.email, { pin: PIN, deviceName: 'Pixel 10' })
  await runDueJobs()

  expect(listMails(member.email).at(-1)).toMatchObject({
    subject: 'Neue Anmeldung in Ihrem Siegelpost-Postfach',
    text: expect.stringContaining('\nGerät: Pixel 10\n'),
  })
})

test('signs in during a mail outage and sends the notice afterwards', async () => {
  const member = await createMember()
  const answer = await createChallenge(member.email)
  const endOutage = simulateMailOutage()
  await postSession(answer, { pin: PIN }).expect(200)
  await runDueJobs()

  endOutage()
  advanceClock(MINUTE_MS)

  expect(await collectMailSubjects(member.email)).toEqual([
    'Your Siegelpost code',
    'New sign-in to your Siegelpost mailbox',
  ])
})

test('stores no address in clear for a queued notice', async () => {
  const member = await createMember()

  await signIn(member.email, { pin: PIN })

  expect(await findTablesContaining(member.email)).toEqual(['auth_users', 'profiles'])
  expect(await findTablesContaining(Buffer.from(member.email).toString('hex'))).toEqual([])
})
