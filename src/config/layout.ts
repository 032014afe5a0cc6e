export const GUTTER_PT = 16
export const TOUCH_TARGET_PT = 44

/** Styles, not classes: NativeWind turns a shadow class into Android's much darker elevation. */
export const shadows = {
  card: { boxShadow: '0 2px 10px rgba(22, 36, 59, 0.07)' },
  floating: { boxShadow: '0 6px 16px rgba(0, 24, 82, 0.32)' },
}
