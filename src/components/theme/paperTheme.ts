import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper'

import type { Palette } from '@/config/colors'
import { fontFamilies } from '@/config/typography'

const fonts = configureFonts({
  config: { fontFamily: fontFamilies.medium, fontWeight: 'normal', letterSpacing: 0 },
})

/** Maps every Material colour role to a token, so that no library default shows. */
export function createPaperTheme(palette: Palette, isDark: boolean): MD3Theme {
  return {
    ...(isDark ? MD3DarkTheme : MD3LightTheme),
    fonts,
    colors: {
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      primaryContainer: palette.primarySoft,
      onPrimaryContainer: palette.primary,
      secondary: palette.primary,
      onSecondary: palette.onPrimary,
      secondaryContainer: palette.primarySoft,
      onSecondaryContainer: palette.primary,
      tertiary: palette.success,
      onTertiary: palette.surface,
      tertiaryContainer: palette.successSoft,
      onTertiaryContainer: palette.success,
      error: palette.danger,
      onError: palette.onDanger,
      errorContainer: palette.dangerSoft,
      onErrorContainer: palette.danger,
      background: palette.background,
      onBackground: palette.text,
      surface: palette.surface,
      onSurface: palette.text,
      surfaceVariant: palette.divider,
      onSurfaceVariant: palette.muted,
      surfaceDisabled: palette.divider,
      onSurfaceDisabled: palette.outline,
      outline: palette.outline,
      outlineVariant: palette.divider,
      inverseSurface: palette.inverseSurface,
      inverseOnSurface: palette.onInverseSurface,
      inversePrimary: palette.inversePrimary,
      shadow: palette.overlay,
      scrim: palette.scrim,
      backdrop: palette.scrim,
      elevation: {
        level0: 'transparent',
        level1: palette.surface,
        level2: palette.surface,
        level3: palette.surface,
        level4: palette.surface,
        level5: palette.surface,
      },
    },
  }
}
