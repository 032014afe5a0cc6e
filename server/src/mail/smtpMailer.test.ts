import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import { buffer } from 'node:stream/consumers'

import PostalMime from 'postal-mime'
import { SMTPServer } from 'smtp-server'
import { expect, onTestFinished, test } from 'vitest'

import { UnavailableError } from '../unavailableError.ts'
import { RecipientRejectedError, sendNotice } from './mailer.ts'
import { createSmtpMailer } from './smtpMailer.ts'

const MAIL = {
  to: 'erika@example.org',
  subject: 'Ihr Code für Siegelpost',
  text: 'Grüße\n481207\n',
}
const UNKNOWN_USER = { responseCode: 550, message: '5.1.1 User unknown' }

async function startSmtpServer(rejection?: { responseCode: number; message: string }) {
  const recipients: string[] = []
  const rawMails: Buffer[] = []
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, callback) => {
      recipients.push(address)
      callback(rejection && Object.assign(new Error(), rejection))
    },
    onData: async (stream, _session, callback) => {
      rawMails.push(await buffer(stream))
      callback()
    },
  })
  const tcpServer = smtpServer.listen(0, '127.0.0.1')
  await once(tcpServer, 'listening')
  const close = () => new Promise<void>((resolve) => smtpServer.close(resolve))
  onTestFinished(close)
  const mailer = createSmtpMailer({
    smtpUrl: `smtp://127.0.0.1:${(tcpServer.address() as AddressInfo).port}`,
    from: 'Siegelpost <post@siegelpost.example>',
  })
  return { mailer, recipients, rawMails, close }
}

test('delivers sender, subject and plain text with umlauts intact', async () => {
  const { mailer, rawMails } = await startSmtpServer()

  await mailer.sendMail(MAIL)

  expect(await PostalMime.parse(rawMails[0])).toMatchObject({
    from: { name: 'Siegelpost', address: 'post@siegelpost.example' },
    to: [{ address: 'erika@example.org' }],
    subject: 'Ihr Code für Siegelpost',
    text: 'Grüße\n481207\n',
  })
})

test.each(["o'brien+post@example.org", 'jörg@müller.example'])(
  'addresses exactly %s',
  async (to) => {
    const { mailer, recipients } = await startSmtpServer()

    await mailer.sendMail({ ...MAIL, to })

    expect(recipients).toEqual([to])
  },
)

test('reports an outage when the connection is refused', async () => {
  const { mailer, close } = await startSmtpServer()
  await close()

  await expect(mailer.sendMail(MAIL)).rejects.toThrow(UnavailableError)
})

test.each([
  { responseCode: 451, message: '4.3.0 Try again later' },
  { responseCode: 554, message: '5.7.1 Relay access denied' },
])('reports an outage for the reply $responseCode $message', async (rejection) => {
  const { mailer } = await startSmtpServer(rejection)

  await expect(mailer.sendMail(MAIL)).rejects.toThrow(UnavailableError)
})

test('reports an address that does not exist', async () => {
  const { mailer } = await startSmtpServer(UNKNOWN_USER)

  await expect(mailer.sendMail(MAIL)).rejects.toThrow(RecipientRejectedError)
})

test('drops a notice to an address that does not exist', async () => {
  const { mailer } = await startSmtpServer(UNKNOWN_USER)

  await expect(sendNotice(mailer, MAIL)).resolves.toBeUndefined()
})
