/** `iconPath` is SVG path data in a square of `ICON_VIEW_BOX_SIZE`. */
export type Brand = { color: string; iconPath: string }

export const ICON_VIEW_BOX_SIZE = 24
/** The icon's share of the logo's width. */
export const ICON_SIZE_RATIO = 0.6

export type Correspondent = {
  name: string
  addressLines: string[]
  brand?: Brand
  /** Labels and values for the block beside the recipient's address. */
  references?: Record<string, string>
  footerLines?: string[]
}

export const DEMO_MEMBER: Correspondent = {
  name: 'Erika Mustermann',
  addressLines: ['Heidestraße 17', '51147 Köln'],
}
