import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { Draft } from '@/store/draftStore'

import { ConfirmDialog } from '../ConfirmDialog'

type Props = {
  isVisible: boolean
  title: string
  deliveryState: Draft['deliveryState']
  onConfirm: () => void
  onDismiss: () => void
}

/** Asks before a draft or an Outbox item is discarded, and says whether it can have arrived. */
export function DiscardDialog({ deliveryState, ...dialogProps }: Props): ReactNode {
  const { t } = useTranslation()
  return (
    <ConfirmDialog
      tone="danger"
      icon="delete-outline"
      text={t(`outbox.discardTexts.${deliveryState}`)}
      confirmLabel={t('common.discard')}
      {...dialogProps}
    />
  )
}
