import { type ReactElement, type RefObject, useEffect } from 'react'

import { prepareCanvas } from '../canvas'
import { drawScene, type Scene } from './drawScene'

type Props = Scene & { canvasRef: RefObject<HTMLCanvasElement | null> }

/** The camera's live picture, which fills its parent. */
export function Viewfinder({ canvasRef, pageIndex, qrText, isTorchOn }: Props): ReactElement {
  useEffect(() => {
    const canvas = canvasRef.current
    if (!canvas) return
    const observer = new ResizeObserver(() => {
      const width = canvas.clientWidth * window.devicePixelRatio
      const height = canvas.clientHeight * window.devicePixelRatio
      drawScene(prepareCanvas({ width, height }, canvas), { pageIndex, qrText, isTorchOn })
    })
    observer.observe(canvas)
    return () => observer.disconnect()
  }, [canvasRef, pageIndex, qrText, isTorchOn])

  return (
    <div style={{ position: 'relative', flex: 1, alignSelf: 'stretch' }}>
      <canvas ref={canvasRef} style={{ position: 'absolute', width: '100%', height: '100%' }} />
    </div>
  )
}
