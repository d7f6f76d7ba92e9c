import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';

import { ConsolePane } from '@/components/console/console-pane';
import { FixTargetContext } from '@/components/console/fix-offer';
import { useIsPromptExpanded } from '@/components/console/use-is-prompt-expanded';
import { useShellTab } from '@/components/shell/use-shell-tab';
import { HideableView } from '@/components/ui/hideable-view';
import { OUTLINE_WIDTH } from '@/constants/theme';
import { isSourcePath, MAIN_PATH } from '@/domain/files/file-paths';
import { isBlankProgram } from '@/domain/playground/drafts';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDelayedFlag } from '@/hooks/use-delayed-flag';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { useRunnerState } from '@/hooks/use-runner-state';
import { useAppSelector } from '@/hooks/use-store';
import { createThemedStyles } from '@/hooks/use-theme';

import { FileControls } from './file-controls';
import { FilePane } from './file-pane';
import { MainEditor } from './main-editor';
import { RunControls } from './run-controls';
import type { DraftController } from './use-draft';
import { useFixTarget } from './use-fix-target';
import { useProgramFiles } from './use-program-files';
import { useProgramRun } from './use-program-run';
import { WrittenFileRow } from './written-file-row';

interface ProgramEditorProps {
  draftController: DraftController;
  /** Shown above the editor, except while the learner types. */
  toolbar: ReactNode;
  /** Shown below an empty editor, except while the learner types. */
  suggestions: ReactNode;
  hasBottomInset: boolean;
  /** The console takes the whole screen while the learner types in the shell. */
  isShellFocused: boolean;
  onChangeShellFocus: (isFocused: boolean) => void;
}

/** The files, run controls and console of one Playground document. */
export function ProgramEditor({
  draftController: { selectDraft, getDraft, editProgram },
  toolbar,
  suggestions,
  hasBottomInset,
  isShellFocused,
  onChangeShellFocus,
}: ProgramEditorProps): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { bottom } = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  const storedFiles = useAppSelector((state) => selectDraft(state).files);
  const argumentText = useAppSelector((state) => selectDraft(state).argumentText ?? '');
  const hasCode = useAppSelector((state) => /\S/.test(selectDraft(state).code));
  const isBlank = useAppSelector((state) => isBlankProgram(selectDraft(state)));
  const filesController = useProgramFiles(storedFiles, editProgram);
  const { files, selectedFile, selectPath, isTyping, setIsTyping, changeText } = filesController;
  const programRun = useProgramRun(getDraft, filesController);
  const { run, keptFiles, errorPath, getErrorLine, loadRunOptions } = programRun;
  const [fixTarget, failingEditorRef] = useFixTarget(selectDraft, errorPath, filesController);
  const shellTab = useShellTab({
    hasCode,
    getCode: () => getDraft().code,
    loadRunOptions,
    onChangeFocus: onChangeShellFocus,
  });
  // Stop would only flicker during a quick run.
  const isRunLasting = useDelayedFlag(run.isActive) || run.isInteracting;
  const runnerState = useRunnerState();
  const [isOutputExpanded, setIsOutputExpanded] = useState(false);
  const isPromptExpanded = useIsPromptExpanded(run);
  const isEditorHidden = !isTyping && (isOutputExpanded || isPromptExpanded || isShellFocused);
  const isToolbarVisible = !isTyping && !isEditorHidden;
  // A short window has room for a data file or for the console, but not for both.
  const isDataFileFilling =
    isShortWindow && selectedFile !== undefined && !isSourcePath(selectedFile.path);
  const isConsoleTall =
    Boolean(run.result?.error || run.result?.outputFiles.length) ||
    runnerState === 'failed' ||
    (isShortWindow && run.drawing !== null);

  const runProgram = useLatestCallback((onResponse?: () => void): void => {
    if (isDataFileFilling) selectPath(MAIN_PATH);
    programRun.runProgram(onResponse);
  });

  async function openStepThrough(): Promise<void> {
    const options = await loadRunOptions();
    if (options) navigation.navigate('StepThrough', { code: getDraft().code, options });
  }

  const editorProps = { getErrorLine, onChangeFocus: setIsTyping, onRun: runProgram };
  return (
    <FixTargetContext value={fixTarget}>
      <HideableView isVisible={isToolbarVisible}>{toolbar}</HideableView>
      <FileControls
        isVisible={isToolbarVisible}
        filesController={filesController}
        errorPath={errorPath}
        argumentText={argumentText}
        onChangeArguments={(text) => editProgram(() => ({ argumentText: text }))}
      />
      <View
        style={[styles.editor, isTyping && styles.typingEditor, isEditorHidden && styles.hidden]}
      >
        {/* main.py stays mounted, which keeps its undo history. */}
        <View style={selectedFile ? styles.hidden : styles.filling}>
          <MainEditor
            {...editorProps}
            ref={errorPath === MAIN_PATH ? failingEditorRef : null}
            selectDraft={selectDraft}
            onChangeCode={(code) => editProgram(() => ({ code }))}
            footer={isBlank && suggestions}
          />
        </View>
        {selectedFile && (
          <FilePane
            key={selectedFile.id}
            {...editorProps}
            ref={errorPath === selectedFile.path ? failingEditorRef : null}
            file={selectedFile}
            isTyping={isTyping}
            onChangeText={changeText}
          />
        )}
      </View>
      <HideableView isVisible={!isTyping && !isShellFocused}>
        <RunControls
          isRunning={isRunLasting}
          onStep={openStepThrough}
          onStop={run.stop}
          onRun={runProgram}
        />
      </HideableView>
      <ConsolePane
        isHidden={isTyping}
        run={run}
        extraTabs={[shellTab]}
        renderOutputFile={(outputFile) => (
          <WrittenFileRow outputFile={outputFile} programFiles={files} keptFiles={keptFiles} />
        )}
        action={{
          label: isOutputExpanded ? 'Shrink output' : 'Expand output',
          icon: isOutputExpanded ? 'chevron-down' : 'chevron-up',
          onPress: () => setIsOutputExpanded(!isOutputExpanded),
        }}
        style={[
          run.phase === 'idle' && run.selectedTabId === 'output'
            ? styles.idleConsole
            : styles.activeConsole,
          isConsoleTall && styles.tallConsole,
          hasBottomInset && !isShellFocused && { paddingBottom: bottom },
          isDataFileFilling && !isEditorHidden && !run.isActive && styles.hidden,
        ]}
      />
    </FixTargetContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  editor: {
    flex: 1,
    borderTopWidth: OUTLINE_WIDTH,
    borderBottomWidth: OUTLINE_WIDTH,
    borderColor: colors.divider,
    backgroundColor: colors.codeBackground,
  },
  typingEditor: { borderBottomWidth: 0 },
  filling: { flex: 1 },
  hidden: { display: 'none' },
  idleConsole: { flex: 0.5, minHeight: 120 },
  tallConsole: { flex: 2.2 },
  activeConsole: { flex: 1.4 },
}));
