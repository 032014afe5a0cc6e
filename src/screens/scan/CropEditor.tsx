import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/Button'
import { CameraPanel } from '@/components/camera/CameraPanel'
import type { IconAction } from '@/components/IconButton'
import { Screen } from '@/components/Screen'
import { useLayoutSize } from '@/hooks/useLayoutSize'
import { ZERO_INSETS, type CropInsets } from '@/services/scan/geometry'
import type { ScanPage } from '@/services/scan/scanSession'

import { CropArea } from './CropArea'
import { PanelCaption } from './PanelCaption'

type Props = { page: ScanPage; onApply: (insets: CropInsets) => void; onClose: () => void }

/** Chooses the part of a photo that becomes the page. */
export function CropEditor({ page, onApply, onClose }: Props): ReactNode {
  const { t } = useTranslation()
  const [insets, setInsets] = useState(page.cropInsets)
  const { size, onLayout } = useLayoutSize()
  const resetAction: IconAction = {
    icon: 'arrow-expand-all',
    label: t('scan.resetCrop'),
    onPress: () => setInsets(ZERO_INSETS),
  }

  function applyCrop(): void {
    onApply(insets)
    onClose()
  }

  return (
    <Screen
      title={t('scan.cropTitle')}
      onClose={onClose}
      actions={[resetAction]}
      isScrollable={false}
    >
      <View className="flex-1 bg-viewer p-3">
        <View className="flex-1 items-center justify-center" onLayout={onLayout}>
          <CropArea page={page} bounds={size} insets={insets} onChange={setInsets} />
        </View>
      </View>
      <CameraPanel>
        <View className="pb-1">
          <PanelCaption text={t('scan.cropHint')} />
        </View>
        <Button variant="onDark" label={t('scan.applyCrop')} onPress={applyCrop} />
      </CameraPanel>
    </Screen>
  )
}
