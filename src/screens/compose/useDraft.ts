import { useFocusEffect, useNavigation } from '@react-navigation/native'
import { useCallback, useEffect, useState } from 'react'

import {
  closeDraft,
  findOrCreateDraft,
  openDraft,
  type DraftTarget,
} from '@/services/drafts/drafts'
import { draftStore, type Draft } from '@/store/draftStore'

/** Keeps a draft open while the screen is mounted. The stored draft is the form's only state. */
export function useDraft(target: DraftTarget): Draft {
  const navigation = useNavigation()
  const [initialDraft] = useState(() => findOrCreateDraft(target))
  const storedDraft = draftStore.useStore((state) => state.records.get(initialDraft.id))

  // The last version stays on screen during the transition after Send or Discard.
  const [lastDraft, setLastDraft] = useState(initialDraft)
  if (storedDraft && storedDraft !== lastDraft) setLastDraft(storedDraft)

  useEffect(() => {
    openDraft(initialDraft)
    return () => closeDraft(initialDraft.id)
  }, [initialDraft])

  // A notification can lead to a second Compose screen, which can discard the same draft.
  useFocusEffect(
    useCallback(() => {
      if (!draftStore.getRecord(initialDraft.id)) navigation.goBack()
    }, [initialDraft, navigation]),
  )

  return lastDraft
}
