import { screen, userEvent, waitFor } from '@testing-library/react-native'

import { draftStore } from '@/store/draftStore'
import { listOutboxItems } from '@/store/outboxStore'

import { createConnection, createMessage } from '../../../dev/testing/factories'
import { createPdfFile, stallUpload, writeDraft } from '../../../dev/testing/outbox'
import { renderScreen } from '../../../dev/testing/renderScreen'
import { startSignedIn } from '../../../dev/testing/session'

const connection = createConnection()
const message = createMessage(connection, { subject: 'Beitrag' })
const mailbox = { connections: [connection], messages: [message] }

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }))
}

test('offers linking when there is no active connection', async () => {
  await startSignedIn({ connections: [createConnection({ status: 'revoked' })] })

  await renderScreen('Compose')

  expect(await screen.findByText('Link an organization first')).toBeVisible()
})

test('shows an error for each missing field on Send', async () => {
  await startSignedIn({ connections: [connection, createConnection()] })
  await renderScreen('Compose')

  await pressButton('Send')

  expect(screen.getByText('Please choose who receives this letter.')).toBeVisible()
  expect(screen.getByText('Please attach at least one scan, file or photo.')).toBeVisible()
  expect(screen.getByText('Please enter a subject.')).toBeVisible()
})

test('sends a reply with a haptic and shows it uploading under Sent', async () => {
  const app = await startSignedIn(mailbox)
  void stallUpload(app, 1)
  app.platform.controls.setNextPickedFiles([createPdfFile()])
  await renderScreen('Compose', { inReplyToId: message.id })
  await pressButton('Files')
  await screen.findByText('1 of 10 files')

  await pressButton('Send')

  expect(await screen.findByText('Uploading · 0%')).toBeOnTheScreen()
  expect(listOutboxItems()).toMatchObject([{ subject: 'Re: Beitrag', inReplyToId: message.id }])
  expect(app.platform.controls.listHapticSignals()).toEqual(['success'])
})

test('disables Send while a file is being attached', async () => {
  const app = await startSignedIn(mailbox)
  app.platform.pickers.pickDocuments = () => new Promise(() => {})
  await renderScreen('Compose', { draftId: await writeDraft(app) })

  await pressButton('Files')

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled()
})

test('saves the text as it is typed', async () => {
  await startSignedIn(mailbox)
  await renderScreen('Compose')

  await userEvent.type(await screen.findByLabelText('Subject'), 'Kur')

  expect(draftStore.listRecords()).toMatchObject([{ subject: 'Kur' }])
})

test('offers a saved draft when a new message is started', async () => {
  await writeDraft(await startSignedIn(mailbox), { subject: 'Kur' })
  await renderScreen('Compose')

  await pressButton('Continue draft')

  expect(await screen.findByDisplayValue('Kur')).toBeOnTheScreen()
})

test('offers to attach the note when Send finds no attachment', async () => {
  const draftId = await writeDraft(await startSignedIn(mailbox), { body: 'Danke', files: [] })
  await renderScreen('Compose', { draftId })
  await pressButton('Send')

  await pressButton('Attach my note as a PDF')

  expect(await screen.findByText('Note.pdf')).toBeVisible()
})

test('asks before it sends the edit of a delivered message', async () => {
  const draftId = await writeDraft(await startSignedIn(mailbox))
  draftStore.saveRecords([{ ...draftStore.getRecord(draftId), deliveryState: 'delivered' }])
  await renderScreen('Compose', { draftId })

  await pressButton('Send')

  expect(await screen.findByText('Send a second letter?')).toBeOnTheScreen()
  expect(listOutboxItems()).toEqual([])
})

test('discards the draft after a confirmation', async () => {
  await renderScreen('Compose', { draftId: await writeDraft(await startSignedIn(mailbox)) })
  await pressButton('Discard draft')

  await pressButton('Discard')

  expect(draftStore.listRecords()).toEqual([])
})

test('shares an attachment from its preview', async () => {
  const app = await startSignedIn(mailbox)
  await renderScreen('Compose', { draftId: await writeDraft(app) })
  await userEvent.press(await screen.findByText('Formular.pdf'))

  await userEvent.press((await screen.findAllByRole('button', { name: 'Share' }))[0])

  await waitFor(() =>
    expect(app.platform.controls.listSharedFiles()).toMatchObject([{ fileName: 'Formular.pdf' }]),
  )
})
