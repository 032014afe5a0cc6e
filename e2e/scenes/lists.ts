import { LONG_ORGANIZATION_NAME } from '../steps/linking'
import { createMemberWithFeed } from '../support/feed'
import { API_URL } from '../support/http'
import type { Scene, SceneContext } from '../support/scene'

type Step = (context: SceneContext) => Promise<unknown>
type Role = Parameters<SceneContext['page']['getByRole']>[0]

const LONG_FOLDER_NAME = 'Nebenkostenabrechnungen Heidestraße 17 b'

function createScene(name: string, ...steps: (Step | Step[])[]): Scene {
  return {
    name,
    open: async (context) => {
      for (const step of steps.flat()) await step(context)
    },
  }
}

/** `name` is a translation key, or text from the mailbox. */
function findByRole({ page, t }: SceneContext, role: Role, name?: string) {
  return page.getByRole(role, { name: name && t(name, { defaultValue: name }) }).first()
}

function clickControl(role: Role, name: string): Step {
  return (context) => findByRole(context, role, name).click()
}

function waitForRole(role: Role, name?: string): Step {
  return (context) => findByRole(context, role, name).waitFor()
}

function enterQuery(query: string): Step {
  return ({ page }) => page.getByRole('searchbox').fill(query)
}

function signInWithFeed(...messages: Parameters<typeof createMemberWithFeed>[1]): Step {
  return async (context) => context.app.signIn(await createMemberWithFeed(context, messages))
}

const signInWithHeldFeed: Step = async ({ app, backend }) => {
  await app.holdRoute('GET /messages')
  await app.signIn(await backend.createMember(), { waitForSync: false })
}

const signInWithPartialFeed: Step = async (context) => {
  const { page, app } = context
  const member = await createMemberWithFeed(context, Array(640).fill({}))
  await page.route(`${API_URL}/messages?since=*`, () => {})
  await page.route(`${API_URL}/account/storage`, (route) =>
    route.fulfill({ json: { usedBytes: 0, messageCount: 640 } }),
  )
  await app.signIn(member, { waitForSync: false })
}

const signInWithLongContent: Step = async ({ app, backend }) => {
  const member = await backend.createMember()
  const organization = await backend.createOrganization({
    name: LONG_ORGANIZATION_NAME,
    hasLogo: false,
  })
  await organization.linkMember(member)
  await organization.postMessage(member, {
    subject: 'Şahin Łukasz Größe <b>100 %</b>',
    files: [],
  })
  const message = await organization.postMessage(member, {
    subject: 'Nebenkostenjahr'.repeat(10),
    replyDueOn: '2099-09-30',
  })
  const folder = await member.request('POST', '/folders', {
    id: crypto.randomUUID(),
    name: LONG_FOLDER_NAME,
  })
  await member.request('PATCH', `/messages/${message.id}`, { folderId: folder.id })
  await app.signIn(member)
}

const signInAsNewMember: Step = ({ app }) => app.signInAsNewMember()
const openDemoMailbox: Step = ({ app }) => app.openDemoMailbox()
const goOffline: Step = ({ app }) => app.goOffline()
const waitForDemoRow = waitForRole('button', 'Beitragsanpassung')
const waitForLongRow = waitForRole('button', 'Nebenkostenjahr')
const waitForDialog = waitForRole('dialog')
const openArchive = clickControl('tab', 'navigation.archive')
const openDemoArchive = [openDemoMailbox, openArchive]
const openFolder = [...openDemoArchive, clickControl('radio', 'Gehalt')]
const openFolderMenu = [...openFolder, clickControl('button', 'archive.folderOptions')]
const openDateFilter = [...openDemoArchive, clickControl('button', 'archive.anyDate')]
const openNewFolder = [signInAsNewMember, openArchive, clickControl('button', 'archive.newFolder')]
const submitNewFolder = clickControl('button', 'archive.createFolder')
const selectMessages = [
  ...openDemoArchive,
  clickControl('button', 'archive.select'),
  clickControl('checkbox', 'Entgeltabrechnung'),
  clickControl('checkbox', 'Beitragsanpassung'),
]
const chooseDateRange: Step[] = [
  ...openDateFilter,
  clickControl('radio', 'archive.customRange'),
  async ({ page }) => {
    const now = new Date()
    const prefix = `react-native-paper-dates-day-${now.getFullYear()}-${now.getMonth()}`
    for (const day of [1, 12]) await page.getByTestId(`${prefix}-${day}`).click()
  },
]
const signInWithReadMessage = signInWithFeed({ readAt: new Date().toISOString() })

export const listsScenes: Scene[] = [
  createScene('inbox-loading', signInWithHeldFeed, waitForRole('progressbar', 'common.loading')),
  createScene(
    'inbox-first-sync',
    signInWithPartialFeed,
    waitForRole('progressbar', 'inbox.syncTitle'),
  ),
  createScene(
    'inbox-error',
    ({ app }) => app.failRoute('GET /messages'),
    signInAsNewMember,
    waitForRole('heading', 'inbox.failedTitle'),
  ),
  createScene(
    'inbox-offline-before-sync',
    signInWithHeldFeed,
    goOffline,
    waitForRole('heading', 'inbox.offlineTitle'),
  ),
  createScene('inbox-empty', signInAsNewMember, waitForRole('heading', 'inbox.unlinkedTitle')),
  createScene('inbox-empty-linked', signInWithFeed(), waitForRole('button', 'inbox.writeLetter')),
  createScene('inbox-filled', openDemoMailbox, waitForDemoRow),
  createScene('inbox-offline', openDemoMailbox, waitForDemoRow, goOffline),
  createScene('inbox-long', signInWithLongContent, waitForLongRow),
  createScene('inbox-needs-reply', openDemoMailbox, clickControl('radio', 'inbox.needsReply')),
  createScene('inbox-unread-empty', signInWithReadMessage, clickControl('radio', 'inbox.unread')),
  createScene(
    'inbox-organizations',
    openDemoMailbox,
    clickControl('button', 'inbox.organization'),
    waitForDialog,
  ),
  createScene(
    'archive-empty',
    signInAsNewMember,
    openArchive,
    waitForRole('heading', 'archive.emptyTitle'),
  ),
  createScene('archive-filled', openDemoArchive, waitForDemoRow),
  createScene(
    'archive-long',
    signInWithLongContent,
    openArchive,
    clickControl('radio', LONG_FOLDER_NAME),
    waitForLongRow,
  ),
  createScene(
    'archive-search-offline',
    openDemoArchive,
    goOffline,
    enterQuery('strom kuendigung'),
    waitForRole('button', 'Kündigung Stromvertrag'),
  ),
  createScene(
    'archive-no-results',
    openFolder,
    enterQuery('Zahnarzt'),
    waitForRole('heading', 'archive.noResultsTitle'),
  ),
  createScene('archive-date-presets', openDateFilter, waitForDialog),
  createScene('archive-calendar', chooseDateRange),
  createScene('archive-date-range', chooseDateRange, clickControl('button', 'archive.applyRange')),
  createScene('archive-folder-menu', openFolderMenu, waitForDialog),
  createScene(
    'archive-folder-rename',
    openFolderMenu,
    clickControl('button', 'archive.renameFolder'),
    waitForDialog,
  ),
  createScene(
    'archive-folder-delete',
    openFolderMenu,
    clickControl('button', 'archive.deleteFolder'),
    waitForDialog,
  ),
  createScene('archive-folder-name-error', openNewFolder, submitNewFolder, ({ page, t }) =>
    page.getByText(t('archive.nameRequired')).waitFor(),
  ),
  createScene(
    'archive-folder-empty',
    openNewFolder,
    ({ page }) => page.getByRole('textbox').fill('Ärzte'),
    submitNewFolder,
    clickControl('radio', 'Ärzte'),
  ),
  createScene('archive-selection', selectMessages),
  createScene(
    'archive-move',
    selectMessages,
    clickControl('button', 'archive.move'),
    waitForDialog,
  ),
  createScene(
    'archive-delete-all',
    selectMessages,
    clickControl('button', 'archive.selectAll'),
    clickControl('button', 'common.delete'),
    waitForDialog,
  ),
  createScene(
    'archive-deleted',
    selectMessages,
    clickControl('button', 'common.delete'),
    waitForRole('button', 'common.undo'),
  ),
]
