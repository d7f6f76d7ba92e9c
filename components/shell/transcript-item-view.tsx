import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ConsoleRowText } from '@/components/console/console-row-text';
import { RunFailure } from '@/components/console/run-outcome';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { SPACING } from '@/constants/theme';
import type { TranscriptItem } from '@/domain/shell/transcript';

import { NOTICES } from './shell-messages';
import { TranscriptDrawing } from './transcript-drawing';

export function TranscriptItemView({ item }: { item: TranscriptItem }): ReactNode {
  switch (item.type) {
    case 'code':
      return (
        <AppText variant="code" color="consoleSecondary" selectable>
          {item.prompt}
          <AppText variant="code" color="consoleInput">
            {item.text}
          </AppText>
        </AppText>
      );
    case 'output':
      return <ConsoleRowText row={item.row} />;
    case 'drawing':
      return <TranscriptDrawing drawing={item.drawing} />;
    case 'failure':
      return (
        <Column gap="sm" style={styles.block}>
          <RunFailure code={item.code} result={item.result} />
        </Column>
      );
    case 'notice': {
      const { text, icon, color } = NOTICES[item.notice];
      return (
        <Row gap="sm" style={styles.block}>
          <Icon name={icon} size={16} color={color} />
          <AppText variant="caption" color={color} style={styles.noticeText}>
            {text}
          </AppText>
        </Row>
      );
    }
  }
}

const styles = StyleSheet.create({
  block: { paddingVertical: SPACING.xs },
  noticeText: { flex: 1 },
});
