import { render, screen } from '@testing-library/react-native'
import { CameraView } from 'expo-camera'
import { createRef } from 'react'

import { camera } from './camera'

test('takes a photo through its ref', async () => {
  const photo = { uri: 'file:///Camera/1.jpg', width: 3000, height: 4000 }
  jest
    .spyOn(CameraView.prototype, 'takePictureAsync')
    .mockResolvedValue({ ...photo, format: 'jpg' })
  const ref = createRef()
  render(<camera.View ref={ref} isTorchOn={false} />)

  expect(await ref.current.takePhoto()).toEqual(photo)
})

test("reports a QR code's text", () => {
  const onQrCode = jest.fn()
  render(<camera.View isTorchOn={false} onQrCode={onQrCode} />)

  screen.UNSAFE_getByType(CameraView).props.onBarcodeScanned({ type: 'qr', data: 'K7M4P9XW2HQD' })

  expect(onQrCode).toHaveBeenCalledWith('K7M4P9XW2HQD')
})

test('leaves barcode detection off without onQrCode', () => {
  render(<camera.View isTorchOn={false} />)

  expect(screen.UNSAFE_getByType(CameraView).props.onBarcodeScanned).toBeUndefined()
})
