import { setImmediate } from 'node:timers/promises'

import { and, eq, gt, inArray, isNull } from 'drizzle-orm'

import type { OrganizationCaller } from '../../db/database.ts'
import { getOnlyRow } from '../../db/rows.ts'
import { invitations, organizations } from '../../db/schema/index.ts'
import type { Dependencies } from '../../dependencies.ts'
import { ApiError, type Issue } from '../../http/apiError.ts'
import { renderPdf } from '../../pdf/document.ts'
import { toSingleLine } from '../../pdf/text.ts'
import { detectMimeType } from '../files/mimeType.ts'
import {
  getInvitationUrl,
  hashInvitationCode,
  normalizeInvitationCode,
} from '../invitations/code.ts'
import { drawInvitationPage, type InvitationPage } from './page.ts'
import type { InvitationPdfRequest } from './schemas.ts'
import { INVITATION_TEXTS } from './texts.ts'

type Sender = Pick<InvitationPage, 'organizationName' | 'logoDataUrl'>
type Recipient = Pick<InvitationPage, 'code' | 'addressLines' | 'memberReference' | 'expiresAt'>

async function getSender({ database }: Dependencies, caller: OrganizationCaller): Promise<Sender> {
  const rows = await database.runAs(caller, (transaction) =>
    transaction
      .select({ name: organizations.name, logo: organizations.logo })
      .from(organizations)
      .where(eq(organizations.id, caller.organizationId)),
  )
  const { name, logo } = getOnlyRow(rows)
  return {
    organizationName: toSingleLine(name),
    logoDataUrl: logo && `data:${detectMimeType(logo)};base64,${logo.toString('base64')}`,
  }
}

/** Throws `invalid_invitation` with one issue for each code that is not open and the caller's. */
async function resolveRecipients(
  { database, keys, getCurrentTime }: Dependencies,
  caller: OrganizationCaller,
  items: InvitationPdfRequest['invitations'],
): Promise<Recipient[]> {
  const codeHashes = items.map(({ code }) => hashInvitationCode(keys, code))
  const rows = await database.runAs(caller, (transaction) =>
    transaction
      .select()
      .from(invitations)
      .where(
        and(
          inArray(invitations.codeHash, codeHashes),
          isNull(invitations.redeemedAt),
          gt(invitations.expiresAt, getCurrentTime()),
        ),
      ),
  )
  const rowsByCodeHash = new Map(rows.map((row) => [row.codeHash.toString('hex'), row]))

  const recipients: Recipient[] = []
  const issues: Issue[] = []
  for (const [index, item] of items.entries()) {
    const code = normalizeInvitationCode(item.code)
    const row = rowsByCodeHash.get(hashInvitationCode(keys, code).toString('hex'))
    if (row) {
      const { memberReference, expiresAt } = row
      recipients.push({ code, addressLines: item.addressLines ?? [], memberReference, expiresAt })
    } else {
      const message = "Expected the code of one of the caller's open invitations"
      issues.push({ path: `invitations.${index}.code`, message })
    }
  }
  if (issues.length > 0) throw new ApiError('invalid_invitation', { issues })
  return recipients
}

export async function createInvitationPdf(
  dependencies: Dependencies,
  caller: OrganizationCaller,
  input: InvitationPdfRequest,
): Promise<Buffer> {
  const { locale } = input
  const printedAt = dependencies.getCurrentTime()
  const recipients = await resolveRecipients(dependencies, caller, input.invitations)
  const sender = await getSender(dependencies, caller)

  return renderPdf({ title: INVITATION_TEXTS[locale].title, locale }, async (document) => {
    for (const [index, recipient] of recipients.entries()) {
      if (index > 0) document.addPage()
      const url = getInvitationUrl(dependencies.settings.publicUrl, recipient.code)
      drawInvitationPage(document, { ...sender, ...recipient, url, printedAt, locale })
      // Drawing and compressing are synchronous, so let other requests run after each page.
      document.flushPages()
      await setImmediate()
    }
  })
}
