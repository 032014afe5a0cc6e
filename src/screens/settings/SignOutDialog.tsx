import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmDialog } from '@/components/ConfirmDialog'
import { signOut } from '@/services/session/session'
import { showError } from '@/services/toasts'

import { UnsentWarning } from './UnsentWarning'
import { useUnsentSummary } from './useUnsentSummary'

/** Asks before signing out, and names the unsent letters, drafts and changes that would be lost. */
export function SignOutDialog({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const { t } = useTranslation()
  const unsentSummary = useUnsentSummary()

  return (
    <ConfirmDialog
      isVisible
      icon="logout"
      tone={unsentSummary ? 'danger' : 'primary'}
      title={t('settings.signOutTitle')}
      text={t('settings.signOutText')}
      confirmLabel={unsentSummary ? t('settings.signOutAnyway') : t('settings.signOut')}
      onConfirm={() => signOut().catch(showError)}
      onDismiss={onDismiss}
    >
      {unsentSummary ? <UnsentWarning summary={unsentSummary} /> : null}
    </ConfirmDialog>
  )
}
