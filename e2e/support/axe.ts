import AxeBuilder from '@axe-core/playwright'
import type { Page } from '@playwright/test'

export async function listSeriousFindings(page: Page) {
  // The default mode opens a second page to merge the results of frames, and the app has none.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] })
  const { violations } = await axe.analyze()
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`))
}
