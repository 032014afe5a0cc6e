export type DocumentLink = {
  url: string
  kind: 'website' | 'email' | 'phone'
  /** The host, address or number: the part that the member needs in order to decide. */
  target: string
}

/** Returns null for a malformed URL and for any scheme that could open a file or another app. */
export function parseDocumentLink(text: string): DocumentLink | null {
  if (!URL.canParse(text)) return null
  const { href: url, protocol, host, pathname } = new URL(text)
  switch (protocol) {
    case 'http:':
    case 'https:':
      return { url, kind: 'website', target: host }
    case 'mailto:':
      return { url, kind: 'email', target: pathname }
    case 'tel:':
      return { url, kind: 'phone', target: pathname }
    default:
      return null
  }
}
