import type { PickedFile, Pickers } from '@/platform/pickers'

import type { FakeTemporaryFiles } from '../fakes/temporaryFiles'

function openFileDialog(accept: string): Promise<File[]> {
  const input = document.createElement('input')
  Object.assign(input, { type: 'file', multiple: true, hidden: true, accept })
  document.body.append(input)

  return new Promise<File[]>((resolve) => {
    input.onchange = () => resolve(Array.from(input.files ?? []))
    input.oncancel = () => resolve([])
    input.click()
  }).finally(() => input.remove())
}

export function createBrowserPickers(temporaryFiles: FakeTemporaryFiles): Pickers {
  async function copyFile(file: File): Promise<PickedFile> {
    const bytes = new Uint8Array(await file.arrayBuffer())
    return { uri: temporaryFiles.addFile(bytes, file.name), fileName: file.name }
  }

  async function pickFiles(accept: string, maxCount?: number): Promise<PickedFile[]> {
    const files = await openFileDialog(accept)
    return Promise.all(files.slice(0, maxCount).map(copyFile))
  }

  return {
    pickDocuments: () => pickFiles('application/pdf,image/*'),
    pickPhotos: (maxCount) => pickFiles('image/*', maxCount),
  }
}
