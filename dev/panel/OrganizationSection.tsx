import { useQuery } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'

import { useMailboxStore } from '@/store/mailboxStore'

import { CorrespondenceRows } from './CorrespondenceRows'
import { callDevRoute, type DevOrganization } from './devApi'
import { InvitationRows } from './InvitationRows'
import { PanelSection } from './PanelSection'

const RETRY_DELAY_MS = 1_500

/** Acts as one of the demo organizations towards the signed-in member. */
export function OrganizationSection(): ReactElement {
  const { data } = useQuery({
    queryKey: ['organizations'],
    queryFn: () => callDevRoute<{ organizations: DevOrganization[] }>('GET', '/organizations'),
    retry: true,
    retryDelay: RETRY_DELAY_MS,
  })
  const [selectedIndex, setSelectedIndex] = useState(0)
  const organizations = data?.organizations ?? []
  const organizationId = organizations[selectedIndex]?.id
  const connection = useMailboxStore((state) =>
    state.connections.find(
      (candidate) => candidate.organizationId === organizationId && candidate.status === 'active',
    ),
  )

  if (!organizationId) {
    return (
      <PanelSection title="Organization">
        <p className="panel-row">Waiting for the API</p>
      </PanelSection>
    )
  }
  return (
    <PanelSection title="Organization">
      <label className="panel-row">
        Act as
        <select
          className="panel-input panel-field"
          value={selectedIndex}
          onChange={(event) => setSelectedIndex(event.target.selectedIndex)}
        >
          {organizations.map(({ id, name }, index) => (
            <option key={id} value={index}>
              {name}
            </option>
          ))}
        </select>
      </label>
      <InvitationRows key={organizationId} organizationId={organizationId} />
      {connection ? (
        <CorrespondenceRows key={connection.id} connection={connection} />
      ) : (
        <p className="panel-row">Link this organization in the app to post letters</p>
      )}
    </PanelSection>
  )
}
