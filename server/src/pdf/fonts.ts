import { createRequire } from 'node:module'

import { openSync, type Font } from 'fontkit'

const require = createRequire(import.meta.url)

/** Inter covers Latin, Greek and Cyrillic, and both weights have the same characters. */
export const FONT_PATHS = {
  regular: require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  semibold: require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
}

export const MISSING_GLYPH = '□'

const regularFont = openSync(FONT_PATHS.regular) as Font

/** Removes invisible characters, and replaces those that the font lacks with `MISSING_GLYPH`. */
export function toPrintableText(text: string): string {
  return text
    .normalize()
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/[^\S\n\u00a0]/g, ' ')
    .replace(/[^\n -~]/gu, (character) =>
      regularFont.hasGlyphForCodePoint(Number(character.codePointAt(0)))
        ? character
        : MISSING_GLYPH,
    )
}
