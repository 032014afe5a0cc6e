import { useNavigation, useScrollToTop } from '@react-navigation/native'
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list'
import { useCallback, useRef, type ReactElement, type ReactNode } from 'react'
import { RefreshControl, View } from 'react-native'

import { GUTTER_PT } from '@/config/layout'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useColors } from '@/hooks/useColors'
import { useToday } from '@/hooks/useToday'
import type { Message } from '@/sdk/generated/client'
import { getSectionTitle } from '@/services/messages/sections'
import { requestSync } from '@/services/sync/syncScheduler'

import type { Action } from '../ButtonBase'
import { FLOATING_BUTTON_PADDING_PT } from '../FloatingButton'
import { SectionHeader } from '../SectionHeader'
import type { MessageListVariant } from './messageChips'
import { MessageRow } from './MessageRow'

const LIST_STYLE = { padding: GUTTER_PT, paddingBottom: FLOATING_BUTTON_PADDING_PT }
const EMPTY_LIST_STYLE = { padding: GUTTER_PT, flexGrow: 1 }
// By default FlashList keeps the first visible row in place, which hides a new message above it.
const SCROLL_ANCHORING = { disabled: true }

type Props = {
  /** Newest first. */
  messages: Message[]
  variant: MessageListVariant
  header?: ReactElement
  emptyState?: ReactElement
  /** Appears beside the first section title. */
  sectionAction?: Action
  /** While set, a tap calls `onToggleMessage` instead of opening the message. */
  selectedIds?: ReadonlySet<string> | null
  /** Also called for a long press. Keep its identity stable, or every row renders again. */
  onToggleMessage?: (messageId: string) => void
}

/** A virtualized list of messages with date sections and pull to refresh. */
export function MessageList({
  messages,
  variant,
  header,
  emptyState,
  sectionAction,
  selectedIds,
  onToggleMessage,
}: Props): ReactNode {
  const navigation = useNavigation()
  const colors = useColors()
  const today = useToday()
  const refresh = useAsyncAction(() => requestSync())
  const listRef = useRef<FlashListRef<Message>>(null)
  useScrollToTop(listRef)
  const openMessage = useCallback(
    (messageId: string) => navigation.navigate('Message', { messageId }),
    [navigation],
  )

  function renderItem({ item, index }: ListRenderItemInfo<Message>): ReactElement {
    const title = getSectionTitle(messages, index, today)
    return (
      <View className="gap-2.5 pb-2.5">
        {title ? (
          <SectionHeader title={title} action={index === 0 ? sectionAction : undefined} />
        ) : null}
        <MessageRow
          message={item}
          variant={variant}
          today={today}
          isSelected={selectedIds?.has(item.id)}
          onPress={selectedIds && onToggleMessage ? onToggleMessage : openMessage}
          onLongPress={onToggleMessage}
        />
      </View>
    )
  }

  return (
    <FlashList
      ref={listRef}
      testID="message-list"
      data={messages}
      keyExtractor={(message) => message.id}
      renderItem={renderItem}
      ListHeaderComponent={header && <View className="gap-2.5 pb-2.5">{header}</View>}
      ListEmptyComponent={emptyState}
      contentContainerStyle={messages.length === 0 && emptyState ? EMPTY_LIST_STYLE : LIST_STYLE}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={
        <RefreshControl
          refreshing={refresh.isPending}
          onRefresh={refresh.runAction}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
    />
  )
}
