import fs from 'node:fs'
import path from 'node:path'

import { computeSha256 } from '../../crypto/hashes.ts'
import type { Locale } from '../../locale.ts'
import { LINK_PAGE_TEXTS } from './texts.ts'

const ASSET_DIRECTORY = path.join(import.meta.dirname, '../../../assets/linkPage')

function readAsset(fileName: string): string {
  return fs.readFileSync(path.join(ASSET_DIRECTORY, fileName), 'utf8')
}

function getHashSource(content: string): string {
  return `'sha256-${computeSha256(content).toString('base64')}'`
}

const mark = readAsset('mark.svg')
const style = readAsset('style.css')
const script = readAsset('showCode.js')

/** Allows only the page's own style and script, so the code cannot leave the page. */
export const LINK_PAGE_CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src ${getHashSource(style)}`,
  `script-src ${getHashSource(script)}`,
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ')

export function renderLinkPage(locale: Locale): string {
  const texts = LINK_PAGE_TEXTS[locale]
  const steps = texts.steps.map(
    ({ title, detail }) => `<li><p><strong>${title}</strong><small>${detail}</small></p></li>`,
  )
  return `<!doctype html>
<html lang="${locale}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>${texts.title}</title>
    <style>${style}</style>
  </head>
  <body>
    <header>
      <div aria-hidden="true">${mark}</div>
      <h1>Siegelpost</h1>
      <p>${texts.tagline}</p>
    </header>
    <main>
      <section>
        <h2>${texts.codeLabel}</h2>
        <div id="with-code" hidden>
          <p id="code" translate="no"></p>
          <small>${texts.codeHint}</small>
        </div>
        <p id="without-code">${texts.missingCode}</p>
      </section>
      <ol>${steps.join('')}</ol>
      <a id="open-app" href="siegelpost://">${texts.openApp}</a>
    </main>
    <script type="module">${script}</script>
  </body>
</html>
`
}
