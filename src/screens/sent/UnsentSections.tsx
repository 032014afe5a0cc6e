import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useShallow } from 'zustand/react/shallow'

import { SectionHeader } from '@/components/SectionHeader'
import { selectSavedDrafts } from '@/services/drafts/drafts'
import { draftStore, selectNewestFirst } from '@/store/draftStore'
import { outboxStore } from '@/store/outboxStore'

import { DraftRow } from './DraftRow'
import { OutboxRow } from './OutboxRow'

/** The Outbox and the drafts, above the delivered messages. */
export function UnsentSections(): ReactNode {
  const { t } = useTranslation()
  const items = outboxStore.useStore(useShallow(selectNewestFirst))
  const drafts = draftStore.useStore(useShallow(selectSavedDrafts))

  return (
    <>
      {items.length > 0 && <SectionHeader title={t('outbox.title')} />}
      {items.map((item) => (
        <OutboxRow key={item.id} item={item} />
      ))}
      {drafts.length > 0 && <SectionHeader title={t('outbox.drafts')} />}
      {drafts.map((draft) => (
        <DraftRow key={draft.id} draft={draft} />
      ))}
    </>
  )
}
