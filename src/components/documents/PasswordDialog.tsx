import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { CheckboxRow } from '../CheckboxRow'
import { ConfirmDialog } from '../ConfirmDialog'
import { TextField } from '../TextField'

type Props = {
  /** The previous attempt, if there was one. */
  rejectedPassword?: string
  onSubmit: (password: string) => void
  onDismiss: () => void
}

/** Asks for the password of a protected PDF. */
export function PasswordDialog({ rejectedPassword, onSubmit, onDismiss }: Props): ReactNode {
  const { t } = useTranslation()
  const [password, setPassword] = useState(rejectedPassword ?? '')
  const [isPasswordVisible, setIsPasswordVisible] = useState(false)

  function submitPassword(): void {
    if (password) onSubmit(password)
  }

  return (
    <ConfirmDialog
      isVisible
      icon="file-lock-outline"
      title={t('viewer.enterPassword')}
      text={t('viewer.protectedText')}
      confirmLabel={t('viewer.open')}
      isConfirmDisabled={!password}
      onConfirm={submitPassword}
      onDismiss={onDismiss}
    >
      <TextField
        label={t('viewer.password')}
        value={password}
        error={password === rejectedPassword ? t('viewer.wrongPassword') : null}
        secureTextEntry={!isPasswordVisible}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
      />
      <CheckboxRow
        label={t('viewer.showPassword')}
        value={isPasswordVisible}
        onValueChange={setIsPasswordVisible}
      />
    </ConfirmDialog>
  )
}
