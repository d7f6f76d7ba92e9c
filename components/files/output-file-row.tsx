import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { PixelIcon } from '@/components/ui/pixel-icon';
import { SPACING } from '@/constants/theme';
import { formatByteCount } from '@/domain/format-count';
import { useOverlay } from '@/hooks/use-overlay';
import type { OutputFile } from '@/types/python';

import { FileSheet, type ViewableFile } from './file-sheet';

interface OutputFileRowProps {
  file: OutputFile;
  /** Replaces the file's size. */
  status?: string;
  action?: ReactNode;
}

/** Opens a file that a run wrote in a sheet. */
export function OutputFileRow({ file, status, action }: OutputFileRowProps): ReactNode {
  const sheet = useOverlay<ViewableFile>();
  return (
    <Row gap="none">
      <Column isFlexible>
        <ListRow
          label={status ? `Open ${file.path}. ${status}` : `Open ${file.path}`}
          title={<AppText variant="code">{file.path}</AppText>}
          detail={
            <AppText variant="caption" color="textSecondary">
              {status ?? formatByteCount(file.byteCount)}
            </AppText>
          }
          leading={<PixelIcon name="folder" size={36} />}
          trailing={!action && <Icon name="chevron-forward" />}
          onPress={() => sheet.open(file)}
        />
      </Column>
      {action && <Column style={styles.action}>{action}</Column>}
      {sheet.content && <FileSheet sheet={sheet} />}
    </Row>
  );
}

const styles = StyleSheet.create({ action: { paddingRight: SPACING.sm } });
