import { ZERO_INSETS } from '@/services/scan/geometry'
import { createScanSession } from '@/services/scan/scanSession'

import { addGrayImage } from '../fakes/imageEditor'
import { startSignedIn } from './session'

/** Opens a scan session that holds `pageCount` pages. */
export async function startScan(pageCount: number) {
  const { platform } = await startSignedIn()
  const session = createScanSession()
  const closeSession = session.open()
  const createCapture = () => ({
    photo: addGrayImage(platform.temporaryFiles, { width: 300, height: 400 }),
    cropInsets: ZERO_INSETS,
  })
  for (let index = 0; index < pageCount; index++) await session.addPage(createCapture())

  const listPages = () => session.store.getState().pages
  return { platform, session, closeSession, createCapture, listPages }
}
