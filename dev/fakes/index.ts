import { createStore } from 'zustand/vanilla'

import type { Platform } from '@/platform'

import { createFakeCameraView } from './cameraView'
import { createFakeDevice, type DeviceControls } from './device'
import { INITIAL_DEVICE_STATE } from './deviceState'
import { createMemoryDisk, type FakeDisk } from './disk'
import { createFakeFileStores } from './fileStores'
import { createFakeFileTransfer, createFetchTransport } from './fileTransfer'
import { createFakeImageEditor } from './imageEditor'
import { createFakeNetwork } from './network'
import { createFakePdfBuilder } from './pdfBuilder'
import { createFakePdfView, type PdfViewControls } from './pdfView'
import { createFakePickers, type PickerControls } from './pickers'
import { createRecorders, type RecorderControls } from './recorders'
import { createFakeKeyValueStorage } from './storage'
import { createFakeTemporaryFiles, type FakeTemporaryFiles } from './temporaryFiles'

export type FakePlatform = Platform & {
  temporaryFiles: FakeTemporaryFiles
  /** Hand it to a second platform to simulate a restart. */
  disk: FakeDisk
  controls: DeviceControls & PickerControls & PdfViewControls & RecorderControls
}

export type FakePlatformOverrides = Partial<Omit<FakePlatform, 'temporaryFiles' | 'controls'>>

/**
 * Creates an in-memory platform that runs in Jest and in plain Node.js. An overriding `fetch` also
 * serves the file transfers, and is not called while the device is offline.
 */
export function createFakePlatform({
  disk = createMemoryDisk(),
  fetch: baseFetch = (url, init) => globalThis.fetch(url, init),
  ...overrides
}: FakePlatformOverrides = {}): FakePlatform {
  const store = createStore(() => INITIAL_DEVICE_STATE)
  const device = createFakeDevice(store, disk)
  const { network, fetch } = createFakeNetwork(store, baseFetch)
  const temporaryFiles = createFakeTemporaryFiles()
  const { pickers, pickerControls } = createFakePickers(temporaryFiles)
  const { PdfView, pdfViewControls } = createFakePdfView(temporaryFiles)
  const recorders = createRecorders(temporaryFiles)

  return {
    ...device.capabilities,
    apiUrl: 'https://api.siegelpost.test',
    fetch,
    network,
    device: { os: 'ios', modelName: 'Test phone', appVersion: '1.0.0', languageCodes: ['en'] },
    keyValueStorage: createFakeKeyValueStorage(disk, recorders.recordWrite),
    fileStores: createFakeFileStores(disk, temporaryFiles),
    temporaryFiles,
    fileTransfer: createFakeFileTransfer(createFetchTransport(fetch), temporaryFiles),
    pickers,
    camera: { ...device.cameraPermissions, View: createFakeCameraView(store, temporaryFiles) },
    imageEditor: createFakeImageEditor(temporaryFiles),
    pdfBuilder: createFakePdfBuilder(temporaryFiles),
    PdfView,
    sharing: recorders.sharing,
    links: { ...recorders.outboundLinks, onOpen: device.onLinkOpen },
    haptics: recorders.haptics,
    disk,
    controls: { ...device.controls, ...pickerControls, ...pdfViewControls, ...recorders.controls },
    ...overrides,
  }
}
