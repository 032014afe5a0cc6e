import type { Connection, Message } from '@/sdk/generated/client'

import { containsTerm, parseQuery, toSearchText, type SearchTerm } from './searchText'

/** Search text by message id. A message's content never changes, so no entry goes stale. */
export type SearchIndex = ReadonlyMap<string, string>

/** Bounds the work per event-loop turn, however long the messages are. */
const BATCH_SIZE_CHARACTERS = 200_000
/** The first batch delays the first render of the Archive. */
const FIRST_BATCH_SIZE_CHARACTERS = 40_000

function toMessageText({ subject, attachments, body }: Message): string {
  return toSearchText([subject, ...attachments.map(({ fileName }) => fileName), body].join('\n'))
}

/** Adds the next batch of `messages`, in their order. Returns `index` itself when none is missing. */
export function extendSearchIndex(index: SearchIndex, messages: Message[]): SearchIndex {
  const missingMessages = messages.filter((message) => !index.has(message.id))
  if (missingMessages.length === 0) return index

  const extendedIndex = new Map(index)
  const characterLimit = index.size === 0 ? FIRST_BATCH_SIZE_CHARACTERS : BATCH_SIZE_CHARACTERS
  let characterCount = 0
  for (const message of missingMessages) {
    const searchText = toMessageText(message)
    extendedIndex.set(message.id, searchText)
    characterCount += searchText.length
    if (characterCount >= characterLimit) break
  }
  return extendedIndex
}

function findOrganizationIds(connections: Connection[], term: SearchTerm): Set<string> {
  return new Set(
    connections
      .filter(({ organization }) => containsTerm(toSearchText(organization.name), term))
      .map((connection) => connection.organizationId),
  )
}

/** Returns the messages whose indexed text or organization name contains each word of `query`. */
export function searchMessages(
  messages: Message[],
  query: string,
  index: SearchIndex,
  connections: Connection[],
): Message[] {
  let results = messages
  for (const term of parseQuery(query)) {
    const organizationIds = findOrganizationIds(connections, term)
    results = results.filter(
      ({ id, organizationId }) =>
        organizationIds.has(organizationId) || containsTerm(index.get(id) ?? '', term),
    )
  }
  return results
}
