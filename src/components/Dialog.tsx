import type { PropsWithChildren, ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { GUTTER_PT } from '@/config/layout'

import { Button, type ButtonProps } from './Button'
import { IconHeading, type IconHeadingProps } from './IconHeading'
import { ModalLayer } from './ModalLayer'

export type DialogProps = PropsWithChildren<IconHeadingProps> & {
  isVisible: boolean
  /** Called for a tap on the scrim and for Android's back action. */
  onDismiss: () => void
  actions?: ButtonProps[]
}

/** A centred modal card with an icon, a title, optional content and stacked buttons. */
export function Dialog({
  isVisible,
  onDismiss,
  actions = [],
  children,
  ...headingProps
}: DialogProps): ReactNode {
  const insets = useSafeAreaInsets()
  if (!isVisible) return null

  return (
    <ModalLayer className="items-center justify-center px-[22px]" onDismiss={onDismiss}>
      <View
        role="dialog"
        aria-modal
        aria-label={headingProps.title}
        className="w-full max-w-[400px] shrink overflow-hidden rounded-panel bg-surface"
        style={{ marginBottom: insets.bottom + GUTTER_PT }}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-3 p-[22px]"
        >
          <View className={children ? '' : 'pb-2'}>
            <IconHeading isCompact {...headingProps} />
          </View>
          {children}
          {actions.map((action) => (
            <Button key={action.label} {...action} />
          ))}
        </ScrollView>
      </View>
    </ModalLayer>
  )
}
