import type { ColorName } from '@/config/colors'

/** Background and foreground pairs for icon tiles, chips and banners. */
export const TONES = {
  primary: { className: 'bg-primarySoft', color: 'primary' },
  neutral: { className: 'bg-divider', color: 'muted' },
  success: { className: 'bg-successSoft', color: 'success' },
  warning: { className: 'bg-warningSoft', color: 'warning' },
  danger: { className: 'bg-dangerSoft', color: 'danger' },
  dangerSolid: { className: 'bg-dangerSolid', color: 'white' },
  accent: { className: 'bg-accentSoft', color: 'onAccentSoft' },
  accentSolid: { className: 'bg-accent', color: 'brand' },
} satisfies Record<string, { className: string; color: ColorName }>

export type Tone = keyof typeof TONES
