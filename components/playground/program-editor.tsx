import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConsolePane } from '@/components/console/console-pane';
import { getErrorLine } from '@/components/console/error-line';
import { useIsPromptExpanded } from '@/components/console/use-is-prompt-expanded';
import { usePythonRun } from '@/components/console/use-python-run';
import { CodeEditor } from '@/components/editor/code-editor';
import { KeyBar } from '@/components/editor/key-bar';
import { useCodeEditor } from '@/components/editor/use-code-editor';
import { useStoredCode } from '@/components/editor/use-stored-code';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { CONTENT_COLUMN, MIN_TOUCH_SIZE, OUTLINE_WIDTH, SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useRunnerState } from '@/hooks/use-runner-state';
import { createThemedStyles } from '@/hooks/use-theme';
import type { Program } from '@/types/learner';

interface ProgramEditorProps {
  program: Program;
  onChangeCode: (code: string) => void;
  /** Shown above the editor, except while the learner types. */
  toolbar: ReactNode;
  /** Shown below an empty editor, except while the learner types. */
  suggestions: ReactNode;
  hasBottomInset: boolean;
}

/** The editor, run controls and console of one Playground document. */
export function ProgramEditor({
  program,
  onChangeCode,
  toolbar,
  suggestions,
  hasBottomInset,
}: ProgramEditorProps): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { bottom } = useSafeAreaInsets();
  const editor = useCodeEditor({ initialCode: program.code, onChangeCode });
  useStoredCode(editor, program.code);
  const run = usePythonRun();
  const runnerState = useRunnerState();
  const [isOutputExpanded, setIsOutputExpanded] = useState(false);
  const isPromptExpanded = useIsPromptExpanded(run);
  const isEditorHidden = !editor.isFocused && (isOutputExpanded || isPromptExpanded);
  const options = { inputFiles: program.inputFiles };

  function runProgram(): void {
    editor.blur();
    run.start(editor.code, options);
  }

  return (
    <>
      {!editor.isFocused && !isEditorHidden && toolbar}
      <View style={[styles.editor, isEditorHidden && styles.hidden]}>
        <View style={styles.editorColumn}>
          <View style={styles.codeArea}>
            <CodeEditor
              editor={editor}
              accessibilityLabel="Code editor"
              placeholder="Tap here and write some Python"
              errorLine={getErrorLine(run.result, run.code, editor.code)}
            />
          </View>
          {!editor.isFocused && editor.code.trim() === '' && suggestions}
        </View>
      </View>
      {editor.isFocused ? (
        <KeyBar
          editor={editor}
          action={<Button label="Run" icon="play" tone="success" isCompact onPress={runProgram} />}
        />
      ) : (
        <>
          <Row gap="sm" style={styles.controls}>
            <Button
              label="Step"
              icon="footsteps"
              isCompact
              isFlexible
              onPress={() => navigation.navigate('StepThrough', { code: editor.code, options })}
            />
            <Button
              label="Stop"
              icon="stop"
              isCompact
              isFlexible
              isDisabled={!run.isActive}
              onPress={run.stop}
            />
            <Button
              label="Run"
              icon="play"
              tone="success"
              isCompact
              style={styles.runButton}
              onPress={runProgram}
            />
          </Row>
          <ConsolePane
            run={run}
            inputFiles={program.inputFiles}
            action={{
              label: isOutputExpanded ? 'Shrink output' : 'Expand output',
              icon: isOutputExpanded ? 'chevron-down' : 'chevron-up',
              onPress: () => setIsOutputExpanded(!isOutputExpanded),
            }}
            style={[
              run.phase === 'idle' ? styles.idleConsole : styles.activeConsole,
              (run.result?.error || runnerState === 'failed') && styles.errorConsole,
              hasBottomInset && { paddingBottom: bottom },
            ]}
          />
        </>
      )}
    </>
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
  editorColumn: { ...CONTENT_COLUMN, flex: 1 },
  codeArea: { flex: 1, minHeight: MIN_TOUCH_SIZE },
  hidden: { display: 'none' },
  controls: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  runButton: { flexGrow: 3 },
  idleConsole: { flex: 0.5, minHeight: 120 },
  errorConsole: { flex: 2.2 },
  activeConsole: { flex: 1.4 },
}));
