import { dragEdges, getFrameInsets, rotateInsets, ZERO_INSETS } from './geometry'

const VIEWFINDER_SIZE = { width: 300, height: 400 }
const FRAME_SIZE = { width: 200, height: 320 }

test('moves each inset to the next edge on a clockwise rotation', () => {
  const insets = rotateInsets({ left: 0.1, top: 0.2, right: 0.3, bottom: 0.4 })

  expect(insets).toEqual({ top: 0.1, right: 0.2, bottom: 0.3, left: 0.4 })
})

test('stops a dragged edge at the border of the photo', () => {
  expect(dragEdges(ZERO_INSETS, ['top', 'left'], { x: -0.5, y: -0.5 })).toEqual(ZERO_INSETS)
})

test('stops a dragged edge before it reaches the opposite edge', () => {
  expect(dragEdges(ZERO_INSETS, ['right'], { x: -2, y: 0 }).right).toBeCloseTo(0.85)
})

test('crops a photo to the frame guide plus five percent', () => {
  const insets = getFrameInsets(FRAME_SIZE, VIEWFINDER_SIZE, { width: 3000, height: 4000 })

  expect(insets).toMatchObject({ left: expect.closeTo(0.15), top: expect.closeTo(0.08) })
})

test('does not crop a landscape photo', () => {
  const insets = getFrameInsets(FRAME_SIZE, VIEWFINDER_SIZE, { width: 4000, height: 3000 })

  expect(insets).toEqual(ZERO_INSETS)
})
