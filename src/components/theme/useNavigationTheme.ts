import type { Theme } from '@react-navigation/native'
import { useMemo } from 'react'

import { darkColors } from '@/config/colors'
import { fontFamilies } from '@/config/typography'
import { useColors } from '@/hooks/useColors'

const fonts: Theme['fonts'] = {
  regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
  medium: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
  bold: { fontFamily: fontFamilies.semibold, fontWeight: 'normal' },
  heavy: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
}

/** Returns the `theme` for NavigationContainer. */
export function useNavigationTheme(): Theme {
  const palette = useColors()

  return useMemo(
    () => ({
      dark: palette === darkColors,
      fonts,
      colors: {
        primary: palette.primary,
        background: palette.background,
        card: palette.surface,
        text: palette.text,
        border: palette.divider,
        notification: palette.accent,
      },
    }),
    [palette],
  )
}
