import { createRequire } from 'node:module'

import { openSync, type Font } from 'fontkit'

const require = createRequire(import.meta.url)

function openFont(variant: string): Font {
  return openSync(
    require.resolve(`@expo-google-fonts/inter/${variant}/Inter_${variant}.ttf`),
  ) as Font
}

/**
 * Inter covers Latin, Greek and Cyrillic, and both weights have the same characters. Documents
 * share these instances, because parsing a font takes longer than drawing a page.
 */
export const FONTS = { regular: openFont('400Regular'), semibold: openFont('600SemiBold') }

export const MISSING_GLYPH = '□'

/** Removes invisible characters, and replaces those that the font lacks with `MISSING_GLYPH`. */
export function toPrintableText(text: string): string {
  return text
    .normalize()
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/[^\S\n\u00a0]/g, ' ')
    .replace(/[^\n -~]/gu, (character) =>
      FONTS.regular.hasGlyphForCodePoint(Number(character.codePointAt(0)))
        ? character
        : MISSING_GLYPH,
    )
}
