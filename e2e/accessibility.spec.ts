import AxeBuilder from '@axe-core/playwright'

import { scenes } from './scenes'
import { expect, test } from './support/fixtures'
import { waitForStablePage } from './support/scene'

async function listSeriousFindings(page) {
  // The default mode opens a second page to merge the results of frames, and the app has none.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] })
  const { violations } = await axe.analyze()
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`))
}

for (const { area, name, open } of scenes) {
  test(`${area}/${name} has no serious axe finding`, async ({ page, sceneContext }) => {
    await open(sceneContext)
    await waitForStablePage(page)

    expect(await listSeriousFindings(page)).toEqual([])
  })
}
