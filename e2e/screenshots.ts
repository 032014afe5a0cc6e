import path from 'node:path'

import { scenes } from './scenes'
import { listSeriousFindings } from './support/axe'
import { expect, test } from './support/fixtures'
import { applyFontScale } from './support/fontScale'
import { waitForStablePage } from './support/scene'

const OUTPUT_DIRECTORY = path.join(__dirname, '../screenshots')

for (const { area, name, open } of scenes) {
  test(`${area}/${name}`, async ({ page, sceneContext, fontScale }, { project }) => {
    await open(sceneContext)
    await waitForStablePage(page)
    if (fontScale !== 1) {
      await applyFontScale(page, fontScale)
      await waitForStablePage(page)
    }

    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, project.name, `${area}-${name}.png`),
      style: '.panel-handle { display: none }',
    })

    if (project.name === 'light-en') expect(await listSeriousFindings(page)).toEqual([])
  })
}
