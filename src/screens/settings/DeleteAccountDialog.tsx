import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/Button'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { TextField } from '@/components/TextField'
import { deleteAccount, getDeletionErrorText } from '@/services/account/deleteAccount'
import { DELETION_CONFIRMATION } from '@/services/account/deletionRequest'
import { reportError } from '@/services/diagnostics/reportError'
import { useMailboxStore } from '@/store/mailboxStore'

import { UnsentWarning } from './UnsentWarning'
import { useUnsentSummary } from './useUnsentSummary'

type Props = { onExport: () => void; onDismiss: () => void }

/** Offers the export, and deletes the account once the member has typed the confirmation. */
export function DeleteAccountDialog({ onExport, onDismiss }: Props): ReactNode {
  const { t } = useTranslation()
  const messageCount = useMailboxStore((state) => state.messages.length)
  const unsentSummary = useUnsentSummary()
  const [confirmation, setConfirmation] = useState('')
  const [errorText, setErrorText] = useState<string | null>(null)

  async function handleConfirm(): Promise<void> {
    setErrorText(null)
    try {
      await deleteAccount()
    } catch (error) {
      reportError(error)
      setErrorText(getDeletionErrorText(error))
    }
  }

  return (
    <ConfirmDialog
      isVisible
      icon="trash-can-outline"
      tone="danger"
      title={t('settings.deleteTitle')}
      text={t('settings.deleteText', { count: messageCount })}
      confirmLabel={t('settings.deleteAccount')}
      isConfirmDisabled={confirmation.trim() !== DELETION_CONFIRMATION}
      onConfirm={handleConfirm}
      onDismiss={onDismiss}
    >
      {unsentSummary ? <UnsentWarning summary={unsentSummary} /> : null}
      <Button
        variant="text"
        icon="tray-arrow-down"
        label={t('settings.exportFirst')}
        onPress={onExport}
      />
      {/* Uncontrolled: a portal applies `value` one render late, which moves the caret. */}
      <TextField
        label={t('settings.deleteConfirmation', { word: DELETION_CONFIRMATION })}
        error={errorText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={setConfirmation}
      />
    </ConfirmDialog>
  )
}
