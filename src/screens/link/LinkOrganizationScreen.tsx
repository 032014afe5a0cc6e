import { useState, type ReactNode } from 'react'

import type { ScreenProps } from '@/navigation/routes'
import type { Invitation } from '@/services/organizations/linking'

import { CodeEntry } from './CodeEntry'
import { InvitationCheck } from './InvitationCheck'
import { InvitationConfirmation } from './InvitationConfirmation'

/** Leads from a typed, scanned or linked invitation code to its confirmation. */
export function LinkOrganizationScreen({ route }: ScreenProps<'LinkOrganization'>): ReactNode {
  const code = route.params?.code
  const [typedInvitation, setTypedInvitation] = useState<Invitation | null>(null)

  if (code) return <InvitationCheck code={code} />
  if (typedInvitation) return <InvitationConfirmation invitation={typedInvitation} />
  return <CodeEntry onValidInvitation={setTypedInvitation} />
}
