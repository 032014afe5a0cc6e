import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useEffect, useState } from 'react'

/**
 * Returns a function that closes the screen once it has the focus. After a request, `goBack` could
 * close another screen: the member may have left, or opened a notification, in the meantime.
 */
export function useCloseScreen(): () => void {
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const [isCloseRequested, setIsCloseRequested] = useState(false)

  useEffect(() => {
    if (isCloseRequested && isFocused) navigation.goBack()
  }, [isCloseRequested, isFocused, navigation])

  return () => setIsCloseRequested(true)
}
