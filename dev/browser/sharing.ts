import type { Sharing } from '@/platform/system'

import type { FakeTemporaryFiles } from '../fakes/temporaryFiles'

/** Shares a file by downloading it under its name. */
export function createBrowserSharing(temporaryFiles: FakeTemporaryFiles): Sharing {
  return {
    shareFile: async (uri, mimeType) => {
      const { fileName, bytes } = await temporaryFiles.readFile(uri)
      const link = document.createElement('a')
      link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }))
      link.download = fileName
      link.click()
      URL.revokeObjectURL(link.href)
    },
  }
}
