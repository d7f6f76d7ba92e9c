export interface PickedFile {
  name: string;
  base64: string;
}

export interface FilePicker {
  /**
   * Resolves to null when the learner cancels, and to `too_large`, without reading the file, when
   * it exceeds `maxByteCount`. Rejects when the file cannot be read.
   */
  pickFile: (maxByteCount: number) => Promise<PickedFile | 'too_large' | null>;
  /** Removes the copy that an interrupted `pickFile` left. */
  removeCopies: () => void;
}
