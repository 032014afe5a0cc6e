import nativewindPreset from 'nativewind/preset'
import type { Config } from 'tailwindcss'

import { lightColors } from './src/config/colors'
import { fontFamilies } from './src/config/typography'

const colors = Object.fromEntries(
  Object.keys(lightColors).map((name) => [name, `var(--color-${name})`]),
)

export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  darkMode: 'class',
  presets: [nativewindPreset],
  // `font-bold` selects a font family, so it must not also set a weight.
  corePlugins: { fontWeight: false },
  theme: {
    extend: {
      colors,
      fontFamily: fontFamilies,
      fontSize: {
        display: ['34px', { lineHeight: '42px', letterSpacing: '-0.7px' }],
        digit: ['24px', '30px'],
        title: ['22px', { lineHeight: '28px', letterSpacing: '-0.3px' }],
        heading: ['20px', '26px'],
        large: ['16px', '24px'],
        subject: ['16px', '21px'],
        body: ['15px', '21px'],
        label: ['14px', '20px'],
        caption: ['13px', '18px'],
        small: ['12px', '16px'],
        // A line height misplaces the text of a single-line input on iOS.
        input: '15px',
      },
      borderRadius: { input: '10px', tile: '12px', card: '14px', panel: '18px' },
    },
  },
} satisfies Config
