import { i18n } from '@/i18n'
import { getPlatform } from '@/platform'
import { ApiError, CancelledError, SessionEndedError, UnreachableError } from '@/sdk/errors'
import { useToastStore, type Toast } from '@/store/toastStore'

import { reportError } from './diagnostics/reportError'

/** Returns a sentence for the member: the server's own for a refusal. */
export function getErrorText(error: unknown): string {
  if (error instanceof UnreachableError) return i18n.t('errors.unreachable')
  if (error instanceof ApiError) return error.code ? error.message : i18n.t('errors.refused')
  return i18n.t('errors.unexpected')
}

export function showToast(toast: Toast): void {
  if (toast.type === 'error') getPlatform().haptics.signalError()
  useToastStore.setState({ toast })
}

/** Shows the failure of an action, unless the member cancelled it or has been signed out. */
export function showError(error: unknown): void {
  if (error instanceof CancelledError || error instanceof SessionEndedError) return
  reportError(error)
  showToast({ type: 'error', text: getErrorText(error) })
}
