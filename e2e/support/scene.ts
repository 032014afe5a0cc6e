import type { Page } from '@playwright/test'
import type { TFunction } from 'i18next'

import type { Language } from '../../src/i18n'
import type { App } from './app'
import type { Backend } from './backend'

export type SceneContext = {
  page: Page
  app: App
  backend: Backend
  t: TFunction
  language: Language
}

/** One state of one screen. `open` starts on a blank page and resolves once the state shows. */
export type Scene = { name: string; open: (context: SceneContext) => Promise<unknown> }

const STABILITY_LIMITS = { minUnchangedFrameCount: 6, maxFrameCount: 40 }

/** Waits for fonts and transitions. An endless animation, such as a spinner, ends at the limit. */
export async function waitForStablePage(page: Page): Promise<void> {
  // A phone has no hover state.
  await page.mouse.move(0, 0)
  await page.evaluate(async ({ minUnchangedFrameCount, maxFrameCount }) => {
    await document.fonts.ready
    let unchangedFrameCount = 0
    const observer = new MutationObserver(() => (unchangedFrameCount = 0))
    observer.observe(document.body, { subtree: true, childList: true, attributes: true })
    for (let frame = 0; frame < maxFrameCount; frame++) {
      await new Promise(requestAnimationFrame)
      const isAnimating = document.getAnimations().some(({ playState }) => playState === 'running')
      unchangedFrameCount = isAnimating ? 0 : unchangedFrameCount + 1
      if (unchangedFrameCount === minUnchangedFrameCount) break
    }
    observer.disconnect()
  }, STABILITY_LIMITS)
}
