import type { ReactNode } from 'react'

import { Text } from '@/components/Text'
import { MAX_CONSTRAINED_FONT_SCALE } from '@/config/typography'

/** A hint in the dark panel. Its growth is limited, so that the page above stays visible. */
export function PanelCaption({ text }: { text: string }): ReactNode {
  return (
    <Text
      variant="caption"
      tone="onHeaderMuted"
      className="text-center"
      maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
    >
      {text}
    </Text>
  )
}
