import { expect, test } from 'vitest'

import { formatSecurityMail } from './securityMail.ts'

const occurredAt = new Date('2027-03-26T23:30:00.000Z')

test.each([
  ['de', 'Zeitpunkt: 27. März 2027 um 00:30 MEZ\nWirksam ab: 30. März 2027 um 01:30 MESZ'],
  ['en', 'Time: 27 March 2027 at 00:30 CET\nTakes effect: 30 March 2027 at 01:30 CEST'],
] as const)('states German local times with their zone in %s', (locale, expectedLines) => {
  const effectiveAt = new Date('2027-03-29T23:30:00.000Z')

  const mail = formatSecurityMail(locale, { type: 'pinResetRequested', occurredAt, effectiveAt })

  expect(mail.text).toContain(expectedLines)
})

test.each([
  ['line breaks', 'Pixel\r\n\r\nCall\u2028this\u0085number', 'Device: Pixel Call this number'],
  ['a direction override', 'Pixel\u202e9', 'Device: Pixel 9'],
  ['markup and an emoji', '<b>Şahin</b> 👩‍💻', 'Device: <b>Şahin</b> 👩‍💻'],
])('keeps a device name with %s as text on one line', (_description, deviceName, expectedLine) => {
  const mail = formatSecurityMail('en', { type: 'signedIn', occurredAt, deviceName })

  expect(mail.text.split('\n')).toContain(expectedLine)
})
