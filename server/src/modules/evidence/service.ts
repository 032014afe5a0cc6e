import { computeSha256 } from '../../crypto/hashes.ts'
import type { Caller } from '../../db/database.ts'
import type { Dependencies } from '../../dependencies.ts'
import type { Locale } from '../../locale.ts'
import { toSafeName } from '../../zip/entryNames.ts'
import type { ZipEntry } from '../../zip/writeZip.ts'
import { getMessage } from '../messages/service.ts'
import { getOrganizationMessage } from '../organizationMessages/service.ts'
import { getJwks } from '../receipts/service.ts'
import { renderCertificate } from './certificate.ts'
import { CERTIFICATE_TEXTS } from './certificateTexts.ts'
import {
  ATTACHMENT_DIRECTORY,
  BODY_PATH,
  CERTIFICATE_PATH,
  JWKS_PATH,
  MANIFEST_PATH,
  RECEIPTS_PATH,
} from './layout.ts'
import { signManifest } from './manifest.ts'
import {
  assertStorageAvailable,
  createFileReader,
  formatJson,
  getDeliveryClaims,
  getMessageLabel,
  listAttachmentEntries,
} from './messageEntries.ts'

/** All queries have finished on return; the attachments are read while the entries are written. */
export async function prepareEvidence(
  dependencies: Dependencies,
  caller: Caller,
  { messageId, locale }: { messageId: string; locale: Locale },
): Promise<{ fileName: string; entries: ZipEntry[] }> {
  const message =
    caller.role === 'member'
      ? await getMessage(dependencies, caller, messageId)
      : await getOrganizationMessage(dependencies, caller, messageId)
  const exportedAt = dependencies.getCurrentTime()
  const readFile = await createFileReader(dependencies, caller, [message])
  await assertStorageAvailable(readFile, [message])

  const { receipts } = message
  const claims = getDeliveryClaims(receipts)
  const contentsByPath = {
    [CERTIFICATE_PATH]: await renderCertificate({ claims, receipts, exportedAt, locale }),
    [BODY_PATH]: message.body,
    [RECEIPTS_PATH]: formatJson(receipts),
    [JWKS_PATH]: formatJson(await getJwks(dependencies)),
  }
  const signedEntries = [
    ...Object.entries(contentsByPath).map(([path, content]) => ({
      path,
      content,
      modifiedAt: exportedAt,
      sha256: computeSha256(content).toString('hex'),
    })),
    ...listAttachmentEntries(message, ATTACHMENT_DIRECTORY, readFile),
  ]
  const manifest = await signManifest(dependencies.keys, signedEntries)

  return {
    fileName: toSafeName(`${getMessageLabel(claims)} - ${CERTIFICATE_TEXTS[locale].title}`, '.zip'),
    entries: [...signedEntries, { path: MANIFEST_PATH, content: manifest, modifiedAt: exportedAt }],
  }
}
