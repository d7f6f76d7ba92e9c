import { useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import {
  createEditorModel,
  isReturnKey,
  reduceEditor,
  type EditorAction,
} from '@/domain/editor/editor-reducer';
import { createEditorState, type EditorState } from '@/domain/editor/editor-state';

import { useEditorFocus, type EditorFocus } from './use-editor-focus';

interface CodeEditorOptions {
  initialCode: string;
  initialCaretOffset?: number;
  /** Names and output from the exercise's task, to be offered as completions. */
  vocabulary?: string;
  onChangeCode: (code: string) => void;
  onChangeFocus?: (isFocused: boolean) => void;
  /** Lets Return submit the text, and empty the editor, instead of adding a line. */
  returnKey?: { shouldSubmit: (state: EditorState) => boolean; onSubmit: (code: string) => void };
}

export interface CodeEditorController extends EditorFocus {
  code: string;
  canUndo: boolean;
  /** Replaces the whole text as one undoable edit. */
  replaceCode: (code: string, caretOffset?: number) => void;
  undo: () => void;

  // The remaining members are for CodeEditor and KeyBar.
  state: EditorState;
  revision: number;
  vocabulary: string;
  canRedo: boolean;
  isEditRefused: boolean;
  dispatch: (action: EditorAction) => void;
}

/** Holds one document. Remount the calling component by `key` to open another. */
export function useCodeEditor({
  initialCode,
  initialCaretOffset = 0,
  vocabulary = '',
  onChangeCode,
  onChangeFocus,
  returnKey,
}: CodeEditorOptions): CodeEditorController {
  const [model, setModel] = useState(() => createEditorModel(initialCode, initialCaretOffset));
  const editorFocus = useEditorFocus(onChangeFocus);
  // Several input events can arrive between two renders.
  const latestModelRef = useRef(model);

  // A stable `dispatch` keeps the key bar's keys from rendering on every keystroke.
  const dispatch = useLatestCallback((action: EditorAction): void => {
    const previousModel = latestModelRef.current;
    const previousCode = previousModel.history.present.text;
    const isSubmitted =
      action.type === 'inputChanged' &&
      returnKey !== undefined &&
      isReturnKey(previousModel, action.inputState) &&
      returnKey.shouldSubmit(previousModel.history.present);
    const nextModel = reduceEditor(
      previousModel,
      isSubmitted ? { ...action, type: 'inputSubmitted' } : action,
    );
    latestModelRef.current = nextModel;
    setModel(nextModel);
    const code = nextModel.history.present.text;
    if (code !== previousCode) onChangeCode(code);
    if (isSubmitted) returnKey?.onSubmit(previousCode);
  });

  function replaceCode(code: string, caretOffset = 0): void {
    dispatch({ type: 'operationRequested', operation: () => createEditorState(code, caretOffset) });
  }

  const { past, present, future } = model.history;
  return {
    ...editorFocus,
    code: present.text,
    canUndo: past.length > 0,
    replaceCode,
    undo: () => dispatch({ type: 'undoRequested' }),
    state: present,
    revision: model.revision,
    vocabulary,
    canRedo: future.length > 0,
    isEditRefused: model.isEditRefused,
    dispatch,
  };
}
