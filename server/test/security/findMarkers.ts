/** The base64 of a text depends on its offset modulo 3, so each alignment has its own pattern. */
function listEncodings(marker: string) {
  const bytes = Buffer.from(marker)
  const alignedParts = [0, 1, 2].map((offset) =>
    bytes.subarray(offset, bytes.length - ((bytes.length - offset) % 3)),
  )
  return [
    marker,
    bytes.toString('hex'),
    bytes.toString('hex').toUpperCase(),
    ...alignedParts.flatMap((part) => [part.toString('base64'), part.toString('base64url')]),
  ]
}

/**
 * Returns the names of the markers that `text` contains in plain, hex or base64 form. It also finds
 * them encoded twice, as an unencrypted JWS would be in the dump of a bytea column.
 */
export function findMarkers(text: string, markers: Record<string, string>) {
  return Object.keys(markers).filter((name) =>
    listEncodings(markers[name])
      .flatMap(listEncodings)
      .some((pattern) => text.includes(pattern)),
  )
}
