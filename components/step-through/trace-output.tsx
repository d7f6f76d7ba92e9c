import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ConsoleFrame } from '@/components/console/console-frame';
import { ConsoleList } from '@/components/console/console-list';
import type { ConsoleTab, ConsoleTabId } from '@/components/console/console-tabs';
import { DrawingView } from '@/components/drawing/drawing-view';
import { AppText } from '@/components/ui/app-text';
import { MIN_TOUCH_SIZE, SPACING, TEXT_STYLES } from '@/constants/theme';
import type { Drawing } from '@/domain/drawing/recorder';
import { formatCount } from '@/domain/format-count';
import { replayOutput } from '@/domain/trace/step-output';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import type { OutputChunk, TraceStep } from '@/types/python';

const DRAWING_HEIGHT_FRACTION = 0.28;

interface TraceOutputProps {
  chunks: OutputChunk[];
  drawing: Drawing | null;
  step: TraceStep;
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
  drawing,
  step: { outputLength, drawingLength },
  isExpanded,
  onToggle,
}: TraceOutputProps): ReactNode {
  const { fontScale, height: windowHeight } = useWindowDimensions();
  // The whole run decides the height, so that the variables stay in place from step to step.
  const maxRowCount = Math.ceil((useIsShortWindow() ? 2 : 4) / fontScale);
  const rowCount = useMemo(() => countLines(chunks, maxRowCount), [chunks, maxRowCount]);
  const height = drawing
    ? windowHeight * DRAWING_HEIGHT_FRACTION
    : MIN_TOUCH_SIZE + rowCount * TEXT_STYLES.code.lineHeight * fontScale + SPACING.md;
  const rows = useMemo(() => replayOutput(chunks, outputLength), [chunks, outputLength]);
  const lineCount = rows.filter((row) => !row.isWrapped).length;
  const [selectedTabId, setSelectedTabId] = useState<ConsoleTabId>(drawing ? 'drawing' : 'output');
  const stepDrawing = useMemo(
    () => drawing && { ...drawing, commandCount: Math.min(drawingLength, drawing.commandCount) },
    [drawing, drawingLength],
  );
  const outputTab: ConsoleTab = {
    id: 'output',
    label: drawing ? 'Output' : 'Output so far',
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
  const drawingTab: ConsoleTab | null = stepDrawing && {
    id: 'drawing',
    label: 'Drawing',
    actions: outputTab.actions,
    content: (
      <View style={styles.drawing}>
        <DrawingView drawing={stepDrawing} animationStartIndex={stepDrawing.commandCount} />
      </View>
    ),
  };
  return (
    <ConsoleFrame
      tabs={drawingTab ? [outputTab, drawingTab] : [outputTab]}
      selectedTabId={selectedTabId}
      onSelectTab={setSelectedTabId}
      style={isExpanded ? styles.expanded : { height }}
    />
  );
}

const styles = StyleSheet.create({
  expanded: { flex: 1 },
  drawing: { flex: 1, paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});
