import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View, type AccessibilityActionEvent } from 'react-native'

import { setInset, type Edge } from '@/services/scan/geometry'

import { CropHandle, type CropControlProps } from './CropHandle'

const STEP_FRACTION = 0.02
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

/** The handle of one crop edge, which a screen reader adjusts in steps. */
export function EdgeSlider({
  edge,
  ...controlProps
}: CropControlProps & { edge: Edge }): ReactNode {
  const { t } = useTranslation()
  const { insets, onChange } = controlProps
  const percent = Math.round(insets[edge] * 100)
  const isVertical = edge === 'left' || edge === 'right'

  function adjustInset({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? STEP_FRACTION : -STEP_FRACTION
    onChange(setInset(insets, edge, insets[edge] + step))
  }

  return (
    <CropHandle
      {...controlProps}
      edges={[edge]}
      accessible
      accessibilityRole="adjustable"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      aria-label={t(`scan.edges.${edge}`)}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      aria-valuetext={t('scan.edgeInset', { percent })}
      onAccessibilityAction={adjustInset}
    >
      <View
        className={`rounded-full border-2 border-brand bg-white ${isVertical ? 'h-8 w-3' : 'h-3 w-8'}`}
      />
    </CropHandle>
  )
}
