import { useEffect, useRef, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, ScrollView, View } from 'react-native'

import { Text } from '@/components/Text'
import { useLayoutSize } from '@/hooks/useLayoutSize'
import type { ScanPage } from '@/services/scan/scanSession'

import { PageImage } from './PageImage'

const IMAGE_BOUNDS = { width: 46, height: 62 }
const ITEM_SIZE = { width: 54, height: 72 }

type Props = {
  pages: ScanPage[]
  selectedIndex?: number
  isDisabled?: boolean
  onSelect: (pageId: string) => void
}

/** The numbered pages in a row that keeps the selected page, or else the last, in view. */
export function ThumbnailStrip({ pages, selectedIndex, isDisabled, onSelect }: Props): ReactNode {
  const { t } = useTranslation()
  const scrollRef = useRef<ScrollView>(null)
  const { size, onLayout } = useLayoutSize()
  const centerOffset = ((selectedIndex ?? pages.length) + 0.5) * ITEM_SIZE.width - size.width / 2
  const maxOffset = pages.length * ITEM_SIZE.width - size.width
  const offset = Math.max(0, Math.min(centerOffset, maxOffset))
  useEffect(() => {
    scrollRef.current?.scrollTo({ x: offset, animated: false })
  }, [offset])

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0 }}
      onLayout={onLayout}
    >
      {pages.map(({ id, thumbnail, rotationDegrees, cropInsets }, index) => (
        <Pressable
          key={id}
          role="button"
          aria-label={t('scan.editPage', { pageNumber: index + 1 })}
          disabled={isDisabled}
          className={`items-center justify-center rounded-lg border-2 active:opacity-60 ${index === selectedIndex ? 'border-white' : 'border-transparent'}`}
          style={ITEM_SIZE}
          onPress={() => onSelect(id)}
        >
          <PageImage
            image={thumbnail}
            rotationDegrees={rotationDegrees}
            cropInsets={cropInsets}
            bounds={IMAGE_BOUNDS}
          />
          <View className="absolute bottom-1.5 right-1.5 h-[18px] min-w-[18px] items-center justify-center rounded-full bg-brand px-1">
            <Text variant="small" tone="white" allowFontScaling={false}>
              {index + 1}
            </Text>
          </View>
        </Pressable>
      ))}
    </ScrollView>
  )
}
