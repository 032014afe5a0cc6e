import { z } from 'zod'

import { i18n } from '@/i18n'

const CODE_PATTERN = /^[a-z0-9]{8,12}$/i
/** Spaces and dashes, including the typographic and invisible ones of text copied from a PDF. */
const SEPARATOR_PATTERN = /[\s\u00ad\u200b\u2010-\u2015\u2212-]/g
/** `<PUBLIC_URL>/link#<code>` or `siegelpost://link/<code>`, anywhere in a text. */
const LINK_PATTERN = /(?:\/link\/?#|siegelpost:\/\/link\/)([\w-]+)/i

function normalizeCode(text: string): string | null {
  const code = text.replace(SEPARATOR_PATTERN, '')
  return CODE_PATTERN.test(code) ? code.toUpperCase() : null
}

/** Returns the code of an invitation link, or null for any other text. The link is never opened. */
export function parseInvitationLink(text: string): string | null {
  const code = LINK_PATTERN.exec(text)?.[1]
  return code ? normalizeCode(code) : null
}

/** Groups the characters in fours, as the invitation prints them. */
export function formatInvitationCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1 ')
}

/** Accepts a typed code or a pasted link, and outputs the normalized code. */
export const InvitationFormSchema = z.object({
  code: z
    .string()
    .transform((text) => parseInvitationLink(text) ?? normalizeCode(text))
    .pipe(z.string({ error: () => i18n.t('organizations.codeMalformed') })),
})
