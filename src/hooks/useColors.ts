import { createContext, useContext } from 'react'

import { lightColors, type Palette } from '@/config/colors'

export const PaletteContext = createContext<Palette>(lightColors)

/** Returns the current palette, for props that take a colour value instead of a class. */
export function useColors(): Palette {
  return useContext(PaletteContext)
}
