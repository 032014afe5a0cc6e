/** PDF lengths are points, 72 to the inch. */
export const POINTS_PER_MM = 72 / 25.4

/** The app's light colour tokens. */
export const PDF_COLORS = {
  primary: '#002887',
  primarySoft: '#e6edff',
  surface: '#ffffff',
  inset: '#f4f6fa',
  divider: '#e0e6ef',
  outline: '#7d8ba1',
  text: '#16243b',
  muted: '#56657c',
  success: '#0b7a42',
  successSoft: '#e3f6eb',
  accent: '#f2c230',
}
