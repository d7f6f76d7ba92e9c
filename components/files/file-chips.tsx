import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/layout';
import { useOverlay } from '@/hooks/use-overlay';
import type { InputFiles } from '@/types/python';

import { FileSheet, type ViewableFile } from './file-sheet';

/** One chip per file, which opens the file in a sheet. */
export function InputFileChips({ inputFiles = {} }: { inputFiles?: InputFiles }): ReactNode {
  const sheet = useOverlay<ViewableFile>();
  const files = Object.entries(inputFiles);
  if (files.length === 0) return null;
  return (
    <Row gap="sm" shouldWrap>
      {files.map(([path, text]) => (
        <Chip
          key={path}
          label={`Open ${path}`}
          text={path}
          textVariant="codeSmall"
          icon="document-text-outline"
          onPress={() => sheet.open({ path, text })}
        />
      ))}
      <FileSheet sheet={sheet} />
    </Row>
  );
}
