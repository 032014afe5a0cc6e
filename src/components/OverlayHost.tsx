import { useEffect, type PropsWithChildren, type ReactNode } from 'react'
import { BackHandler, Keyboard, View } from 'react-native'

import { IsCoveredContext } from '@/hooks/useAnnouncement'
import { useBackButton } from '@/hooks/useBackButton'

import { ModalHost } from './ModalHost'
import { ToastHost } from './ToastHost'

type Props = PropsWithChildren<{
  /** A screen, such as the app lock, that hides the children with their dialogs and toasts. */
  cover?: ReactNode
}>

/** Stacks the app's layers: screens, modals, toasts and the cover. Covered layers stay mounted. */
export function OverlayHost({ cover, children }: Props): ReactNode {
  const isCovered = Boolean(cover)

  useBackButton(() => BackHandler.exitApp(), isCovered)
  useEffect(() => {
    if (isCovered) Keyboard.dismiss()
  }, [isCovered])

  return (
    <View className="flex-1 overflow-hidden">
      <View
        aria-hidden={isCovered}
        collapsable={false}
        className={`flex-1 ${isCovered ? 'invisible' : ''}`}
      >
        <IsCoveredContext value={isCovered}>
          <ModalHost>{children}</ModalHost>
          <ToastHost />
        </IsCoveredContext>
      </View>
      {isCovered && (
        <View className="absolute h-full w-full bg-background">
          <ModalHost>{cover}</ModalHost>
        </View>
      )}
    </View>
  )
}
