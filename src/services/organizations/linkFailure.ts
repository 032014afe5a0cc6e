import { i18n } from '@/i18n'
import { hasErrorCode, UnreachableError } from '@/sdk/errors'

import { getErrorText } from '../toasts'

export type LinkFailure = {
  reason: 'invalidInvitation' | 'alreadyLinked' | 'rateLimited' | 'unreachable' | 'other'
  title: string
  /** Names the next step. */
  text: string
}

function getFailureReason(error: unknown): LinkFailure['reason'] {
  if (hasErrorCode(error, 'invalid_invitation')) return 'invalidInvitation'
  if (hasErrorCode(error, 'already_linked')) return 'alreadyLinked'
  if (hasErrorCode(error, 'rate_limited')) return 'rateLimited'
  return error instanceof UnreachableError ? 'unreachable' : 'other'
}

/** Explains to the member why previewing or redeeming an invitation failed. */
export function describeLinkFailure(error: unknown): LinkFailure {
  const reason = getFailureReason(error)
  if (reason === 'other') {
    return { reason, title: i18n.t('organizations.otherFailureTitle'), text: getErrorText(error) }
  }
  return {
    reason,
    title: i18n.t(`organizations.failures.${reason}.title`),
    text: i18n.t(`organizations.failures.${reason}.text`),
  }
}
