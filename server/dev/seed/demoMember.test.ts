import fs from 'node:fs/promises'

import { expect, test } from 'vitest'

import { createClient } from '../../test/client.ts'
import { devClient } from '../../test/devApp.ts'
import { runDueJobs } from '../../test/jobs.ts'
import { mailer, storageDirectory } from '../../test/server.ts'

async function openDemoMailbox() {
  const { body } = await devClient.post('/dev/demo-session').expect(200)
  const client = createClient(body.accessToken)
  const feed = await client.get('/messages')
  return { profileId: body.profile.id, client, messages: feed.body.messages }
}

test('opens the same mailbox every time', async () => {
  const first = await openDemoMailbox()

  const second = await openDemoMailbox()

  expect(second.profileId).toBe(first.profileId)
  expect(second.messages).toHaveLength(31)
})

test('causes no reminder mail', async () => {
  const { body } = await devClient.post('/dev/members').send({ mailbox: 'demo' }).expect(200)

  // A message's first job only schedules the ones that send mail.
  await runDueJobs()
  await runDueJobs()

  expect(mailer.sentMails.filter(({ to }) => to === body.profile.email)).toEqual([])
})

test('seeds again after the demo account was deleted', async () => {
  const { client } = await openDemoMailbox()
  await client.delete('/account').send({ confirmation: 'DELETE' }).expect(204)

  const { messages } = await openDemoMailbox()

  expect(messages).toHaveLength(31)
})

test('replaces a demo member whose seed left no completion marker', async () => {
  const incomplete = await openDemoMailbox()
  await fs.rm(`${storageDirectory}/seeded-${incomplete.profileId}`)

  const replacement = await openDemoMailbox()

  expect(replacement.profileId).not.toBe(incomplete.profileId)
  expect(replacement.messages).toHaveLength(31)
})
