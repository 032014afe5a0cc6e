// Renders the PNG files in assets/ from their SVG sources.

import { readFile } from 'node:fs/promises'
import path from 'node:path'

import { chromium } from '@playwright/test'

import { getChromiumLaunchOptions } from '../dev/chromium'
import { lightColors } from '../src/config/colors'

const ASSETS_DIRECTORY = path.join(__dirname, '../assets')
/** Keeps the mark's corners inside the circle that Android shows of an icon or a splash image. */
const ADAPTIVE_WIDTH_PERCENT = 46

const ICONS = [
  {
    name: 'icon',
    source: 'mark',
    edgePixels: 1024,
    widthPercent: 70,
    background: lightColors.header,
  },
  { name: 'adaptive-icon', source: 'mark', edgePixels: 1024, widthPercent: ADAPTIVE_WIDTH_PERCENT },
  {
    name: 'monochrome-icon',
    source: 'mark-monochrome',
    edgePixels: 1024,
    widthPercent: ADAPTIVE_WIDTH_PERCENT,
  },
  { name: 'notification-icon', source: 'mark-monochrome', edgePixels: 96, widthPercent: 92 },
]

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions())
  try {
    for (const { name, source, edgePixels, widthPercent, background = 'none' } of ICONS) {
      const svg = await readFile(path.join(ASSETS_DIRECTORY, `${source}.svg`), 'utf8')
      const page = await browser.newPage({ viewport: { width: edgePixels, height: edgePixels } })
      await page.setContent(`<style>
        body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${background} }
        svg { width: ${widthPercent}% }
      </style>${svg}`)
      await page.screenshot({
        path: path.join(ASSETS_DIRECTORY, `${name}.png`),
        omitBackground: true,
      })
    }
  } finally {
    await browser.close()
  }
}

void renderIcons()
