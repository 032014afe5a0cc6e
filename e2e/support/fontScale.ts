import type { Page } from '@playwright/test'

/** Enlarges the rendered text as a phone's font size setting does, which the web build lacks. */
export function applyFontScale(page: Page, fontScale: number): Promise<void> {
  return page.evaluate((requestedScale) => {
    // react-native-web drops both props, so only React's own tree still has them.
    function getMaxScale(element: Element): number {
      const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))
      for (let fiber = fiberEntry?.[1]; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {}
        if (allowFontScaling === false) return 1
        if (maxFontSizeMultiplier) return maxFontSizeMultiplier
      }
      return Infinity
    }

    // Nested text inherits its size, so all sizes are read before the first one changes.
    const textElements = document.querySelectorAll<HTMLElement>(
      '[dir=auto], [dir=auto] *, input, textarea',
    )
    const originalStyles = Array.from(textElements, (element) => {
      const { fontSize, lineHeight } = getComputedStyle(element)
      return { element, fontSize, lineHeight }
    })
    for (const { element, fontSize, lineHeight } of originalStyles) {
      const scale = Math.min(requestedScale, getMaxScale(element))
      element.style.fontSize = `calc(${fontSize} * ${scale})`
      if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${scale})`
    }
  }, fontScale)
}
