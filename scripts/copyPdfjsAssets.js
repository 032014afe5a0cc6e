const { cpSync } = require('node:fs')
const path = require('node:path')

const { version } = require('pdfjs-dist/package.json')

const ASSET_PATHS = ['cmaps', 'iccs', 'standard_fonts', 'wasm', 'legacy/build/pdf.worker.min.mjs']

/** Copies the files that pdf.js loads at run time to `<publicDirectory>/pdfjs/<version>`. */
function copyPdfjsAssets(publicDirectory) {
  const packageDirectory = path.dirname(require.resolve('pdfjs-dist/package.json'))
  for (const assetPath of ASSET_PATHS) {
    const outputPath = path.join(publicDirectory, 'pdfjs', version, path.basename(assetPath))
    cpSync(path.join(packageDirectory, assetPath), outputPath, { recursive: true, force: false })
  }
}

module.exports = { copyPdfjsAssets }
