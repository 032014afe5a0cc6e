import { createMessage } from '../../dev/testing/factories'
import type { Message } from '../../src/sdk/generated/client'
import { API_URL } from './http'
import type { Member } from './member'
import type { SceneContext } from './scene'

/**
 * Creates a linked member whose feed the test serves, for dates and counts that would be impossible
 * or slow to post. Every other route reaches the real server.
 */
export async function createMemberWithFeed(
  { page, backend }: Pick<SceneContext, 'page' | 'backend'>,
  messageFields: Partial<Message>[],
): Promise<Member> {
  const [member, organization] = await Promise.all([
    backend.createMember(),
    backend.createOrganization(),
  ])
  await organization.linkMember(member)
  const { connections } = await member.request('GET', '/connections')
  const feed = messageFields.map((fields) => createMessage(connections[0], fields))

  await page.route(`${API_URL}/messages?*`, (route, request) => {
    const query = new URL(request.url()).searchParams
    const startIndex = Number(query.get('since'))
    const messages = feed.slice(startIndex, startIndex + Number(query.get('limit')))
    const endIndex = startIndex + messages.length
    const hasMore = endIndex < feed.length
    return route.fulfill({
      json: { messages, deletedMessageIds: [], cursor: String(endIndex), hasMore },
    })
  })
  return member
}
