/** One family per weight, because Android cannot select a weight of a runtime-loaded font. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
}

/** The font scale limit for text whose container cannot grow: header, tabs, keys and digit boxes. */
export const MAX_CONSTRAINED_FONT_SCALE = 1.3
