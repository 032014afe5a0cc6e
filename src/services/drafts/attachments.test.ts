import { draftStore } from '@/store/draftStore'

import { createAttachment } from '../../../dev/testing/factories'
import { createPdfFile, listStoredKeys, openEmptyDraft } from '../../../dev/testing/outbox'
import { startSignedIn } from '../../../dev/testing/session'
import { getAttachmentErrorText } from './attachmentError'
import {
  attachBodyAsPdf,
  attachPickedDocuments,
  attachPickedPhotos,
  removeDraftAttachment,
} from './attachments'
import { updateDraft } from './drafts'

const MB = 1_048_576
const JPEG = 'ffd8ffe1'
const PNG = '89504e470d0a1a0a'

function createFile(fileName: string, hex: string, text = '') {
  return { fileName, bytes: Buffer.concat([Buffer.from(hex, 'hex'), Buffer.from(text)]) }
}

function createLargePdf(fileName: string, sizeBytes: number) {
  return { fileName, bytes: Buffer.alloc(sizeBytes, '%PDF-') }
}

async function pickFiles(files, attachPicked = attachPickedDocuments) {
  const { platform } = await startSignedIn()
  const draftId = openEmptyDraft()
  platform.controls.setNextPickedFiles(files)
  const errorText = await attachPicked(draftId).then(() => null, getAttachmentErrorText)
  return { platform, draftId, errorText, attachments: draftStore.getRecord(draftId)?.attachments }
}

test.each([
  [
    'a PDF behind 1,019 other bytes',
    createFile('a.pdf', '20'.repeat(1019), '%PDF-'),
    'application/pdf',
  ],
  ['a PNG named .jpg', createFile('a.jpg', PNG), 'image/png'],
  ['a JPEG without GPS data', createFile('a.jpg', JPEG, 'Exif'), 'image/jpeg'],
  ['a PDF that mentions GPS', createFile('a.pdf', '', '%PDF- GPSLatitude'), 'application/pdf'],
])('attaches %s unchanged, typed by its content', async (_name, file, mimeType) => {
  const { attachments } = await pickFiles([file])

  const { sha256 } = createAttachment(file.bytes)
  expect(attachments).toMatchObject([{ fileName: file.fileName, mimeType, sha256 }])
})

test.each([
  ['a Word file', createFile('a.pdf', '504b0304')],
  ['an empty file', createFile('a.pdf', '')],
  ['a PDF signature after the first 1,024 bytes', createFile('a.pdf', '20'.repeat(1020), '%PDF-')],
])('refuses %s and names the allowed types', async (_name, file) => {
  const { errorText } = await pickFiles([file])

  expect(errorText).toBe('“a.pdf” can’t be attached. Only PDF, JPEG and PNG files are allowed.')
})

test.each([
  ['a HEIC file', createFile('IMG_1.HEIC', '00000018', 'ftypheic')],
  ['a JPEG with big-endian GPS data', createFile('IMG_1.jpg', `${JPEG}8825000400000001`)],
  ['a JPEG with little-endian GPS data', createFile('IMG_1.jpg', `${JPEG}2588040001000000`)],
  ['a PNG with GPS data in XMP', createFile('IMG_1.png', PNG, 'exif:GPSLatitude="52,31N"')],
])('re-encodes %s from the file picker', async (_name, file) => {
  const { attachments } = await pickFiles([file])

  expect(attachments).toMatchObject([{ fileName: 'IMG_1.jpg', mimeType: 'image/jpeg' }])
  expect(attachments).not.toMatchObject([{ sha256: createAttachment(file.bytes).sha256 }])
})

test('re-encodes every photo from the library', async () => {
  const { attachments } = await pickFiles([createFile('Bon_05.29.png', PNG)], attachPickedPhotos)

  expect(attachments).toMatchObject([{ fileName: 'Bon_05.29.jpg', mimeType: 'image/jpeg' }])
})

test('refuses a file one byte over 20 MB without storing it', async () => {
  const { errorText } = await pickFiles([createLargePdf('a.pdf', 20 * MB + 1)])

  expect(errorText).toBe('“a.pdf” is too large. A file can be at most 20 MB.')
  expect(await listStoredKeys()).toEqual([])
})

test('accepts files up to a total of exactly 50 MB', async () => {
  const { platform, draftId, attachments } = await pickFiles([createPdfFile()])
  updateDraft(draftId, { attachments: [{ ...attachments[0], sizeBytes: 50 * MB - 10 }] })
  platform.controls.setNextPickedFiles([createLargePdf('b.pdf', 11), createLargePdf('c.pdf', 10)])

  const errorText = await attachPickedDocuments(draftId).catch(getAttachmentErrorText)

  expect(errorText).toBe('“b.pdf” doesn’t fit. All files together can be at most 50 MB.')
})

test('attaches ten of twelve files and states the limit once', async () => {
  const { attachments, errorText } = await pickFiles(Array(12).fill(createPdfFile()))

  expect(attachments).toHaveLength(10)
  expect(errorText).toBe('A letter holds at most 10 files. Please send the rest in another letter.')
})

test('attaches the files that follow a refused one', async () => {
  const { attachments } = await pickFiles([createFile('a.pdf', ''), createPdfFile('b.pdf')])

  expect(attachments).toMatchObject([{ fileName: 'b.pdf' }])
})

test('leaves no unencrypted copy of an accepted, converted or refused file', async () => {
  const heicFile = createFile('a.heic', '00000018', 'ftypheic')

  const { platform } = await pickFiles([createPdfFile(), heicFile, createFile('a.pdf', '')])

  expect(platform.temporaryFiles.listUris()).toEqual([])
})

test('removes one of two files with equal names, with its stored bytes', async () => {
  const { draftId, attachments } = await pickFiles([createPdfFile(), createPdfFile()])

  removeDraftAttachment(draftId, attachments[0].id)

  expect(draftStore.getRecord(draftId)?.attachments).toEqual([attachments[1]])
  expect(await listStoredKeys()).toEqual([`unsent.attachment.${attachments[1].id}`])
})

test('builds a PDF from the subject and the body', async () => {
  const { platform, draftId } = await pickFiles([])
  const buildFromText = jest.spyOn(platform.pdfBuilder, 'buildFromText')
  updateDraft(draftId, { subject: 'Kündigung', body: 'Hiermit kündige ich.' })

  await attachBodyAsPdf(draftId)

  expect(buildFromText).toHaveBeenCalledWith({ title: 'Kündigung', text: 'Hiermit kündige ich.' })
  expect(draftStore.getRecord(draftId)?.attachments).toMatchObject([{ fileName: 'Note.pdf' }])
})
