import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FilePicker, PickedFile } from './file-picker';

const COPY_DIRECTORY_NAME = 'picked-file';

function removeCopies(): void {
  const directory = new Directory(Paths.cache, COPY_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

/** On Android `file.name` is the end of a content URI, such as "msf:42". A copy has the real name. */
async function readThroughCopy(file: File): Promise<PickedFile> {
  removeCopies();
  const directory = new Directory(Paths.cache, COPY_DIRECTORY_NAME);
  directory.create();
  await file.copy(directory);
  const [copy] = directory.list();
  if (!(copy instanceof File)) throw new Error(`Copying "${file.uri}" created no file`);
  return { name: copy.name, base64: await copy.base64() };
}

export const deviceFilePicker: FilePicker = {
  pickFile: async (maxByteCount) => {
    const { result: file } = await File.pickFileAsync({ multipleFiles: false });
    if (!file) return null;
    try {
      return file.size > maxByteCount ? 'too_large' : await readThroughCopy(file);
    } finally {
      removeCopies();
      // The iOS picker returns a temporary copy. Android's returns the learner's own document.
      if (Platform.OS === 'ios') file.delete();
    }
  },
  removeCopies,
};
