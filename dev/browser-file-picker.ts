import { fromByteArray } from 'base64-js';

import type { FilePicker } from '@/services/file-picker';

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

export const browserFilePicker: FilePicker = {
  pickFile: async (maxByteCount) => {
    const file = await chooseFile();
    if (!file) return null;
    if (file.size > maxByteCount) return 'too_large';
    return { name: file.name, base64: fromByteArray(new Uint8Array(await file.arrayBuffer())) };
  },
  removeCopies: () => {},
};
