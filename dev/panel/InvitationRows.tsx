import { type ReactElement, useState } from 'react'

import { previewControls } from '../browser/previewControls'
import { usePreviewStore } from '../browser/previewStore'
import { ActionRow } from './ActionRow'
import { CopyButton } from './CopyButton'
import { callDevRoute } from './devApi'

type Invitation = { code: string; url: string }

function openAsLink({ code }: Invitation): void {
  previewControls.openLink(`siegelpost://link/${code}`)
  previewControls.setPanelOpen(false)
}

/** Creates an invitation and offers the three ways in which its code reaches the app. */
export function InvitationRows({ organizationId }: { organizationId: string }): ReactElement {
  const [invitation, setInvitation] = useState<Invitation | null>(null)
  const qrText = usePreviewStore((state) => state.qrText)

  async function createInvitation(): Promise<void> {
    setInvitation(
      await callDevRoute<Invitation>('POST', `/organizations/${organizationId}/invitations`),
    )
  }

  return (
    <div>
      <ActionRow
        label="Invitation"
        hint="A new single-use code"
        buttonLabel="Create invitation"
        onClick={createInvitation}
      />
      {invitation && (
        <div key={invitation.code} className="panel-invitation">
          <output className="panel-code" aria-label="New invitation code">
            {invitation.code}
          </output>
          <CopyButton text={invitation.code} />
          <button
            className="panel-button panel-secondary"
            onClick={() => previewControls.setQrText(invitation.url)}
          >
            {qrText === invitation.url ? 'Shown to camera' : 'Show to camera'}
          </button>
          <button className="panel-button panel-secondary" onClick={() => openAsLink(invitation)}>
            Open as link
          </button>
        </div>
      )}
    </div>
  )
}
