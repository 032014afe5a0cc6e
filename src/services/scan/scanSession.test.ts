import { startScan } from '../../../dev/testing/scan'

test('moves a page before its predecessor', async () => {
  const { session, listPages } = await startScan(3)
  const [first, second, third] = listPages()

  session.movePage(third.id, -1)

  expect(listPages()).toEqual([first, third, second])
})

test('keeps the position of a retaken page', async () => {
  const { session, listPages, createCapture } = await startScan(2)
  const [first, second] = listPages()
  const capture = createCapture()

  await session.replacePage(first.id, capture)

  expect(listPages().map(({ photo }) => photo)).toEqual([capture.photo, second.photo])
})

test('deletes the images of a removed page', async () => {
  const { platform, session, listPages } = await startScan(1)

  session.removePage(listPages()[0].id)

  expect(platform.temporaryFiles.listUris()).toEqual([])
})

test('deletes every image on close, including one that is still being added', async () => {
  const { platform, session, closeSession, createCapture } = await startScan(1)
  const addition = session.addPage(createCapture())

  closeSession()
  await addition

  expect(platform.temporaryFiles.listUris()).toEqual([])
})
