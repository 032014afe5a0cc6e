import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas'

const WIDTH_PX = 1600
const HEIGHT_PX = 1067
const HORIZON_Y = 560
const LANE_COUNT = 6
const TREE_COUNT = 46

type Ellipse = [x: number, y: number, radiusX: number, radiusY: number]

function fillEllipse(context: SKRSContext2D, color: string, ellipse: Ellipse): void {
  context.fillStyle = color
  context.beginPath()
  context.ellipse(...ellipse, 0, 0, 2 * Math.PI)
  context.fill()
}

function drawSky(context: SKRSContext2D): void {
  const gradient = context.createLinearGradient(0, 0, 0, HORIZON_Y)
  gradient.addColorStop(0, '#4a8fd6')
  gradient.addColorStop(0.7, '#bfdcf2')
  gradient.addColorStop(1, '#fbe9c6')
  context.fillStyle = gradient
  context.fillRect(0, 0, WIDTH_PX, HORIZON_Y)

  context.filter = 'blur(16px)'
  fillEllipse(context, '#fffbe8', [1230, 250, 70, 70])
  fillEllipse(context, '#ffffffcc', [360, 170, 220, 34])
  fillEllipse(context, '#ffffffcc', [450, 140, 120, 36])
  fillEllipse(context, '#ffffff99', [900, 290, 250, 22])
  context.filter = 'none'
}

function drawTrees(context: SKRSContext2D): void {
  for (let index = 0; index < TREE_COUNT; index++) {
    const radius = 44 + ((index * 37) % 34)
    const color = `hsl(${105 + ((index * 13) % 35)}, 36%, ${22 + ((index * 7) % 14)}%)`
    fillEllipse(context, color, [(index * 353) % WIDTH_PX, HORIZON_Y - 24, radius, radius * 1.15])
  }
}

function drawFloodlight(context: SKRSContext2D, x: number): void {
  context.fillStyle = '#55606e'
  context.fillRect(x - 4, 270, 8, 330)
  context.fillRect(x - 42, 250, 84, 28)
  for (const offset of [-26, 0, 26]) fillEllipse(context, '#fff8dc', [x + offset, 264, 9, 9])
}

function drawTrack(context: SKRSContext2D): void {
  context.fillStyle = '#4c8a3f'
  context.fillRect(0, HORIZON_Y, WIDTH_PX, HEIGHT_PX)
  for (let laneIndex = LANE_COUNT; laneIndex >= 0; laneIndex--) {
    const y = 725 + laneIndex * 13
    const radiusX = 610 + laneIndex * 52
    const radiusY = 98 + laneIndex * 20
    const color = laneIndex === 0 ? '#62a84c' : '#b9533a'
    fillEllipse(context, '#f6efe6', [WIDTH_PX / 2, y + 1, radiusX + 5, radiusY + 2])
    fillEllipse(context, color, [WIDTH_PX / 2, y, radiusX, radiusY])
  }
}

/** Returns a JPEG of a running track. */
export function renderTrackPhoto(): Buffer {
  const canvas = createCanvas(WIDTH_PX, HEIGHT_PX)
  const context = canvas.getContext('2d')
  drawSky(context)
  drawTrees(context)
  drawTrack(context)
  for (const x of [190, 1410]) drawFloodlight(context, x)
  return canvas.toBuffer('image/jpeg')
}
