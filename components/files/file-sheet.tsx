import type { ReactNode } from 'react';

import { TextLines } from '@/components/code/text-lines';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import type { OverlayController } from '@/hooks/use-overlay';

export interface ViewableFile {
  path: string;
  /** Null for a binary file. */
  text: string | null;
  isTruncated?: boolean;
}

export function FileSheet({ sheet }: { sheet: OverlayController<ViewableFile> }): ReactNode {
  return (
    <Sheet title={sheet.content?.path ?? ''} isVisible={sheet.isVisible} onClose={sheet.close}>
      {sheet.content && <SheetBody file={sheet.content} />}
    </Sheet>
  );
}

function SheetBody({ file }: { file: ViewableFile }): ReactNode {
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
        <TextLines text={file.text.trimEnd()} />
      </Card>
    </>
  );
}
