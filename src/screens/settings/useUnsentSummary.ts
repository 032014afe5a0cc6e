import { useTranslation } from 'react-i18next'

import { useUnsentCount } from '@/hooks/useUnsentCount'
import { selectSavedDrafts } from '@/services/drafts/drafts'
import { draftStore } from '@/store/draftStore'
import { mutationStore } from '@/store/mutationStore'

/** Lists what exists only on this phone, one kind a line. Null when there is nothing. */
export function useUnsentSummary(): string | null {
  const { t } = useTranslation()
  const messageCount = useUnsentCount()
  const draftCount = draftStore.useStore((state) => selectSavedDrafts(state).length)
  const mutationCount = mutationStore.useStore((state) => state.records.size)

  const lines: string[] = []
  if (messageCount > 0) lines.push(t('settings.unsentMessages', { count: messageCount }))
  if (draftCount > 0) lines.push(t('settings.unsentDrafts', { count: draftCount }))
  if (mutationCount > 0) lines.push(t('settings.unsentChanges', { count: mutationCount }))
  return lines.length > 0 ? lines.join('\n') : null
}
