import { parseApiUrl } from './apiUrl'

test('removes a trailing slash', () => {
  expect(parseApiUrl('https://api.example.org/', { allowsHttp: false })).toBe(
    'https://api.example.org',
  )
})

test('accepts an HTTP address on the local network in a development build', () => {
  expect(parseApiUrl('http://192.168.1.20:4000', { allowsHttp: true })).toBe(
    'http://192.168.1.20:4000',
  )
})

test('refuses HTTP in a release build', () => {
  expect(() => parseApiUrl('http://api.example.org', { allowsHttp: false })).toThrow(
    'EXPO_PUBLIC_API_URL must be an https URL, got "http://api.example.org"',
  )
})

test.each([undefined, '', 'api.example.org', 'localhost:4000'])(
  'refuses %p and names the variable',
  (value) => {
    expect(() => parseApiUrl(value, { allowsHttp: true })).toThrow('EXPO_PUBLIC_API_URL')
  },
)
