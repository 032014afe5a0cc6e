import { getPlatform } from '@/platform'
import type { Unsubscribe } from '@/platform/system'
import { usePendingRouteStore } from '@/store/pendingRouteStore'

import { parseInvitationLink } from './invitationCode'

const DEEP_LINK_PATTERN = /^siegelpost:\/\/link\b/i

/** Routes an invitation link to its confirmation, or to the code entry when its code is malformed. */
export function startInvitationLinks(): Unsubscribe {
  return getPlatform().links.onOpen((url) => {
    if (!DEEP_LINK_PATTERN.test(url)) return
    const code = parseInvitationLink(url) ?? undefined
    usePendingRouteStore.setState({ route: { name: 'LinkOrganization', params: { code } } })
  })
}
