import { createContext, useCallback, useState, type PropsWithChildren, type ReactNode } from 'react'
import { View } from 'react-native'
import { Portal } from 'react-native-paper'

/** Registers an open modal and returns the function that unregisters it. */
export const RegisterModalContext = createContext<(() => () => void) | null>(null)

/** Renders dialogs and sheets above its children, which it hides from screen readers meanwhile. */
export function ModalHost({ children }: PropsWithChildren): ReactNode {
  const [modalCount, setModalCount] = useState(0)
  const registerModal = useCallback(() => {
    setModalCount((count) => count + 1)
    return () => setModalCount((count) => count - 1)
  }, [])

  return (
    <RegisterModalContext value={registerModal}>
      <Portal.Host>
        <View aria-hidden={modalCount > 0} collapsable={false} className="flex-1">
          {children}
        </View>
      </Portal.Host>
    </RegisterModalContext>
  )
}
