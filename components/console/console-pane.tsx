import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { InputFileChips } from '@/components/files/file-chips';
import { AppText } from '@/components/ui/app-text';
import { Column, Row } from '@/components/ui/layout';
import { Mascot } from '@/components/ui/mascot';
import { PlainIconButton } from '@/components/ui/plain-icon-button';
import { CONTENT_COLUMN, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useRunnerState } from '@/hooks/use-runner-state';
import { createThemedStyles } from '@/hooks/use-theme';
import type { IconName } from '@/types/icon';
import type { InputFiles } from '@/types/python';

import { ConsoleRowText } from './console-row-text';
import { InputPrompt } from './input-prompt';
import { PythonFailureNotice } from './python-failure-notice';
import { PYTHON_STARTING_MESSAGE } from './run-messages';
import { RunOutcome } from './run-outcome';
import { useAutoScroll } from './use-auto-scroll';
import type { PythonRun } from './use-python-run';

interface ConsolePaneProps {
  run: PythonRun;
  action?: { label: string; icon: IconName; onPress: () => void };
  /** Listed until the first run, so that the learner can see what the program may read. */
  inputFiles?: InputFiles;
  style?: StyleProp<ViewStyle>;
}

function describePhase({ phase, result }: PythonRun): string {
  if (phase === 'running') return 'Running';
  if (phase === 'awaitingInput') return 'Waiting for you';
  if (result?.status === 'completed') return 'Finished';
  if (result?.status === 'timeout') return 'Time limit';
  if (result?.status === 'output_limit') return 'Output limit';
  if (result?.status !== 'error') return '';
  return result.error?.line ? `Error on line ${result.error.line}` : 'Error';
}

/** The live output of a run, with its input prompt. */
export function ConsolePane({ run, action, inputFiles, style }: ConsolePaneProps): ReactNode {
  const styles = useStyles();
  const autoScrollProps = useAutoScroll(run);
  return (
    <View role="region" aria-label="Output" style={[styles.pane, style]}>
      <View style={styles.column}>
        <Row gap="none" style={[styles.header, !action && styles.headerWithoutAction]}>
          <AppText variant="label" color="consoleSecondary" isScaleCapped style={styles.title}>
            Output
          </AppText>
          <AppText variant="label" color="consoleSecondary" isScaleCapped>
            {describePhase(run)}
          </AppText>
          {action && <PlainIconButton {...action} color="consoleSecondary" />}
        </Row>
        <FlashList
          {...autoScrollProps}
          data={run.rows}
          renderItem={({ item }) => <ConsoleRowText row={item} />}
          ListFooterComponent={<ConsoleStatus run={run} inputFiles={inputFiles} />}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.rows}
          indicatorStyle="white"
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
        />
        {run.isInteracting && <InputPrompt run={run} />}
      </View>
    </View>
  );
}

function ConsoleStatus({
  run,
  inputFiles,
}: Pick<ConsolePaneProps, 'run' | 'inputFiles'>): ReactNode {
  const runnerState = useRunnerState();
  // The interpreter also restarts after a timeout or Stop, which should not hide that outcome.
  const isStartVisible =
    !run.result || run.result.status === 'crashed' || run.result.status === 'unavailable';
  return (
    <Column gap="sm">
      {run.result && (
        <RunOutcome code={run.code} result={run.result} hasOutput={run.rows.length > 0} />
      )}
      {runnerState === 'failed' && <PythonFailureNotice />}
      {runnerState === 'starting' && isStartVisible && (
        <Row>
          <Mascot pose="coding" size={48} />
          <AppText variant="code" color="consoleSecondary">
            {PYTHON_STARTING_MESSAGE}
          </AppText>
        </Row>
      )}
      {runnerState === 'ready' && run.phase === 'idle' && (
        <AppText variant="caption" color="consoleSecondary">
          Python is ready. Tap Run to see what your code prints.
        </AppText>
      )}
      {run.phase === 'idle' && <InputFileChips inputFiles={inputFiles} />}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pane: { flex: 1, backgroundColor: colors.consoleBackground },
  column: { ...CONTENT_COLUMN, flex: 1 },
  header: { minHeight: MIN_TOUCH_SIZE, paddingLeft: SPACING.lg },
  headerWithoutAction: { paddingRight: SPACING.lg },
  title: { flex: 1 },
  rows: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
}));
