import { StackActions, useNavigation } from '@react-navigation/native'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'

import { Button } from '@/components/Button'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { getPlatform } from '@/platform'
import { queueDraft } from '@/services/outbox/outboxActions'
import { showError } from '@/services/toasts'

type Props = { draftId: string; isDisabled: boolean; onInvalid: () => void }

/** Queues the draft and opens Sent. It asks first when an earlier version was delivered. */
export function SendButton({ draftId, isDisabled, onInvalid }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [isDialogVisible, setIsDialogVisible] = useState(false)

  function sendDraft({ allowsSecondMessage = false } = {}): void {
    const { haptics } = getPlatform()
    Keyboard.dismiss()
    try {
      const result = queueDraft(draftId, { allowsSecondMessage })
      setIsDialogVisible(result === 'alreadyDelivered')
      if (result === 'invalid') {
        haptics.signalError()
        onInvalid()
      } else if (result === 'queued') {
        haptics.signalSuccess()
        const params = { queuedItemId: draftId }
        navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Sent', params }))
      }
    } catch (error) {
      showError(error)
    }
  }

  return (
    <>
      <Button icon="send" label={t('compose.send')} isDisabled={isDisabled} onPress={sendDraft} />
      <ConfirmDialog
        isVisible={isDialogVisible}
        tone="warning"
        icon="email-multiple-outline"
        title={t('compose.secondMessageTitle')}
        text={t('compose.secondMessageText')}
        confirmLabel={t('compose.sendSecondMessage')}
        onConfirm={() => sendDraft({ allowsSecondMessage: true })}
        onDismiss={() => setIsDialogVisible(false)}
      />
    </>
  )
}
