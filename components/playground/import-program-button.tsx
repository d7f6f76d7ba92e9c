import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { readImportedProgram } from '@/domain/playground/imported-program';
import type { Program } from '@/types/learner';

import { useFileImport } from './use-file-import';

export function ImportProgramButton({
  onImport,
}: {
  onImport: (program: Program) => void;
}): ReactNode {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { isImporting, importFile } = useFileImport(({ name, base64 }) => {
    const result = readImportedProgram(name, { base64 });
    if ('errorMessage' in result) setErrorMessage(result.errorMessage);
    else onImport(result);
  }, setErrorMessage);
  return (
    <>
      {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
      <Button
        label="Import a .py file"
        icon="download-outline"
        isCompact
        isDisabled={isImporting}
        onPress={importFile}
      />
    </>
  );
}
