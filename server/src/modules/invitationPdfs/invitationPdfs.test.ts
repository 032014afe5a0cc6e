import { createCanvas } from '@napi-rs/canvas'
import jsQR from 'jsqr'
import { expect, test } from 'vitest'

import {
  createInvitation,
  createMember,
  createOrganization,
  redeemInvitation,
  type Organization,
} from '../../../test/factories.ts'
import { readPdfPages, readPdfText, renderPdfPage } from '../../../test/pdf.ts'
import { advanceClock } from '../../../test/server.ts'
import { DAY_MS } from '../../time.ts'

function requestPdf({ client }: Organization, invitations: object[], locale = 'en') {
  return client.post('/org/v1/invitation-pdfs').send({ locale, invitations })
}

test("renders each invitation's URL as a QR code on its own page", async () => {
  const organization = await createOrganization()
  const invitations = [await createInvitation(organization), await createInvitation(organization)]

  const response = await requestPdf(organization, invitations)

  for (const [index, invitation] of invitations.entries()) {
    const { data, width, height } = await renderPdfPage(response.body, index + 1)
    expect(jsQR(data, width, height)?.data).toBe(invitation.url)
  }
})

test('prints a code given in lowercase in uppercase groups of four', async () => {
  const organization = await createOrganization()
  const { code } = await createInvitation(organization)

  const response = await requestPdf(organization, [{ code: code.toLowerCase() }])

  const groups = /code (\w{4}) (\w{4}) (\w{4}) /.exec(await readPdfText(response.body))
  expect(groups?.slice(1).join('')).toBe(code)
})

test.each([
  ['en', 'Valid until 1 March 2099 at 00:30 (German time).'],
  ['de', 'Gültig bis 1. März 2099 um 00:30 Uhr.'],
])('states the expiry in Berlin time for locale %s', async (locale, expectedText) => {
  const organization = await createOrganization()
  const invitation = await createInvitation(organization, { expiresAt: '2099-02-28T23:30:00Z' })

  const response = await requestPdf(organization, [invitation], locale)

  expect(await readPdfText(response.body)).toContain(expectedText)
})

test.each([
  ['an address with an empty line', ['ЖЖЖ', '', 'ЖЖ'], 5],
  ['six lines of 100 characters', Array(6).fill('Ж'.repeat(100)), 600],
])('fits %s into the DIN 5008 address zone', async (_name, addressLines, characterCount) => {
  const organization = await createOrganization()
  const { code } = await createInvitation(organization)

  const response = await requestPdf(organization, [{ code, addressLines }])

  const [{ runs }] = await readPdfPages(response.body)
  const runsInZone = runs.filter(
    (run) => run.leftMm > 24.9 && run.rightMm < 105 && run.topMm > 62.5 && run.bottomMm < 90,
  )
  expect(runsInZone.map(({ text }) => text).join('')).toBe('Ж'.repeat(characterCount))
})

test.each(['image/png', 'image/jpeg'] as const)(
  'embeds an %s logo once for all pages',
  async (mimeType) => {
    const organization = await createOrganization({
      logo: createCanvas(123, 40).toBuffer(mimeType),
    })
    const invitation = await createInvitation(organization)

    const response = await requestPdf(organization, [invitation, invitation])

    expect(response.body.toString('latin1').match(/\/ColorSpace \/DeviceRGB/g)).toHaveLength(1)
  },
)

test('renders 500 A4 pages for an organization with the longest name', async () => {
  const organization = await createOrganization({ name: 'Havelwerk '.repeat(12) })
  const { code } = await createInvitation(organization)

  const response = await requestPdf(organization, Array(500).fill({ code }))

  const pages = await readPdfPages(response.body)
  expect(pages.map(({ sizeMm }) => sizeMm)).toEqual(Array(500).fill([210, 297]))
})

test.each([
  ['no invitations', [], 'invitations'],
  ['501 invitations', Array(501).fill({ code: 'K7M4P9XW2HQD' }), 'invitations'],
  [
    'seven address lines',
    [{ code: 'K7M4P9XW2HQD', addressLines: [...'abcdefg'] }],
    'invitations.0.addressLines',
  ],
])('returns 400 for %s', async (_name, invitations, expectedPath) => {
  const response = await requestPdf(await createOrganization(), invitations)

  expect(response.status).toBe(400)
  expect(response.body.issues).toMatchObject([{ path: expectedPath }])
})

test('names the index of each expired, redeemed, foreign or unknown code', async () => {
  const organization = await createOrganization()
  const expired = await createInvitation(organization)
  advanceClock(31 * DAY_MS)
  const open = await createInvitation(organization)
  const redeemed = await createInvitation(organization)
  await redeemInvitation(await createMember(), redeemed.code).expect(200)
  const foreign = await createInvitation(await createOrganization())

  const response = await requestPdf(organization, [
    expired,
    open,
    redeemed,
    foreign,
    { code: 'K7M4P9XW2HQD' },
  ])

  expect(response.status).toBe(404)
  expect(response.body).toMatchObject({
    code: 'invalid_invitation',
    issues: [0, 2, 3, 4].map((index) => ({ path: `invitations.${index}.code` })),
  })
})
