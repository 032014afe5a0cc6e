import { toSafeFileName } from './fileNames'

test.each([
  'Bescheid für März.pdf',
  'Bescheid für März.pdf'.normalize('NFD'),
  "Tom's, Teil 2.pdf",
  'Bon_05.29.pdf',
  'SCAN.PDF',
])('keeps the name %s', (fileName) => {
  expect(toSafeFileName(fileName, 'application/pdf')).toBe(fileName)
})

test.each([
  ['Lohn 01/2026.pdf', 'Lohn 01_2026.pdf'],
  ['../x.pdf', '__x.pdf'],
  ['Rechnung\u202efdp.exe', 'Rechnung_fdp.exe.pdf'],
  ['.pdf', '_.pdf'],
])('turns %j into the path segment %j', (fileName, expectedName) => {
  expect(toSafeFileName(fileName, 'application/pdf')).toBe(expectedName)
})

test('appends the extension of the content to a PNG named .jpg', () => {
  expect(toSafeFileName('Foto.jpg', 'image/png')).toBe('Foto.jpg.png')
})

test('shortens a name to 255 decomposed bytes and keeps its extension', () => {
  expect(toSafeFileName(`${'ä'.repeat(251)}.pdf`, 'application/pdf')).toBe(`${'ä'.repeat(83)}.pdf`)
})
