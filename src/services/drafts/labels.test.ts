import { toAttachmentFileName, toJpegFileName, toReplySubject } from './labels'

test.each([
  'Bescheid für März.pdf',
  'Bescheid für März.pdf'.normalize('NFD'),
  "Tom's, Teil 2.pdf",
  'Bon_05.29.pdf',
  'SCAN.PDF',
  'Lohn 01/2026.pdf',
  '../x.pdf',
  `${'a'.repeat(251)}.pdf`,
])('keeps file name %#', (fileName) => {
  expect(toAttachmentFileName(fileName)).toBe(fileName)
})

test('shortens a file name to 255 characters and keeps its extension', () => {
  expect(toAttachmentFileName(`${'a'.repeat(300)}.pdf`)).toBe(`${'a'.repeat(251)}.pdf`)
})

test('replaces a blank file name', () => {
  expect(toAttachmentFileName(' ')).toBe('Attachment')
})

test.each([
  ['IMG_1.HEIC', 'IMG_1.jpg'],
  ['Foto.JPEG', 'Foto.JPEG'],
  ['Bon_05.29', 'Bon_05.29.jpg'],
])('names the JPEG of %s %s', (fileName, expected) => {
  expect(toJpegFileName(fileName)).toBe(expected)
})

test('does not stack reply prefixes', () => {
  expect(toReplySubject('AW: Re: Beitrag')).toBe('Re: Beitrag')
})

test('shortens a reply subject to 150 characters without splitting an emoji', () => {
  expect(toReplySubject(`${'a'.repeat(145)}🎉bcd`)).toBe(`Re: ${'a'.repeat(145)}`)
})
