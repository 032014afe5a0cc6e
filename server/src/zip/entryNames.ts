/** The limit of ext4, and no more than NTFS and APFS allow. */
const MAX_NAME_BYTES = 255

/** What Windows forbids, and what breaks a line or reverses the text in a file manager. */
const UNSAFE_CHARACTER_PATTERN = /[<>:"/\\|?*\p{Control}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu
const WINDOWS_DEVICE_PATTERN = /^(con|prn|aux|nul|conin\$|conout\$|(com|lpt)[\d¹²³]) *(\.|$)/i

/** Returns a name that no earlier call returned. `extension` includes its dot and is not changed. */
export type NameAllocator = (stem: string, extension?: string) => string

/** Never splits a code point. */
export function truncateUtf8(text: string, maxBytes: number): string {
  const { read } = new TextEncoder().encodeInto(text, new Uint8Array(maxBytes))
  return text.slice(0, read)
}

/** Returns `stem + suffix` as one path segment that Windows, macOS and Linux accept and show. */
export function toSafeName(stem: string, suffix: string): string {
  const safeStem = stem
    .replace(UNSAFE_CHARACTER_PATTERN, '_')
    .replace(/^\.+|^$/, '_')
    .replace(WINDOWS_DEVICE_PATTERN, '_$&')
  const name = truncateUtf8(safeStem, MAX_NAME_BYTES - Buffer.byteLength(suffix)) + suffix
  // Windows drops trailing dots and spaces, which could make two names equal.
  return name.replace(/[. ]+$/, '')
}

/** Names the entries of one directory. A repeated name is numbered, as in `Scan (2).pdf`. */
export function createNameAllocator(): NameAllocator {
  const useCounts = new Map<string, number>()
  // Windows and macOS ignore case, and macOS also ignores the Unicode normalization form.
  const getKey = (name: string): string => name.toLowerCase().toUpperCase().normalize()

  return (stem, extension = '') => {
    let name = toSafeName(stem, extension)
    const requestedKey = getKey(name)
    let useCount = useCounts.get(requestedKey) ?? 1
    while (useCounts.has(getKey(name))) {
      useCount += 1
      name = toSafeName(stem, ` (${useCount})${extension}`)
    }
    useCounts.set(getKey(name), 1).set(requestedKey, useCount)
    return name
  }
}
