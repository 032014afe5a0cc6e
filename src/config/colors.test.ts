import { darkColors, lightColors } from './colors'

const MIN_TEXT_CONTRAST = 4.5

const CONTENT_COLORS = ['text', 'muted', 'primary', 'success', 'warning', 'danger']
const FOREGROUNDS_BY_BACKGROUND = {
  background: CONTENT_COLORS,
  surface: CONTENT_COLORS,
  inset: CONTENT_COLORS,
  header: ['onHeader', 'onHeaderMuted'],
  primary: ['onPrimary'],
  primarySoft: ['primary', 'text', 'muted'],
  divider: ['muted'],
  successSoft: ['success'],
  warningSoft: ['warning'],
  danger: ['onDanger'],
  dangerSoft: ['danger'],
  dangerSolid: ['white'],
  accent: ['onAccent', 'brand'],
  accentSoft: ['onAccentSoft'],
  inverseSurface: ['onInverseSurface', 'inversePrimary'],
  avatarEmployer: ['white'],
  avatarInsurer: ['white'],
  avatarClub: ['white'],
  avatarOther: ['white'],
  avatarInactive: ['white'],
}

/** Relative luminance of `#rrggbb`, as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w{2}/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrastRatio(foreground, background) {
  const luminances = [getLuminance(foreground), getLuminance(background)]
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('every %s text colour has a contrast of 4.5 on its backgrounds', (_, palette) => {
  const pairs = Object.entries(FOREGROUNDS_BY_BACKGROUND).flatMap(([background, foregrounds]) =>
    foregrounds.map((foreground) => ({ foreground, background })),
  )

  const lowContrastPairs = pairs.filter(
    ({ foreground, background }) =>
      getContrastRatio(palette[foreground], palette[background]) < MIN_TEXT_CONTRAST,
  )

  expect(lowContrastPairs).toEqual([])
})
