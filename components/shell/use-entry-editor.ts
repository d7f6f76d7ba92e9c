import { useState } from 'react';

import { useCodeEditor, type CodeEditorController } from '@/components/editor/use-code-editor';
import { createEditorState } from '@/domain/editor/editor-state';
import { insertLineBreak } from '@/domain/editor/line-break';
import { isEntryComplete } from '@/domain/shell/entry-syntax';
import { useShellSession, useShellState } from '@/hooks/use-shell-session';

export interface EntryEditor {
  editor: CodeEditorController;
  /** Acts as Return at the end of the text, wherever the caret is. */
  submitLine: () => void;
  /** Each is null at its end of the history. */
  showPreviousEntry: (() => void) | null;
  showNextEntry: (() => void) | null;
}

export function useEntryEditor(): EntryEditor {
  const session = useShellSession();
  const { history } = useShellState();
  /** `unsentText` returns when the learner moves past the newest entry. */
  const [recall, setRecall] = useState<{ index: number; unsentText: string } | null>(null);
  const historyIndex = recall?.index ?? history.length;

  function submitEntry(text: string): void {
    setRecall(null);
    session.submitEntry(text);
  }

  const [initialCode] = useState(() => session.getDraft('entry'));
  const editor = useCodeEditor({
    initialCode,
    initialCaretOffset: initialCode.length,
    onChangeCode: (code) => session.setDraft('entry', code),
    returnKey: { shouldSubmit: isEntryComplete, onSubmit: submitEntry },
  });

  function submitLine(): void {
    const endState = createEditorState(editor.code, editor.code.length);
    if (isEntryComplete(endState)) {
      submitEntry(editor.code);
      editor.replaceCode('');
    } else {
      editor.dispatch({ type: 'operationRequested', operation: () => insertLineBreak(endState) });
    }
  }

  function showEntry(index: number): void {
    const unsentText = recall?.unsentText ?? editor.code;
    const text = history[index] ?? unsentText;
    setRecall(index < history.length ? { index, unsentText } : null);
    editor.replaceCode(text, text.length);
  }

  return {
    editor,
    submitLine,
    showPreviousEntry: historyIndex > 0 ? () => showEntry(historyIndex - 1) : null,
    showNextEntry: recall ? () => showEntry(historyIndex + 1) : null,
  };
}
