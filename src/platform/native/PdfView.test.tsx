import { render, screen } from '@testing-library/react-native'
import { Image } from 'react-native'

import { PdfView } from './PdfView'

// The library's JavaScript runs here; only its native view and file access are mocks.
jest.mock('react-native-blob-util', () => ({ fs: { dirs: {}, unlink: async () => {} } }))

beforeEach(() => {
  jest.spyOn(Image, 'resolveAssetSource').mockImplementation((source) => source)
})

function renderPdfView(overrides = {}) {
  const props = {
    uri: 'file:///cache/a.pdf',
    onPageChange: jest.fn(),
    onFailure: jest.fn(),
    onLinkPress: jest.fn(),
    ...overrides,
  }
  render(<PdfView {...props} />)
  return props
}

function getNativeView() {
  return screen.UNSAFE_getByType('RNPDFPdfView')
}

function emitNativeMessage(message) {
  getNativeView().props.onChange({ nativeEvent: { message } })
}

test('reports the page after loading and after scrolling', () => {
  const { onPageChange } = renderPdfView()

  emitNativeMessage('loadComplete|4|595|842')
  emitNativeMessage('pageChanged|2|4')

  expect(onPageChange.mock.calls).toEqual([
    [1, 4],
    [2, 4],
  ])
})

test.each([
  ['Password required or incorrect password.', 'passwordRequired'],
  ['Load pdf failed. path=/cache/Password required.pdf', 'unreadable'],
])('reports the error %p as %s', (message, expected) => {
  const { onFailure } = renderPdfView()

  emitNativeMessage(`error|${message}`)

  expect(onFailure).toHaveBeenCalledWith(expected)
})

test('passes iOS a path that survives its second percent-decoding', () => {
  renderPdfView({ uri: 'file:///cache/19%25%20MwSt.pdf' })

  expect(decodeURIComponent(getNativeView().props.path)).toBe('/cache/19% MwSt.pdf')
})

test('loads the document in a new native view when the password changes', () => {
  const props = renderPdfView()
  const firstView = getNativeView()

  screen.rerender(<PdfView {...props} password="secret" />)

  expect(getNativeView() === firstView).toBe(false)
  expect(getNativeView().props.password).toBe('secret')
})

test("overrides the library's trust in all certificates", () => {
  renderPdfView()

  expect(getNativeView().props.trustAllCerts).toBe(false)
})
