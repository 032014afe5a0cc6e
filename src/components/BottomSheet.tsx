import type { PropsWithChildren, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { GUTTER_PT } from '@/config/layout'

import { IconButton } from './IconButton'
import { ModalLayer } from './ModalLayer'
import { Text } from './Text'

type Props = PropsWithChildren<{
  isVisible: boolean
  title: string
  onDismiss: () => void
  /** Buttons that stay visible under the scrolling children. */
  footer?: ReactNode
}>

/** A modal panel at the bottom edge, for action menus and pickers. */
export function BottomSheet({ isVisible, title, onDismiss, footer, children }: Props): ReactNode {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  if (!isVisible) return null

  return (
    <ModalLayer className="items-center justify-end" onDismiss={onDismiss}>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        className="w-full max-w-[560px] shrink rounded-t-panel bg-surface"
        style={{ paddingBottom: Math.max(insets.bottom, GUTTER_PT) }}
      >
        <View className="flex-row items-center gap-2 border-b border-divider py-2 pl-5 pr-2">
          <Text role="heading" variant="large" weight="bold" numberOfLines={2} className="flex-1">
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onDismiss} />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="px-1.5 pt-1.5"
        >
          {children}
        </ScrollView>
        {footer ? <View className="gap-1.5 px-4 pt-3">{footer}</View> : null}
      </View>
    </ModalLayer>
  )
}
