import escapeHtml from 'escape-html'

import type { TextDocument } from '../pdf'

export const A4_WIDTH_POINTS = 595
export const A4_HEIGHT_POINTS = 842
const TEXT_MARGIN_POINTS = 56

/** Android takes the margin from the HTML's `@page` rule, and iOS from a print option. */
export type PrintLayout = { html: string; marginPoints: number }

// WebKit and Chromium scale absolute units differently in print, so a page's height is a
// percentage of its width. A4 is 141.5%; a box that tall can overflow into a blank page.
const IMAGE_STYLES = `
  .page { position: relative; padding-top: 140%; break-inside: avoid; }
  .page + .page { break-before: page; }
  img { position: absolute; top: 0; left: 0; width: 100%; height: 100%; object-fit: contain; }`

const TEXT_STYLES = `
  body { font: 11pt/1.5 -apple-system, Roboto, sans-serif; color: #000; }
  h1 { margin: 0 0 1em; font-size: 16pt; line-height: 1.3; }
  h1, p { white-space: pre-wrap; overflow-wrap: anywhere; }
  p { margin: 0; }`

function buildLayout(styles: string, bodyHtml: string, marginPoints: number): PrintLayout {
  const html = `<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>
  @page { margin: ${marginPoints}pt; }
  body { margin: 0; }${styles}
</style>
</head>
<body>${bodyHtml}</body>
</html>`
  return { html, marginPoints }
}

/** Lays out one JPEG per page. The images are inline because iOS cannot print local file URLs. */
export function buildImageLayout(base64Jpegs: string[]): PrintLayout {
  const pages = base64Jpegs.map(
    (base64Jpeg) => `<div class="page"><img src="data:image/jpeg;base64,${base64Jpeg}"></div>`,
  )
  return buildLayout(IMAGE_STYLES, pages.join(''), 0)
}

export function buildTextLayout({ title, text }: TextDocument): PrintLayout {
  // Trailing line breaks could add a blank page.
  const bodyHtml = `<h1>${escapeHtml(title)}</h1><p>${escapeHtml(text.trimEnd())}</p>`
  return buildLayout(TEXT_STYLES, bodyHtml, TEXT_MARGIN_POINTS)
}
