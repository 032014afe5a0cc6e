import { downloadStore } from '@/store/downloadStore'

/** The total size of the attachments that are stored for offline use. */
export function useDownloadedBytes(): number {
  return downloadStore.useStore(({ records }) =>
    [...records.values()].reduce((totalBytes, { sizeBytes }) => totalBytes + sizeBytes, 0),
  )
}
