import { useEffect } from 'react'
import Toast from 'react-native-toast-message'

import { useLockStore } from '@/store/lockStore'
import { useToastStore } from '@/store/toastStore'

/** Presents the toasts that services raise. One raised behind the app lock waits for the unlock. */
export function useToasts(): void {
  const toast = useToastStore((state) => state.toast)
  const isLocked = useLockStore((state) => state.isLocked)

  useEffect(() => {
    if (!toast || isLocked) return
    const { type, text, action } = toast
    Toast.show({
      type,
      text1: text,
      props: { actionLabel: action?.label, onAction: action?.onPress },
    })
    useToastStore.setState({ toast: null })
  }, [toast, isLocked])
}
