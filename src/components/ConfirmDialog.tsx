import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useAsyncAction } from '@/hooks/useAsyncAction'

import type { ButtonProps } from './Button'
import { Dialog, type DialogProps } from './Dialog'

type Props = Omit<DialogProps, 'actions'> & {
  confirmLabel: string
  cancelLabel?: string
  /** The dialog cannot be dismissed while a returned promise is pending. */
  onConfirm: () => unknown
  isConfirmDisabled?: boolean
}

/** A Dialog that asks before an action. With the danger tone its confirm button is red. */
export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  onConfirm,
  onDismiss,
  isConfirmDisabled,
  ...dialogProps
}: Props): ReactNode {
  const { t } = useTranslation()
  const { runAction, isPending } = useAsyncAction(onConfirm)

  function handleDismiss(): void {
    if (!isPending) onDismiss()
  }

  const actions: ButtonProps[] = [
    {
      label: confirmLabel,
      variant: dialogProps.tone === 'danger' ? 'danger' : 'primary',
      isLoading: isPending,
      isDisabled: isConfirmDisabled,
      onPress: runAction,
    },
    {
      label: cancelLabel ?? t('common.cancel'),
      variant: 'outlined',
      isDisabled: isPending,
      onPress: onDismiss,
    },
  ]

  return <Dialog {...dialogProps} actions={actions} onDismiss={handleDismiss} />
}
