import { formatInvitationCode, InvitationFormSchema, parseInvitationLink } from './invitationCode'

test.each([
  'k7m4-p9xw-2hqd',
  ' K7M4 P9XW 2HQD\n',
  'K7M4\u2011P9XW\u20112HQD',
  'https://siegelpost.example/link#K7M4P9XW2HQD',
  'Ihr Link: siegelpost://link/K7M4P9XW2HQD.',
])('reads %j as the same code', (code) => {
  expect(InvitationFormSchema.parse({ code })).toEqual({ code: 'K7M4P9XW2HQD' })
})

test.each(['K7M4P9X', 'K7M4P9XW2HQDA', 'K7M4P9XÄ', ''])('refuses the code %j', (code) => {
  expect(InvitationFormSchema.safeParse({ code }).success).toBe(false)
})

test.each(['https://example.org/menu', 'K7M4P9XW2HQD'])(
  'finds no invitation in the QR text %s',
  (text) => {
    expect(parseInvitationLink(text)).toBeNull()
  },
)

test('formats a code in groups of four', () => {
  expect(formatInvitationCode('K7M4P9XW2H')).toBe('K7M4 P9XW 2H')
})
