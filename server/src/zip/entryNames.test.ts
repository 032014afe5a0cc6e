import fc from 'fast-check'
import { expect, test } from 'vitest'

import { createNameAllocator, toSafeName } from './entryNames.ts'

test.each([
  ['Lohn 01/2026', '.pdf', 'Lohn 01_2026.pdf'],
  ['../x', '.pdf', '__x.pdf'],
  ['C:\\Scans\\"a"<b>|?*', '.pdf', 'C__Scans__a__b____.pdf'],
  ['a\nb\u202ec', '.pdf', 'a_b_c.pdf'],
  ['nul', '.pdf', '_nul.pdf'],
  ['COM1.alt', '.pdf', '_COM1.alt.pdf'],
  ['Conrad', '.pdf', 'Conrad.pdf'],
  ['', '.pdf', '_.pdf'],
  ['..', '', '_'],
  ['Verein e. V.', '', 'Verein e. V'],
])('turns %j with suffix %j into %j', (stem, suffix, expectedName) => {
  expect(toSafeName(stem, suffix)).toBe(expectedName)
})

test('truncates to 255 bytes between characters and keeps the suffix', () => {
  expect(toSafeName('🎉'.repeat(100), '.pdf')).toBe(`${'🎉'.repeat(62)}.pdf`)
})

test.each([
  ['equal names', ['Scan', 'Scan', 'Scan'], ['Scan', 'Scan (2)', 'Scan (3)']],
  ['names that differ in case', ['Scan', 'SCAN'], ['Scan', 'SCAN (2)']],
  ['NFC and NFD forms', ['März', 'Ma\u0308rz'], ['März', 'Ma\u0308rz (2)']],
  ['names that are equal once safe', ['a/b', 'a:b'], ['a_b', 'a_b (2)']],
  ['past a number that is taken', ['a', 'a (2)', 'a'], ['a', 'a (2)', 'a (3)']],
])('numbers %s', (_name, stems, expectedNames) => {
  const allocateName = createNameAllocator()

  expect(stems.map((stem) => allocateName(stem))).toEqual(expectedNames)
})

test('allocates distinct path segments of at most 255 bytes for any text', () => {
  const stemArbitrary = fc.string({ unit: 'grapheme', maxLength: 255, size: 'max' })
  fc.assert(
    fc.property(stemArbitrary, (stem) => {
      const allocateName = createNameAllocator()

      const names = [allocateName(stem, '.pdf'), allocateName(stem, '.pdf')]

      expect(names[0]).not.toBe(names[1])
      for (const name of names) {
        expect(name).toMatch(/^[^./\\][^/\\]*\.pdf$/)
        expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255)
      }
    }),
  )
})
