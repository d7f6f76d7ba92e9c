import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Row } from '@/components/ui/layout';
import { Mascot } from '@/components/ui/mascot';
import { TEXT_STYLES } from '@/constants/theme';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { useRunnerState } from '@/hooks/use-runner-state';
import type { StoredPicture } from '@/types/drawing';
import type { OutputFile } from '@/types/python';

import { ConsoleFrame } from './console-frame';
import { ConsoleList } from './console-list';
import type { ConsoleAction, ConsoleTab } from './console-tabs';
import { InputPrompt } from './input-prompt';
import { PythonFailureNotice } from './python-failure-notice';
import { RunFiles } from './run-files';
import { PYTHON_STARTING_MESSAGE } from './run-messages';
import { RunOutcome } from './run-outcome';
import { RunStatus } from './run-status';
import { useDrawingTab } from './use-drawing-tab';
import type { PythonRun } from './use-python-run';

interface ConsolePaneProps {
  run: PythonRun;
  /** The Output tab's header action. */
  action?: ConsoleAction;
  /** Follow the tabs of the run. */
  extraTabs?: ConsoleTab[];
  /** Shown beside the run's drawing. */
  targetPicture?: StoredPicture;
  isHidden?: boolean;
  style?: StyleProp<ViewStyle>;
  /** For a screen that shows the program's files itself, and so needs no list of input files. */
  renderOutputFile?: (file: OutputFile) => ReactNode;
}

/** The live output of a run, with its input prompt. */
export function ConsolePane({
  run,
  action,
  extraTabs = [],
  targetPicture,
  renderOutputFile,
  isHidden,
  style,
}: ConsolePaneProps): ReactNode {
  const drawingTab = useDrawingTab(run, targetPicture);
  // A list of files never pushes the last rows of a successful run out of view.
  const finalRowsHeight = (useIsShortWindow() ? 1 : 3) * TEXT_STYLES.code.lineHeight;
  const otherTabs = drawingTab ? [drawingTab, ...extraTabs] : extraTabs;
  const outputTab: ConsoleTab = {
    id: 'output',
    label: 'Output',
    // Three tabs leave no room for it on a phone.
    status: otherTabs.length < 2 && <RunStatus run={run} />,
    actions: action ? [action] : [],
    content: (
      <>
        <ConsoleList
          rows={run.rows}
          footer={<ConsoleFooter run={run} renderOutputFile={renderOutputFile} />}
          scrollKey={run.submissionCount}
          minVisibleRowsHeight={run.result?.status === 'completed' ? finalRowsHeight : 0}
        />
        {run.isInteracting && <InputPrompt run={run} />}
      </>
    ),
  };
  return (
    <ConsoleFrame
      tabs={[outputTab, ...otherTabs]}
      selectedTabId={run.selectedTabId}
      onSelectTab={run.selectTab}
      isHidden={isHidden}
      style={[styles.pane, style]}
    />
  );
}

function ConsoleFooter({ run, renderOutputFile }: ConsolePaneProps): ReactNode {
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
        <RunFiles
          inputFiles={renderOutputFile ? undefined : run.inputFiles}
          outputFiles={result?.outputFiles}
          renderOutputFile={renderOutputFile}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ pane: { flex: 1 } });
