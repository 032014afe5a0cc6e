import { act, screen, userEvent } from '@testing-library/react-native'

import { requestSync } from '@/services/sync/syncScheduler'
import { useMailboxStore } from '@/store/mailboxStore'

import { createConnection, createFolder, createMessage } from '../../../dev/testing/factories'
import { renderScreen } from '../../../dev/testing/renderScreen'
import { startSignedIn } from '../../../dev/testing/session'

const connection = createConnection()
const folder = createFolder({ name: 'Steuer' })
const MESSAGES = [
  createMessage(connection, { subject: 'Bescheid Mai', sentAt: new Date().toISOString() }),
  createMessage(connection, {
    subject: 'Bescheid März',
    sentAt: '2024-03-04T10:00:00.000Z',
    folderId: folder.id,
  }),
  createMessage(connection, {
    subject: 'Kündigung',
    sentAt: '2024-02-01T10:00:00.000Z',
    direction: 'outbound',
  }),
]

async function renderArchive(messages = MESSAGES) {
  await startSignedIn({ connections: [connection], folders: [folder], messages })
  const navigation = await renderScreen('Tabs', { screen: 'Archive' })
  await screen.findByText('Bescheid Mai')
  return navigation
}

async function pressControl(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }))
  await act(requestSync)
}

const enterText = (label: string, text: string) =>
  userEvent.paste(screen.getByLabelText(label), text)

async function chooseFolderOption(name: string) {
  await pressControl('radio', 'Steuer · 1')
  await pressControl('button', /Rename, export or delete/)
  await pressControl('button', name)
}

describe('search', () => {
  test('combines with the open folder', async () => {
    await renderArchive()
    await pressControl('radio', 'Steuer · 1')

    await enterText('Search letters', 'bescheid')

    expect(screen.getByTestId('message-row')).toHaveTextContent(/Bescheid März/)
  })

  test('offers all folders when the open one has no match', async () => {
    await renderArchive()
    await pressControl('radio', 'Steuer · 1')
    await enterText('Search letters', 'kuendigung')

    await pressControl('button', 'Search all letters')

    expect(screen.getByTestId('message-row')).toHaveTextContent(/Kündigung/)
  })

  test('finds a message beyond the first batch of the index', async () => {
    const longMessages = Array.from({ length: 15 }, () =>
      createMessage(connection, { body: 'x'.repeat(20_000), sentAt: '2025-01-01T10:00:00.000Z' }),
    )
    await renderArchive([...MESSAGES, ...longMessages])

    await enterText('Search letters', 'kuendigung')

    expect(await screen.findByTestId('message-row')).toHaveTextContent(/Kündigung/)
  })

  test('applies a date preset', async () => {
    await renderArchive()
    await pressControl('button', 'Date filter: Any date')

    await pressControl('radio', 'Last 30 days')

    expect(screen.getByTestId('message-row')).toHaveTextContent(/Bescheid Mai/)
  })
})

describe('folders', () => {
  test('creates an empty folder', async () => {
    await renderArchive()
    await pressControl('button', 'New folder')
    await enterText('Folder name', ' Gehalt ')

    await pressControl('button', 'Create folder')

    expect(await screen.findByRole('radio', { name: 'Gehalt · 0' })).toBeVisible()
  })

  test('renames the open folder', async () => {
    await renderArchive()
    await chooseFolderOption('Rename folder')
    await enterText('Folder name', 'Finanzamt')

    await pressControl('button', 'Save')

    expect(await screen.findByRole('radio', { name: 'Finanzamt · 1' })).toBeChecked()
  })

  test('shows all messages after the open folder is deleted', async () => {
    await renderArchive()
    await chooseFolderOption('Delete folder')

    await pressControl('button', 'Delete folder')

    expect(await screen.findByRole('radio', { name: 'All · 3' })).toBeChecked()
  })

  test('opens the export of the open folder', async () => {
    const navigation = await renderArchive()

    await chooseFolderOption('Export folder')

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'ExportArchive',
      params: { folderId: folder.id },
    })
  })
})

describe('selection', () => {
  test('moves messages to a folder that is created on the way', async () => {
    await renderArchive()
    await userEvent.longPress(screen.getByRole('button', { name: /Bescheid Mai/ }))
    await pressControl('checkbox', /Kündigung/)
    await pressControl('button', 'Move')
    await pressControl('button', 'New folder')
    await enterText('Folder name', 'Wohnung')

    await pressControl('button', 'Create folder')

    expect(await screen.findByRole('radio', { name: 'Wohnung · 2' })).toBeVisible()
  })

  test('deletes no selected message that the search hides', async () => {
    await renderArchive()
    await pressControl('button', 'Select')
    await pressControl('button', 'Select all')
    await enterText('Search letters', 'bescheid')

    await pressControl('button', 'Delete')

    expect(useMailboxStore.getState().messages).toMatchObject([{ subject: 'Kündigung' }])
  })

  test.each([
    ['Cancel', 10],
    ['Delete letters', 0],
  ])('asks before deleting ten messages, and "%s" leaves %i', async (answer, expectedCount) => {
    const olderMessages = Array.from({ length: 7 }, () => createMessage(connection))
    await renderArchive([...MESSAGES, ...olderMessages])
    await pressControl('button', 'Select')
    await pressControl('button', 'Select all')
    await pressControl('button', 'Delete')

    await pressControl('button', answer)

    expect(useMailboxStore.getState().messages).toHaveLength(expectedCount)
  })
})
