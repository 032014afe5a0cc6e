import { createCanvas, Path2D } from '@napi-rs/canvas'

import { ICON_SIZE_RATIO, ICON_VIEW_BOX_SIZE, type Brand } from './correspondent.ts'

const LOGO_SIZE_PX = 256

/** Returns a square PNG: the white icon on the brand colour. */
export function renderLogo({ color, iconPath }: Brand): Buffer {
  const canvas = createCanvas(LOGO_SIZE_PX, LOGO_SIZE_PX)
  const context = canvas.getContext('2d')
  context.fillStyle = color
  context.fillRect(0, 0, LOGO_SIZE_PX, LOGO_SIZE_PX)

  const offset = (LOGO_SIZE_PX * (1 - ICON_SIZE_RATIO)) / 2
  const scale = (LOGO_SIZE_PX * ICON_SIZE_RATIO) / ICON_VIEW_BOX_SIZE
  context.setTransform(scale, 0, 0, scale, offset, offset)
  context.fillStyle = 'white'
  context.fill(new Path2D(iconPath))
  return canvas.toBuffer('image/png')
}
