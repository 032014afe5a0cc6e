import type { Platform } from '@/platform'

import packageJson from '../../package.json'
import { createFakeFileStores } from '../fakes/fileStores'
import { createFakeFileTransfer } from '../fakes/fileTransfer'
import { createFakeNetwork } from '../fakes/network'
import { createFakeKeyValueStorage } from '../fakes/storage'
import { createFakeTemporaryFiles } from '../fakes/temporaryFiles'
import { API_URL } from './apiUrl'
import { createCameraView } from './camera/createCameraView'
import { browserDisk, loadBrowserDisk } from './disk'
import { createBrowserImageEditor } from './imageEditor'
import { createPdfView } from './pdf/createPdfView'
import { createBrowserPdfBuilder } from './pdf/pdfBuilder'
import { createPdfLoader } from './pdf/pdfLoader'
import { createBrowserPickers } from './pickers'
import { previewControls, previewDevice } from './previewControls'
import { trackBrowserState, usePreviewStore } from './previewStore'
import { createBrowserSharing } from './sharing'
import { createBrowserTransport } from './transport'
import { waitForTimeout } from './waitForTimeout'

/** Resolves once the stored data is in memory, because key-value reads are synchronous. */
export async function createBrowserPlatform(): Promise<Platform> {
  await loadBrowserDisk()
  trackBrowserState()

  const fakeNetwork = createFakeNetwork(usePreviewStore, (url, init) => fetch(url, init))
  const temporaryFiles = createFakeTemporaryFiles({
    createUri: ({ bytes }) => URL.createObjectURL(new Blob([bytes])),
    revokeUri: (uri) => URL.revokeObjectURL(uri),
  })

  return {
    ...previewDevice.capabilities,
    apiUrl: API_URL,
    fetch: fakeNetwork.fetch,
    network: fakeNetwork.network,
    device: {
      os: 'ios',
      modelName: 'Browser preview',
      appVersion: packageJson.version,
      languageCodes: navigator.languages.map((languageTag) => languageTag.replace(/-.*/, '')),
    },
    keyValueStorage: createFakeKeyValueStorage(browserDisk),
    fileStores: createFakeFileStores(browserDisk, temporaryFiles, () => waitForTimeout(0)),
    temporaryFiles,
    fileTransfer: createFakeFileTransfer(createBrowserTransport(fakeNetwork), temporaryFiles),
    pickers: createBrowserPickers(temporaryFiles),
    camera: { ...previewDevice.cameraPermissions, View: createCameraView(temporaryFiles) },
    imageEditor: createBrowserImageEditor(temporaryFiles),
    PdfView: createPdfView(createPdfLoader(temporaryFiles)),
    pdfBuilder: await createBrowserPdfBuilder(temporaryFiles),
    sharing: createBrowserSharing(temporaryFiles),
    links: {
      onOpen: previewDevice.onLinkOpen,
      openUrl: (url) => {
        window.open(url, '_blank', 'noreferrer')
        return Promise.resolve()
      },
      openSystemSettings: () => {
        previewControls.setPanelOpen(true)
        return Promise.resolve()
      },
    },
    haptics: { signalSuccess: () => undefined, signalError: () => undefined },
  }
}
