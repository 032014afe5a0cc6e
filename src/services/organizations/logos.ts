import { getPlatform } from '@/platform'
import { downloadFile } from '@/sdk/transfers'
import { logoStore } from '@/store/logoStore'
import { assertStorageIsOpen, getProfileStorage } from '@/store/profileStorage'

/** The base64 of a PNG's signature; the server stores only PNG and JPEG logos. */
const PNG_BASE64_PREFIX = 'iVBOR'

/** Stores a logo in the profile's encrypted records: it tells who writes to the member. */
export async function downloadLogo(organizationId: string, logoPath: string): Promise<string> {
  const storage = getProfileStorage()
  const { temporaryFiles } = getPlatform()
  const uri = await downloadFile(logoPath, 'logo')
  const base64 = await temporaryFiles.readBase64(uri)
  await temporaryFiles.removeFile(uri)

  const dataUri = `data:image/${base64.startsWith(PNG_BASE64_PREFIX) ? 'png' : 'jpeg'};base64,${base64}`
  assertStorageIsOpen(storage)
  logoStore.saveRecords([{ id: organizationId, logoPath, dataUri }])
  return dataUri
}
