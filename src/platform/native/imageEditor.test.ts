import { ImageManipulator } from 'expo-image-manipulator'

import { imageEditor } from './imageEditor'

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}))

const BASE_EDIT = { maxEdgePixels: 2000, jpegQuality: 0.7 }

/** Follows the Android transformers. Returns the native objects that are not yet released. */
function mockSourceImage(width, height, saveImage = async ({ format }) => `file:///out.${format}`) {
  const liveObjects = new Set()
  const trackObject = (object) => {
    liveObjects.add(object)
    return { ...object, release: () => liveObjects.delete(object) }
  }
  const context = trackObject({
    rotate(degrees) {
      if (degrees !== 180) [width, height] = [height, width]
    },
    crop(area) {
      if (area.originX + area.width > width || area.originY + area.height > height) {
        throw new Error('Crop exceeds the bitmap')
      }
      width = area.width
      height = area.height
    },
    resize(size) {
      const scale = size.width ? size.width / width : size.height / height
      width = Math.round(width * scale)
      height = Math.round(height * scale)
    },
    renderAsync: async () =>
      trackObject({
        width,
        height,
        saveAsync: async (options) => ({ uri: await saveImage(options), width, height }),
      }),
  })
  ImageManipulator.manipulate.mockReturnValue(context)
  return liveObjects
}

test.each([
  ['limits the width of a landscape image', [4000, 3000], {}, [2000, 1500]],
  ['limits the height of a portrait image', [3000, 4000], {}, [1500, 2000]],
  ['does not enlarge a small image', [800, 600], {}, [800, 600]],
  [
    'rotates, then crops, then resizes',
    [4000, 3000],
    { rotationDegrees: 90, crop: { x: 0, y: 0, width: 1000, height: 4000 } },
    [500, 2000],
  ],
  [
    'clamps a crop that exceeds the image',
    [800, 600],
    { crop: { x: 100.6, y: -1, width: 700, height: 601 } },
    [699, 600],
  ],
])('%s', async (_title, sourceSize, edit, [width, height]) => {
  mockSourceImage(...sourceSize)

  const image = await imageEditor.renderJpeg('file:///in.heic', { ...BASE_EDIT, ...edit })

  expect(image).toEqual({ uri: 'file:///out.jpeg', width, height })
})

test('releases every bitmap when saving fails', async () => {
  const liveObjects = mockSourceImage(800, 600, () => Promise.reject(new Error('No space left')))

  await expect(imageEditor.renderJpeg('file:///in.jpg', BASE_EDIT)).rejects.toThrow('No space left')

  expect(liveObjects.size).toBe(0)
})
