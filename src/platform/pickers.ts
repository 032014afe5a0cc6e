/** A temporary copy of a picked file. Only its bytes are evidence of its size and type. */
export type PickedFile = { uri: string; fileName: string }

/** Both pickers resolve to an empty array when the member cancels. */
export type Pickers = {
  pickDocuments: () => Promise<PickedFile[]>
  /** Photos keep their original format (HEIC included) and metadata. */
  pickPhotos: (maxCount: number) => Promise<PickedFile[]>
}
