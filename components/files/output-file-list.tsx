import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { PixelIcon } from '@/components/ui/pixel-icon';
import { formatCount } from '@/domain/format-count';
import { useOverlay } from '@/hooks/use-overlay';
import type { OutputFile } from '@/types/python';

import { FileSheet, type ViewableFile } from './file-sheet';

/** One row per file, which opens the file in a sheet. */
export function OutputFileList({ files }: { files: OutputFile[] }): ReactNode {
  const sheet = useOverlay<ViewableFile>();
  return (
    <>
      <ListGroup>
        {files.map((file) => (
          <ListRow
            key={file.path}
            label={`Open ${file.path}`}
            title={<AppText variant="code">{file.path}</AppText>}
            subtitle={formatCount(file.byteCount, 'byte')}
            leading={<PixelIcon name="folder" size={36} />}
            trailing={<Icon name="chevron-forward" />}
            onPress={() => sheet.open(file)}
          />
        ))}
      </ListGroup>
      <FileSheet sheet={sheet} />
    </>
  );
}
