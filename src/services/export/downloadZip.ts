import { getPlatform } from '@/platform'
import { UnreachableError } from '@/sdk/errors'
import { downloadFile, type TransferOptions } from '@/sdk/transfers'

import { toSafeFileName } from '../attachments/fileNames'
import type { TemporaryFile } from '../attachments/sharing'
import { removeTemporaryFile } from '../attachments/storedFiles'

const ZIP_SIGNATURE = 'PK'

/** Downloads an API path as `<name>.zip`. The caller removes the file. */
export async function downloadZip(
  path: string,
  name: string,
  options: TransferOptions,
): Promise<TemporaryFile> {
  const mimeType = 'application/zip'
  const uri = await downloadFile(path, toSafeFileName(name, mimeType), options)
  const head = await getPlatform().temporaryFiles.readHead(uri, ZIP_SIGNATURE.length)
  if (String.fromCharCode(...head) === ZIP_SIGNATURE) return { uri, mimeType }

  // A proxy's login page, served with status 200, must not pass for an export.
  removeTemporaryFile(uri)
  throw new UnreachableError('invalidResponse')
}
