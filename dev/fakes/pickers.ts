import type { PickedFile, Pickers } from '@/platform/pickers'

import type { FakeTemporaryFiles } from './temporaryFiles'

type SelectedFile = { fileName: string; bytes: Uint8Array }

export type PickerControls = {
  /** Sets the result of the next picker. Without it, a picker is cancelled. */
  setNextPickedFiles: (files: SelectedFile[]) => void
}

export function createFakePickers(temporaryFiles: FakeTemporaryFiles): {
  pickers: Pickers
  pickerControls: PickerControls
} {
  let nextFiles: SelectedFile[] = []

  function pickFiles(maxCount?: number): Promise<PickedFile[]> {
    const pickedFiles = nextFiles
      .slice(0, maxCount)
      .map(({ fileName, bytes }) => ({ fileName, uri: temporaryFiles.addFile(bytes, fileName) }))
    nextFiles = []
    return Promise.resolve(pickedFiles)
  }

  return {
    pickers: { pickDocuments: () => pickFiles(), pickPhotos: pickFiles },
    pickerControls: {
      setNextPickedFiles: (files) => {
        nextFiles = files
      },
    },
  }
}
