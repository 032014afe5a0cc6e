import { concatBytes, randomBytes } from '@noble/hashes/utils.js'

import type { Size } from './imageGeometry'

const MARKERS = {
  startOfImage: 0xd8,
  comment: 0xfe,
  quantizationTable: 0xdb,
  startOfFrame: 0xc0,
  huffmanTables: 0xc4,
  startOfScan: 0xda,
  endOfImage: 0xd9,
}

/** The code counts for the lengths 1 to 16, then the only symbol: 0, coded as one zero bit. */
const HUFFMAN_TABLE = [1, ...new Uint8Array(15), 0]

function encodeUint16(value: number): number[] {
  return [value >> 8, value & 0xff]
}

function encodeSegment(marker: number, payload: number[]): Uint8Array {
  return Uint8Array.of(0xff, marker, ...encodeUint16(payload.length + 2), ...payload)
}

/** Encodes a uniformly gray baseline JPEG. A random comment gives each result its own hash. */
export function encodeGrayJpeg({ width, height }: Size): Uint8Array {
  const frameHeader = [8, ...encodeUint16(height), ...encodeUint16(width), 1, 1, 0x11, 0]
  // Each 8 × 8 block takes two zero bits: no DC difference, then end of block.
  const blockCount = Math.ceil(width / 8) * Math.ceil(height / 8)

  return concatBytes(
    Uint8Array.of(0xff, MARKERS.startOfImage),
    encodeSegment(MARKERS.comment, [...randomBytes(8)]),
    encodeSegment(MARKERS.quantizationTable, [0, ...new Uint8Array(64).fill(1)]),
    encodeSegment(MARKERS.startOfFrame, frameHeader),
    encodeSegment(MARKERS.huffmanTables, [0x00, ...HUFFMAN_TABLE, 0x10, ...HUFFMAN_TABLE]),
    encodeSegment(MARKERS.startOfScan, [1, 1, 0, 0, 63, 0]),
    new Uint8Array(Math.ceil(blockCount / 4)),
    Uint8Array.of(0xff, MARKERS.endOfImage),
  )
}
