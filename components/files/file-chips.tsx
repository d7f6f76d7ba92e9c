import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { PreformattedText } from '@/components/ui/preformatted-text';
import { Sheet } from '@/components/ui/sheet';
import { useOverlay } from '@/hooks/use-overlay';
import type { InputFiles } from '@/types/python';

interface ViewableFile {
  path: string;
  /** Null for a binary file. */
  text: string | null;
  isTruncated?: boolean;
}

/** One chip per file, which opens the file in a sheet. */
export function FileChips({ files }: { files: ViewableFile[] }): ReactNode {
  const sheet = useOverlay<ViewableFile>();
  return (
    <Row gap="sm" shouldWrap>
      {files.map((file) => (
        <Chip
          key={file.path}
          label={`Open ${file.path}`}
          text={file.path}
          textVariant="codeSmall"
          icon="document-text-outline"
          onPress={() => sheet.open(file)}
        />
      ))}
      <Sheet title={sheet.content?.path ?? ''} isVisible={sheet.isVisible} onClose={sheet.close}>
        {sheet.content && <FileContent file={sheet.content} />}
      </Sheet>
    </Row>
  );
}

export function InputFileChips({ inputFiles = {} }: { inputFiles?: InputFiles }): ReactNode {
  const files = Object.entries(inputFiles).map(([path, text]) => ({ path, text }));
  return files.length > 0 && <FileChips files={files} />;
}

function FileContent({ file }: { file: ViewableFile }): ReactNode {
  if (file.text === null)
    return (
      <AppText color="textSecondary">This file isn’t text, so it can’t be shown here.</AppText>
    );
  if (file.text === '') return <AppText color="textSecondary">This file is empty.</AppText>;
  return (
    <>
      {file.isTruncated && (
        <Notice tone="info" message="This file is long, so only its start is shown." />
      )}
      <Card color="codeBackground">
        <PreformattedText selectable>{file.text.trimEnd()}</PreformattedText>
      </Card>
    </>
  );
}
