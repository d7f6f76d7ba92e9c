import { useImperativeHandle, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FixTarget } from '@/components/console/fix-offer';
import { CodeEditor } from '@/components/editor/code-editor';
import { KeyBar } from '@/components/editor/key-bar';
import { useCodeEditor } from '@/components/editor/use-code-editor';
import { useStoredCode } from '@/components/editor/use-stored-code';
import { Button } from '@/components/ui/button';
import { HideableView } from '@/components/ui/hideable-view';
import { CONTENT_COLUMN, MIN_TOUCH_SIZE } from '@/constants/theme';
import { MAIN_PATH } from '@/domain/files/file-paths';

export interface SourceEditorProps {
  ref: Ref<FixTarget>;
  path: string;
  code: string;
  onChangeCode: (code: string) => void;
  getErrorLine: (path: string, code: string) => number | null;
  onChangeFocus: (isFocused: boolean) => void;
  /** `onResponse` is called whenever the run has something to show. */
  onRun: (onResponse: () => void) => void;
  /** Shown below the editor, except while the learner types. */
  footer?: ReactNode;
}

/** The editor and key bar of one Python file. */
export function SourceEditor({
  ref,
  path,
  code,
  onChangeCode,
  getErrorLine,
  onChangeFocus,
  onRun,
  footer,
}: SourceEditorProps): ReactNode {
  const editor = useCodeEditor({ initialCode: code, onChangeCode, onChangeFocus });
  const { isFocused } = editor;
  useStoredCode(editor, code);
  useImperativeHandle(ref, () => editor, [editor]);

  function runProgram(): void {
    editor.startBlur();
    onRun(editor.finishBlur);
  }

  return (
    <>
      <View style={styles.column}>
        <CodeEditor
          editor={editor}
          accessibilityLabel={path === MAIN_PATH ? 'Code editor' : `Code of ${path}`}
          placeholder="Tap here and write some Python"
          errorLine={getErrorLine(path, editor.code)}
          style={styles.editor}
        />
        {!isFocused && footer}
      </View>
      <HideableView isVisible={isFocused}>
        <KeyBar
          editor={editor}
          action={<Button label="Run" icon="play" tone="success" isCompact onPress={runProgram} />}
        />
      </HideableView>
    </>
  );
}

const styles = StyleSheet.create({
  column: { ...CONTENT_COLUMN, flex: 1 },
  editor: { minHeight: MIN_TOUCH_SIZE },
});
