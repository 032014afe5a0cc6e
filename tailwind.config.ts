import nativewindPreset from 'nativewind/preset'
import type { Config } from 'tailwindcss'

import { lightColors } from './src/config/colors'

const colors = Object.fromEntries(
  Object.keys(lightColors).map((name) => [name, `var(--color-${name})`]),
)

export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  darkMode: 'class',
  presets: [nativewindPreset],
  theme: { extend: { colors } },
} satisfies Config
