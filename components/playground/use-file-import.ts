import { useState } from 'react';

import { MAX_FILE_BYTES } from '@/constants/limits';
import { normalizePath } from '@/domain/files/file-paths';
import { FILE_TOO_LARGE_MESSAGE } from '@/domain/files/program-files';
import { useServices } from '@/hooks/use-services';
import type { PickedFile } from '@/services/file-picker';

const FAILURE_MESSAGES = {
  too_large: FILE_TOO_LARGE_MESSAGE,
  unreadable: 'That file couldn’t be read. If it is in a cloud drive, download it first.',
};

interface FileImport {
  isImporting: boolean;
  importFile: () => void;
}

export function useFileImport(
  onPick: (file: PickedFile) => void,
  setErrorMessage: (message: string | null) => void,
): FileImport {
  const { filePicker } = useServices();
  const [isImporting, setIsImporting] = useState(false);

  async function importFile(): Promise<void> {
    if (isImporting) return;
    setIsImporting(true);
    setErrorMessage(null);
    const file = await filePicker.pickFile(MAX_FILE_BYTES).catch(() => 'unreadable' as const);
    setIsImporting(false);
    if (typeof file === 'string') setErrorMessage(FAILURE_MESSAGES[file]);
    else if (file) onPick({ ...file, name: normalizePath(file.name) });
  }

  return { isImporting, importFile };
}
