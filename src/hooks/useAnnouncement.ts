import { createContext, useContext, useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** True for content that the app lock hides. */
export const IsCoveredContext = createContext(false)

/** Has the screen reader speak `message` whenever it changes, unless the app lock hides it. */
export function useAnnouncement(message: string | null | undefined): void {
  const isCovered = useContext(IsCoveredContext)

  useEffect(() => {
    if (message && !isCovered) AccessibilityInfo.announceForAccessibility(message)
  }, [message, isCovered])
}
