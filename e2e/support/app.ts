import { buffer } from 'node:stream/consumers'

import type { Locator, Page } from '@playwright/test'

import type { PreviewControls } from '../../dev/browser/previewControls'
import type { RootStackParamList } from '../../src/navigation/routes'
import type { Backend, MemberOptions } from './backend'
import type { TestFile } from './files'
import type { Member } from './member'
import { failRoute, holdRoute, type Failure } from './routes'

export type App = ReturnType<typeof createApp>

/** Drives the preview on `page`. */
export function createApp(page: Page, backend: Backend) {
  /** Loads the preview, unless the page already shows it. */
  async function open(): Promise<void> {
    if (page.url() === 'about:blank') await page.goto('/')
    await page.locator('.panel-handle, .panel').waitFor({ state: 'attached' })
  }

  async function callControl<Name extends keyof PreviewControls>(
    name: Name,
    ...args: Parameters<PreviewControls[Name]>
  ): Promise<Awaited<ReturnType<PreviewControls[Name]>>> {
    await open()
    return page.evaluate(
      (call) => Reflect.apply(window.previewControls[call.name], undefined, call.args),
      { name, args },
    )
  }

  async function signIn({ signInResult, pin }: Member, { waitForSync = true } = {}): Promise<void> {
    await callControl('signIn', { ...signInResult, pin })
    if (waitForSync) await callControl('requestSync')
  }

  async function signInAsNewMember(options?: MemberOptions): Promise<Member> {
    const [member] = await Promise.all([backend.createMember(options), open()])
    await signIn(member)
    return member
  }

  return {
    open,
    callControl,
    signIn,
    signInAsNewMember,
    /** Signs in a new member who has a copy of the demo mailbox. */
    openDemoMailbox: () => signInAsNewMember({ mailbox: 'demo' }),
    sync: () => callControl('requestSync'),
    goOffline: () => callControl('setConnected', false),
    goOnline: () => callControl('setConnected', true),
    holdRoute: (endpoint: string) => holdRoute(page, endpoint),
    failRoute: (endpoint: string, failure?: Failure) => failRoute(page, endpoint, failure),

    openScreen<Name extends keyof RootStackParamList>(
      name: Name,
      params?: RootStackParamList[Name],
    ) {
      return callControl('openScreen', name, params)
    },

    /** Clicks `button` and returns the file that the app hands to the share sheet. */
    async shareFile(button: Locator): Promise<TestFile> {
      const [download] = await Promise.all([page.waitForEvent('download'), button.click()])
      const bytes = await buffer(await download.createReadStream())
      return { fileName: download.suggestedFilename(), bytes }
    },

    /** Clicks `button` and answers the file chooser that it opens. */
    async pickFiles(button: Locator, files: TestFile[]) {
      const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()])
      await fileChooser.setFiles(
        files.map(({ fileName, bytes }) => ({ name: fileName, mimeType: '', buffer: bytes })),
      )
    },
  }
}
