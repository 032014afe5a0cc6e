import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/Button'
import { CameraScreen } from '@/components/camera/CameraScreen'
import { Text } from '@/components/Text'
import { MAX_SCAN_PAGE_COUNT, REMAINING_PAGE_WARNING_COUNT } from '@/config/scanPolicy'
import { MAX_CONSTRAINED_FONT_SCALE } from '@/config/typography'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import type { Capture, ScanPage } from '@/services/scan/scanSession'

import { PanelCaption } from './PanelCaption'
import { ShutterButton } from './ShutterButton'
import { ThumbnailStrip } from './ThumbnailStrip'
import { useShutter } from './useShutter'

/** With more pages, the thumbnails need the hint's room. */
const MAX_PAGE_COUNT_WITH_EDIT_HINT = 3

type Props = {
  pages: ScanPage[]
  onCapture: (capture: Capture) => Promise<void>
  onSelectPage: (pageId: string) => void
  onDone: () => unknown
  onChooseFile: () => unknown
}

/** The camera that adds pages to the scan, above their thumbnails. */
export function PageCapture({
  pages,
  onCapture,
  onSelectPage,
  onDone,
  onChooseFile,
}: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { cameraProps, buttonProps } = useShutter(onCapture)
  // The progress dialog replaces the button's own spinner, for which there is no room.
  const { runAction: finishScan } = useAsyncAction(onDone)
  const hasPages = pages.length > 0
  const remainingCount = MAX_SCAN_PAGE_COUNT - pages.length
  const isFull = remainingCount <= 0
  const countText = t('scan.pageCount', { count: pages.length })
  useAnnouncement(hasPages ? countText : null)

  function getHint(): string {
    if (isFull) return t('scan.limitHint')
    if (remainingCount > REMAINING_PAGE_WARNING_COUNT) return t('scan.frameHint')
    return t('scan.remainingHint', { count: remainingCount })
  }

  return (
    <CameraScreen
      {...cameraProps}
      title={t('scan.title')}
      onClose={() => navigation.goBack()}
      hint={getHint()}
      isHintWarning={isFull}
      fallbackAction={
        hasPages
          ? { label: t('scan.attachScannedPages'), onPress: onDone }
          : { label: t('scan.chooseFileInstead'), onPress: onChooseFile }
      }
    >
      {hasPages ? (
        <View className="flex-row items-center gap-2">
          <ThumbnailStrip pages={pages} isDisabled={buttonProps.isBusy} onSelect={onSelectPage} />
          {pages.length <= MAX_PAGE_COUNT_WITH_EDIT_HINT && (
            <View className="flex-1 items-start">
              <PanelCaption text={t('scan.editHint')} />
            </View>
          )}
        </View>
      ) : (
        <View className="h-[72px] justify-center">
          <PanelCaption text={t('scan.introduction', { maxPageCount: MAX_SCAN_PAGE_COUNT })} />
        </View>
      )}
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          {hasPages && (
            <Text weight="semibold" tone="white" maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}>
              {countText}
            </Text>
          )}
        </View>
        <ShutterButton {...buttonProps} isDisabled={buttonProps.isDisabled || isFull} />
        <View className="flex-1 items-end">
          {hasPages && (
            <Button
              variant="onDark"
              label={t('common.done')}
              isDisabled={buttonProps.isBusy}
              maxFontScale={MAX_CONSTRAINED_FONT_SCALE}
              onPress={finishScan}
            />
          )}
        </View>
      </View>
    </CameraScreen>
  )
}
