import { expect, test } from 'vitest'

import { readPdfText } from '../../test/pdf.ts'
import { renderPdf } from './document.ts'
import { drawText } from './text.ts'

test.each([
  ['Turkish, Polish and German', 'Şahin Łukasz Größe', 'Şahin Łukasz Größe'],
  ['Greek', 'Ελένη Παπαδοπούλου', 'Ελένη Παπαδοπούλου'],
  ['Cyrillic', 'Дмитрий Їжак', 'Дмитрий Їжак'],
  ['a decomposed umlaut as one letter', 'Ma\u0308rz', 'März'],
  ['an emoji as a box', 'Fest 🎉 2027', 'Fest □ 2027'],
  ['a tab as a space', 'a\tb', 'a b'],
  ['nothing for a direction override', 'a\u202eb', 'ab'],
])('renders %s', async (_name, text, expectedText) => {
  const pdf = await renderPdf({ title: 'Test', locale: 'en' }, (document) => {
    drawText(document, text, { x: 50, y: 50, width: 400, size: 12 })
  })

  expect(await readPdfText(pdf)).toBe(expectedText)
})
