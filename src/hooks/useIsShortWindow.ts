import { useWindowDimensions } from 'react-native'

const MIN_REGULAR_HEIGHT_PT = 740

/** Whether the window needs the compact layouts, which keep all PIN keys visible. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT_PT
}
