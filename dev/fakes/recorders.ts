import type { Haptics, Links, Sharing } from '@/platform/system'

import type { FakeFile, FakeTemporaryFiles } from './temporaryFiles'

type SharedFile = FakeFile & { mimeType: string }
type HapticSignal = 'success' | 'error'

export type RecorderControls = {
  listSharedFiles: () => SharedFile[]
  /** The system settings are listed as `app-settings:`. */
  listOpenedUrls: () => string[]
  listHapticSignals: () => HapticSignal[]
  /** Returns the UTF-8 size of all keys and values written to key-value storage so far. */
  getWrittenByteCount: () => number
}

type Recorders = {
  sharing: Sharing
  haptics: Haptics
  outboundLinks: Omit<Links, 'onOpen'>
  recordWrite: (key: string, value: string) => void
  controls: RecorderControls
}

/** Creates the fakes that only record their calls. */
export function createRecorders(temporaryFiles: FakeTemporaryFiles): Recorders {
  const sharedFiles: SharedFile[] = []
  const openedUrls: string[] = []
  const hapticSignals: HapticSignal[] = []
  let writtenByteCount = 0

  function openUrl(url: string): Promise<void> {
    openedUrls.push(url)
    return Promise.resolve()
  }

  return {
    sharing: {
      shareFile: async (uri, mimeType) => {
        sharedFiles.push({ ...(await temporaryFiles.readFile(uri)), mimeType })
      },
    },
    haptics: {
      signalSuccess: () => void hapticSignals.push('success'),
      signalError: () => void hapticSignals.push('error'),
    },
    outboundLinks: { openUrl, openSystemSettings: () => openUrl('app-settings:') },
    recordWrite: (key, value) => {
      writtenByteCount += Buffer.byteLength(key) + Buffer.byteLength(value)
    },
    controls: {
      listSharedFiles: () => [...sharedFiles],
      listOpenedUrls: () => [...openedUrls],
      listHapticSignals: () => [...hapticSignals],
      getWrittenByteCount: () => writtenByteCount,
    },
  }
}
