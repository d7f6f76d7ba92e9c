import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { TEXT_STYLES } from '@/constants/theme';
import type { ConsoleRow } from '@/domain/console/console-rows';
import { useTheme } from '@/hooks/use-theme';

const STREAM_COLORS = {
  stdout: 'consoleText',
  prompt: 'consoleText',
  stdin: 'consoleInput',
  stderr: 'consoleError',
} as const;

export function ConsoleRowText({ row }: { row: ConsoleRow }): ReactNode {
  const { colors } = useTheme();
  return (
    <AppText variant="code" selectable style={styles.row}>
      {row.segments.map((segment, index) => (
        <Text key={index} style={{ color: colors[STREAM_COLORS[segment.stream]] }}>
          {segment.text}
        </Text>
      ))}
    </AppText>
  );
}

const styles = StyleSheet.create({ row: { minHeight: TEXT_STYLES.code.lineHeight } });
