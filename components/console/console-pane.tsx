import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Row } from '@/components/ui/layout';
import { Mascot } from '@/components/ui/mascot';
import { TEXT_STYLES } from '@/constants/theme';
import { useRunnerState } from '@/hooks/use-runner-state';
import type { InputFiles } from '@/types/python';

import { ConsoleFrame, type ConsoleFrameProps } from './console-frame';
import { ConsoleList } from './console-list';
import { InputPrompt } from './input-prompt';
import { PythonFailureNotice } from './python-failure-notice';
import { RunFiles } from './run-files';
import { PYTHON_STARTING_MESSAGE } from './run-messages';
import { RunOutcome } from './run-outcome';
import { RunStatus } from './run-status';
import type { PythonRun } from './use-python-run';

/** A list of files never pushes the last three rows of a successful run out of view. */
const FINAL_ROWS_HEIGHT = 3 * TEXT_STYLES.code.lineHeight;

interface ConsolePaneProps extends Pick<ConsoleFrameProps, 'action' | 'style'> {
  run: PythonRun;
  /** Listed until the first run, so that the learner can see what the program may read. */
  inputFiles?: InputFiles;
}

/** The live output of a run, with its input prompt. */
export function ConsolePane({ run, action, inputFiles, style }: ConsolePaneProps): ReactNode {
  return (
    <ConsoleFrame
      title="Output"
      status={<RunStatus run={run} />}
      action={action}
      style={[styles.pane, style]}
    >
      <ConsoleList
        rows={run.rows}
        footer={<ConsoleFooter run={run} inputFiles={inputFiles} />}
        scrollKey={run.submissionCount}
        minVisibleRowsHeight={run.result?.status === 'completed' ? FINAL_ROWS_HEIGHT : 0}
      />
      {run.isInteracting && <InputPrompt run={run} />}
    </ConsoleFrame>
  );
}

function ConsoleFooter({ run, inputFiles }: ConsolePaneProps): ReactNode {
  const runnerState = useRunnerState();
  // A run that found Python unavailable never started, so it has no outcome.
  const result = run.result?.status === 'unavailable' ? null : run.result;
  // The interpreter also restarts after a timeout or Stop, which should not hide that outcome.
  const isStartVisible = !result || result.status === 'crashed';
  return (
    <>
      {result && <RunOutcome code={run.code} result={result} rows={run.rows} />}
      {runnerState === 'failed' && <PythonFailureNotice />}
      {runnerState === 'starting' && isStartVisible && (
        <Row>
          <Mascot pose="coding" size={48} />
          <AppText variant="code" color="consoleSecondary">
            {PYTHON_STARTING_MESSAGE}
          </AppText>
        </Row>
      )}
      {runnerState === 'ready' && !run.isActive && !result && (
        <AppText variant="caption" color="consoleSecondary">
          Python is ready. Tap Run to see what your code prints.
        </AppText>
      )}
      {!run.isActive && (
        <RunFiles inputFiles={run.inputFiles ?? inputFiles} outputFiles={result?.outputFiles} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ pane: { flex: 1 } });
