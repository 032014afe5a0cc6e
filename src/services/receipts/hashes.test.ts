import { computePayloadHash } from './hashes'

test('hashes the message id, the attachment hashes in ascending order, and the time', () => {
  const payloadHash = computePayloadHash(
    '3f2b8c1e-7a44-4d0b-9c55-0e6f1a2b3c4d',
    ['b'.repeat(64), 'a'.repeat(64)],
    '2027-01-08T07:12:00.000Z',
  )

  expect(payloadHash).toBe('701146c2d0e426478936ae70e68000586bc5dcf56c85934f1d4dc91b55899a9c')
})
