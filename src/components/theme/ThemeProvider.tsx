import '../../../global.css'

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold'
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import { useFonts } from 'expo-font'
import { StatusBar } from 'expo-status-bar'
import { vars } from 'nativewind'
import { useMemo, type PropsWithChildren, type ReactNode } from 'react'
import { useColorScheme, View } from 'react-native'
import { PaperProvider, type ProviderProps } from 'react-native-paper'

import { darkColors, lightColors, type Palette } from '@/config/colors'
import { fontFamilies } from '@/config/typography'
import { PaletteContext } from '@/hooks/useColors'

import type { IconName } from '../Icon'
import { createPaperTheme } from './paperTheme'

const FONT_ASSETS = {
  [fontFamilies.regular]: Inter_400Regular,
  [fontFamilies.medium]: Inter_500Medium,
  [fontFamilies.semibold]: Inter_600SemiBold,
  [fontFamilies.bold]: Inter_700Bold,
  ...MaterialCommunityIcons.font,
}

/** Paper's default icon is an image without a name for screen readers. */
const PAPER_SETTINGS: ProviderProps['settings'] = {
  icon: ({ name, size, color }) => (
    <MaterialCommunityIcons aria-hidden name={name as IconName} size={size} color={color} />
  ),
}

function createColorVariables(palette: Palette): ReturnType<typeof vars> {
  const entries = Object.entries(palette).map(
    ([name, color]) => [`--color-${name}`, color] as const,
  )
  return vars(Object.fromEntries(entries))
}

/** Loads the fonts and provides the system's light or dark palette to NativeWind and Paper. */
export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const isDark = useColorScheme() === 'dark'
  const palette = isDark ? darkColors : lightColors
  const colorVariables = useMemo(() => createColorVariables(palette), [palette])
  const paperTheme = useMemo(() => createPaperTheme(palette, isDark), [palette, isDark])
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS)

  if (!areFontsLoaded && !fontError) return null

  return (
    <PaletteContext value={palette}>
      <StatusBar style="light" />
      <View className="flex-1 bg-background" style={colorVariables}>
        <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
          {children}
        </PaperProvider>
      </View>
    </PaletteContext>
  )
}
