import type { ReactElement } from 'react'

import { getLanguage } from '@/i18n'
import { useMailboxStore } from '@/store/mailboxStore'

import type { DevSession } from '../browser/appControls'
import { previewControls } from '../browser/previewControls'
import { DEMO_EMAIL, DEV_PIN } from '../testLogin'
import { ActionRow } from './ActionRow'
import { callDevRoute } from './devApi'
import { PanelSection } from './PanelSection'

async function signInThroughRoute(path: string): Promise<void> {
  const session = await callDevRoute<DevSession>('POST', path, { locale: getLanguage() })
  await previewControls.signIn(session)
  previewControls.setPanelOpen(false)
}

async function expireSessions(profileId: string): Promise<void> {
  await callDevRoute('DELETE', `/members/${profileId}/sessions`)
  await previewControls.requestSync()
  previewControls.setPanelOpen(false)
}

/** Signs a member in without the sign-in screens, and ends the sessions on the server. */
export function MemberSection(): ReactElement {
  const profile = useMailboxStore((state) => state.profile)

  return (
    <PanelSection title="Member">
      <ActionRow
        label="18 months of letters"
        hint={`${DEMO_EMAIL} · PIN ${DEV_PIN}`}
        buttonLabel="Open demo mailbox"
        onClick={() => signInThroughRoute('/demo-session')}
      />
      <ActionRow
        label="A new member"
        hint={`Onboarded · PIN ${DEV_PIN}`}
        buttonLabel="Open empty mailbox"
        onClick={() => signInThroughRoute('/members')}
      />
      {profile && (
        <ActionRow
          label="Signed in"
          hint={profile.email}
          buttonLabel="Expire session"
          onClick={() => expireSessions(profile.id)}
        />
      )}
    </PanelSection>
  )
}
