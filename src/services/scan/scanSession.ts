import { createStore, type StoreApi } from 'zustand'

import { THUMBNAIL_ENCODING } from '@/config/scanPolicy'
import { getPlatform } from '@/platform'
import type { ImageFile } from '@/platform/imageEditor'

import { reportError } from '../diagnostics/reportError'
import { rotateInsets, type CropInsets, type Rotation } from './geometry'

export type Capture = { photo: ImageFile; cropInsets: CropInsets }

/** `photo` and `thumbnail` stay unedited; rotation and crop apply when the page is shown or encoded. */
export type ScanPage = Capture & { id: string; thumbnail: ImageFile; rotationDegrees: Rotation }

export type ScanSession = {
  store: StoreApi<{ pages: ScanPage[] }>
  /** Returns the function that closes the session and removes its unencrypted images. */
  open: () => () => void
  addPage: (capture: Capture) => Promise<void>
  replacePage: (pageId: string, capture: Capture) => Promise<void>
  rotatePage: (pageId: string) => void
  cropPage: (pageId: string, cropInsets: CropInsets) => void
  movePage: (pageId: string, offset: -1 | 1) => void
  removePage: (pageId: string) => void
}

const NEXT_ROTATIONS = { 0: 90, 90: 180, 180: 270, 270: 0 } as const

export function removeImages(images: ImageFile[]): void {
  for (const { uri } of images) getPlatform().temporaryFiles.removeFile(uri).catch(reportError)
}

function listImages(pages: ScanPage[]): ImageFile[] {
  return pages.flatMap(({ photo, thumbnail }) => [photo, thumbnail])
}

async function createPage(id: string, capture: Capture): Promise<ScanPage> {
  const { imageEditor } = getPlatform()
  try {
    const thumbnail = await imageEditor.renderJpeg(capture.photo.uri, THUMBNAIL_ENCODING)
    return { ...capture, id, thumbnail, rotationDegrees: 0 }
  } catch (error) {
    removeImages([capture.photo])
    throw error
  }
}

/** Holds the pages of one scan and owns their temporary files. */
export function createScanSession(): ScanSession {
  const store = createStore<{ pages: ScanPage[] }>(() => ({ pages: [] }))
  let isOpen = false

  function getPages(): ScanPage[] {
    return store.getState().pages
  }

  /** Also removes the images that no page uses any more. */
  function setPages(pages: ScanPage[]): void {
    const usedImages = listImages(pages)
    const unusedImages = listImages(getPages()).filter((image) => !usedImages.includes(image))
    store.setState({ pages })
    removeImages(unusedImages)
  }

  function updatePage(pageId: string, getUpdatedPage: (page: ScanPage) => ScanPage): void {
    setPages(getPages().map((page) => (page.id === pageId ? getUpdatedPage(page) : page)))
  }

  return {
    store,
    open() {
      isOpen = true
      return () => {
        isOpen = false
        setPages([])
      }
    },
    async addPage(capture) {
      const page = await createPage(getPlatform().crypto.createUuid(), capture)
      if (isOpen) setPages([...getPages(), page])
      else removeImages(listImages([page]))
    },
    async replacePage(pageId, capture) {
      const page = await createPage(pageId, capture)
      if (getPages().some(({ id }) => id === pageId)) updatePage(pageId, () => page)
      else removeImages(listImages([page]))
    },
    rotatePage: (pageId) =>
      updatePage(pageId, (page) => ({
        ...page,
        rotationDegrees: NEXT_ROTATIONS[page.rotationDegrees],
        cropInsets: rotateInsets(page.cropInsets),
      })),
    cropPage: (pageId, cropInsets) => updatePage(pageId, (page) => ({ ...page, cropInsets })),
    movePage(pageId, offset) {
      const pages = [...getPages()]
      const index = pages.findIndex(({ id }) => id === pageId)
      const movedPages = pages.splice(index, 1)
      pages.splice(Math.max(index + offset, 0), 0, ...movedPages)
      setPages(pages)
    },
    removePage: (pageId) => setPages(getPages().filter(({ id }) => id !== pageId)),
  }
}
