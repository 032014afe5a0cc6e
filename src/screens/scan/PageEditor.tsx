import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useEffect, useState, type ReactNode } from 'react'

import { useBackButton } from '@/hooks/useBackButton'
import type { ScanPage, ScanSession } from '@/services/scan/scanSession'

import { CropEditor } from './CropEditor'
import { PageRetake } from './PageRetake'
import { PageReview } from './PageReview'

type Props = {
  session: ScanSession
  page: ScanPage
  pageNumber: number
  onSelectPage: (pageId: string) => void
  onClose: () => void
}

/** Switches between the review of a page and its two full-screen tools. */
export function PageEditor(props: Props): ReactNode {
  const { session, page, pageNumber, onClose } = props
  const navigation = useNavigation()
  const [tool, setTool] = useState<'retake' | 'crop' | null>(null)
  const closeTool = (): void => setTool(null)
  useBackButton(tool ? closeTool : onClose, useIsFocused())

  // The back swipe of iOS would leave the whole scan, and competes with dragging a crop handle.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false })
    return () => navigation.setOptions({ gestureEnabled: true })
  }, [navigation])

  if (tool === 'retake') {
    return (
      <PageRetake
        pageNumber={pageNumber}
        onCapture={(capture) => session.replacePage(page.id, capture).then(closeTool)}
        onClose={closeTool}
      />
    )
  }
  if (tool === 'crop') {
    return (
      <CropEditor
        page={page}
        onApply={(insets) => session.cropPage(page.id, insets)}
        onClose={closeTool}
      />
    )
  }
  return <PageReview {...props} onRetake={() => setTool('retake')} onCrop={() => setTool('crop')} />
}
