const MAX_ZOOM = 4
const DOUBLE_CLICK_ZOOM = 2.5
const WHEEL_PIXELS_PER_DOUBLING = 150

type Point = { clientX: number; clientY: number }

function measurePinch({ touches }: TouchEvent): (Point & { distance: number }) | null {
  const [first, second] = Array.from(touches)
  if (!first || !second) return null
  return {
    clientX: (first.clientX + second.clientX) / 2,
    clientY: (first.clientY + second.clientY) / 2,
    distance: Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY),
  }
}

/** Sets the `--zoom` property on double click, Ctrl + wheel and pinch. Returns the cleanup. */
export function attachZoomGestures(scroller: HTMLDivElement): () => void {
  let zoom = 1
  let pinchDistance: number | undefined

  /** Keeps the content under `focus` in position. */
  function setZoom(requestedZoom: number, focus: Point): void {
    const bounds = scroller.getBoundingClientRect()
    const x = focus.clientX - bounds.left
    const y = focus.clientY - bounds.top
    const contentX = (scroller.scrollLeft + x) / zoom
    const contentY = (scroller.scrollTop + y) / zoom
    zoom = Math.min(MAX_ZOOM, Math.max(1, requestedZoom))
    scroller.style.setProperty('--zoom', String(zoom))
    scroller.scrollTo(contentX * zoom - x, contentY * zoom - y)
  }

  function handleDoubleClick(event: MouseEvent): void {
    setZoom(zoom > 1 ? 1 : DOUBLE_CLICK_ZOOM, event)
  }

  function handleWheel(event: WheelEvent): void {
    if (!event.ctrlKey) return
    event.preventDefault()
    setZoom(zoom * 2 ** (-event.deltaY / WHEEL_PIXELS_PER_DOUBLING), event)
  }

  function handleTouch(event: TouchEvent): void {
    const pinch = measurePinch(event)
    if (pinch && pinchDistance) setZoom((zoom * pinch.distance) / pinchDistance, pinch)
    pinchDistance = pinch?.distance
  }

  const controller = new AbortController()
  const { signal } = controller
  scroller.addEventListener('dblclick', handleDoubleClick, { signal })
  scroller.addEventListener('wheel', handleWheel, { signal, passive: false })
  for (const eventName of ['touchstart', 'touchmove', 'touchend'] as const) {
    scroller.addEventListener(eventName, handleTouch, { signal, passive: true })
  }
  return () => controller.abort()
}
