import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'

import { Button } from '@/components/Button'
import { CameraPanel } from '@/components/camera/CameraPanel'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { Screen } from '@/components/Screen'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useLayoutSize } from '@/hooks/useLayoutSize'
import type { ScanPage, ScanSession } from '@/services/scan/scanSession'

import { PageImage } from './PageImage'
import { ThumbnailStrip } from './ThumbnailStrip'
import { ToolButton } from './ToolButton'

type Props = {
  session: ScanSession
  page: ScanPage
  pageNumber: number
  onSelectPage: (pageId: string) => void
  onRetake: () => void
  onCrop: () => void
  onClose: () => void
}

/** One scanned page with the tools to retake, rotate, crop, reorder or remove it. */
export function PageReview({
  session,
  page,
  pageNumber,
  onSelectPage,
  onRetake,
  onCrop,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation()
  const { pages } = useStore(session.store)
  const { size, onLayout } = useLayoutSize()
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false)
  const title = t('scan.pagePosition', { pageNumber, pageCount: pages.length })
  useAnnouncement(title)

  return (
    <Screen title={title} onBack={onClose} isScrollable={false}>
      <View className="flex-1 bg-viewer p-4">
        <View className="flex-1" onLayout={onLayout}>
          <View className="absolute h-full w-full items-center justify-center">
            <PageImage
              image={page.photo}
              rotationDegrees={page.rotationDegrees}
              cropInsets={page.cropInsets}
              bounds={size}
            />
          </View>
        </View>
      </View>
      <CameraPanel>
        {pages.length > 1 && (
          <>
            <ThumbnailStrip pages={pages} selectedIndex={pageNumber - 1} onSelect={onSelectPage} />
            <View className="flex-row gap-2">
              <ToolButton
                icon="arrow-left"
                iconPosition="before"
                label={t('scan.moveEarlier')}
                isDisabled={pageNumber === 1}
                onPress={() => session.movePage(page.id, -1)}
              />
              <ToolButton
                icon="arrow-right"
                iconPosition="after"
                label={t('scan.moveLater')}
                isDisabled={pageNumber === pages.length}
                onPress={() => session.movePage(page.id, 1)}
              />
            </View>
          </>
        )}
        <View className="flex-row flex-wrap gap-2 pb-1">
          <ToolButton icon="camera-retake-outline" label={t('scan.retake')} onPress={onRetake} />
          <ToolButton
            icon="rotate-right"
            label={t('scan.rotate')}
            onPress={() => session.rotatePage(page.id)}
          />
          <ToolButton icon="crop" label={t('scan.crop')} onPress={onCrop} />
          <ToolButton
            icon="trash-can-outline"
            label={t('common.remove')}
            onPress={() => setIsConfirmingRemoval(true)}
          />
        </View>
        <Button variant="onDark" label={t('scan.keepPage')} onPress={onClose} />
      </CameraPanel>
      <ConfirmDialog
        isVisible={isConfirmingRemoval}
        icon="trash-can-outline"
        tone="danger"
        title={t('scan.removeTitle', { pageNumber })}
        text={t('scan.removeText')}
        confirmLabel={t('common.remove')}
        onConfirm={() => session.removePage(page.id)}
        onDismiss={() => setIsConfirmingRemoval(false)}
      />
    </Screen>
  )
}
