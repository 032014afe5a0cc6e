import type { Organization } from './factories.ts'

/** Follows an organization's list from its first page to its last and returns all items. */
export async function listAllItems(organization: Organization, listName: string, query = {}) {
  const items = []
  let page = { cursor: '', hasMore: true }
  while (page.hasMore) {
    const response = await organization.client
      .get(`/org/v1/${listName}`)
      .query({ ...query, cursor: page.cursor })
      .expect(200)
    items.push(...response.body[listName])
    page = response.body
  }
  return items
}
