import { type RefObject, useEffect, useState } from 'react'

/** Returns a page's width while it is within half a viewport of being visible, otherwise 0. */
export function useVisibleWidth(pageRef: RefObject<HTMLElement | null>): number {
  const [width, setWidth] = useState(0)
  const [isNearViewport, setIsNearViewport] = useState(false)

  useEffect(() => {
    const page = pageRef.current
    if (!page) return
    const observers = [
      new ResizeObserver(() => setWidth(page.clientWidth)),
      new IntersectionObserver(
        (entries) => entries.forEach((entry) => setIsNearViewport(entry.isIntersecting)),
        { root: page.closest('.pdf-scroller'), rootMargin: '50%' },
      ),
    ]
    observers.forEach((observer) => observer.observe(page))
    return () => observers.forEach((observer) => observer.disconnect())
  }, [pageRef])

  return isNearViewport ? width : 0
}
