import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { ConsoleFrame } from '@/components/console/console-frame';
import { ConsoleList } from '@/components/console/console-list';
import type { ConsoleTab, ConsoleTabId } from '@/components/console/console-tabs';
import { AppText } from '@/components/ui/app-text';
import { MIN_TOUCH_SIZE, SPACING, TEXT_STYLES } from '@/constants/theme';
import { formatCount } from '@/domain/format-count';
import { replayOutput } from '@/domain/trace/step-output';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import type { OutputChunk } from '@/types/python';

interface TraceOutputProps {
  chunks: OutputChunk[];
  outputLength: number;
  isExpanded: boolean;
  onToggle: () => void;
}

function countLines(chunks: OutputChunk[], maxCount: number): number {
  const output = chunks.map(({ text }) => text).join('');
  return output.trimEnd().split('\n', maxCount).length;
}

/** The console as it was at one step. */
export function TraceOutput({
  chunks,
  outputLength,
  isExpanded,
  onToggle,
}: TraceOutputProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  // The whole run decides the height, so that the variables stay in place from step to step.
  const maxRowCount = Math.ceil((useIsShortWindow() ? 2 : 4) / fontScale);
  const rowCount = useMemo(() => countLines(chunks, maxRowCount), [chunks, maxRowCount]);
  const height = MIN_TOUCH_SIZE + rowCount * TEXT_STYLES.code.lineHeight * fontScale + SPACING.md;
  const rows = useMemo(() => replayOutput(chunks, outputLength), [chunks, outputLength]);
  const lineCount = rows.filter((row) => !row.isWrapped).length;
  const [selectedTabId, setSelectedTabId] = useState<ConsoleTabId>('output');
  const outputTab: ConsoleTab = {
    id: 'output',
    label: 'Output so far',
    status: lineCount > 1 && (
      <AppText variant="label" color="consoleSecondary" isScaleCapped>
        {formatCount(lineCount, 'line')}
      </AppText>
    ),
    actions: [
      {
        label: isExpanded ? 'Show variables' : 'Show all output',
        icon: isExpanded ? 'chevron-down' : 'chevron-up',
        onPress: onToggle,
      },
    ],
    content: (
      <ConsoleList
        rows={rows}
        scrollKey={outputLength}
        footer={
          outputLength === 0 && (
            <AppText variant="caption" color="consoleSecondary">
              Nothing printed yet
            </AppText>
          )
        }
      />
    ),
  };
  return (
    <ConsoleFrame
      tabs={[outputTab]}
      selectedTabId={selectedTabId}
      onSelectTab={setSelectedTabId}
      style={isExpanded ? styles.expanded : { height }}
    />
  );
}

const styles = StyleSheet.create({ expanded: { flex: 1 } });
