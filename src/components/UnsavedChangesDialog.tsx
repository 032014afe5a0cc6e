import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native'
import { useState, type ComponentProps, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmDialog } from './ConfirmDialog'

type Wording = Pick<ComponentProps<typeof ConfirmDialog>, 'icon' | 'title' | 'text' | 'cancelLabel'>
type Props = Partial<Wording> & { hasChanges: boolean }

/** Asks before the member leaves a screen whose input, by default typed text, would be lost. */
export function UnsavedChangesDialog({ hasChanges, ...wording }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action))

  function leaveScreen(): void {
    setBlockedAction(null)
    if (blockedAction) navigation.dispatch(blockedAction)
  }

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      icon="pencil-off-outline"
      tone="danger"
      title={t('navigation.discardTitle')}
      text={t('navigation.discardText')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('navigation.keepEditing')}
      onConfirm={leaveScreen}
      onDismiss={() => setBlockedAction(null)}
      {...wording}
    />
  )
}
