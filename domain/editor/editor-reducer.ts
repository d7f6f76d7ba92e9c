import { MAX_CODE_LENGTH } from '@/constants/limits';

import {
  areRangesEqual,
  areStatesEqual,
  createEditorState,
  type EditOperation,
  type EditorState,
  type TextRange,
} from './editor-state';
import { createHistory, recordEdit, redoEdit, undoEdit, type History } from './history';
import { inferEdit, type Edit } from './input-change';
import { detectSmartQuotes, straightenQuote } from './smart-quotes';
import { typeCharacter } from './typing';

export interface EditorModel {
  history: History;
  /** What the text input may still hold, because it receives `history.present` asynchronously. */
  staleInputState: EditorState | null;
  /** Counts the times that `history.present` has differed from what the text input held. */
  revision: number;
  /** True from an edit that would pass `MAX_CODE_LENGTH` until the next accepted one. */
  isEditRefused: boolean;
  /** The typographic quotes that the keyboard sends in place of `"` and `'`, if it does. */
  smartQuotes: string;
}

export type EditorAction =
  | { type: 'inputChanged'; inputState: EditorState }
  /** The Return key that led to `inputState` submits the text, which empties the editor. */
  | { type: 'inputSubmitted'; inputState: EditorState }
  | { type: 'selectionChanged'; selection: TextRange }
  | { type: 'operationRequested'; operation: EditOperation }
  | { type: 'undoRequested' }
  | { type: 'redoRequested' };

const CLEARING_EDIT: Edit = { kind: 'command', operation: () => createEditorState('', 0) };

export function createEditorModel(code: string, caretOffset: number): EditorModel {
  const history = createHistory(createEditorState(code, caretOffset));
  return { history, staleInputState: null, revision: 0, isEditRefused: false, smartQuotes: '' };
}

function acceptHistory(model: EditorModel, history: History, inputState: EditorState): EditorModel {
  const isInputStale = !areStatesEqual(history.present, inputState);
  return {
    ...model,
    history,
    staleInputState: isInputStale ? inputState : null,
    revision: isInputStale ? model.revision + 1 : model.revision,
    isEditRefused: false,
  };
}

function applyEdit(model: EditorModel, edit: Edit, inputState: EditorState): EditorModel {
  const { history } = model;
  const state = edit.operation(history.present);
  if (state.text.length > Math.max(MAX_CODE_LENGTH, history.present.text.length)) {
    return { ...acceptHistory(model, history, inputState), isEditRefused: true };
  }
  return acceptHistory(model, recordEdit(history, state, edit.kind), inputState);
}

function changeInput(model: EditorModel, inputState: EditorState): EditorModel {
  const { present } = model.history;
  const edit = inferEdit(present, inputState, model.staleInputState);
  const { kind, typedCharacter } = edit;
  if (!typedCharacter) return applyEdit(model, edit, inputState);

  const smartQuotes = detectSmartQuotes(present, typedCharacter) ?? model.smartQuotes;
  const operation: EditOperation = smartQuotes.includes(typedCharacter)
    ? (state) => typeCharacter(state, straightenQuote(typedCharacter))
    : edit.operation;
  return applyEdit({ ...model, smartQuotes }, { kind, operation }, inputState);
}

export function isReturnKey(model: EditorModel, inputState: EditorState): boolean {
  return (
    inferEdit(model.history.present, inputState, model.staleInputState).typedCharacter === '\n'
  );
}

function changeSelection(model: EditorModel, selection: TextRange): EditorModel {
  const { present } = model.history;
  if (selection.end > present.text.length || areRangesEqual(selection, present.selection)) {
    return model;
  }
  const history = recordEdit(model.history, { text: present.text, selection }, 'command');
  return { ...model, history, staleInputState: null };
}

export function reduceEditor(model: EditorModel, action: EditorAction): EditorModel {
  const { history } = model;
  switch (action.type) {
    case 'inputChanged':
      return changeInput(model, action.inputState);
    case 'inputSubmitted':
      return applyEdit(model, CLEARING_EDIT, action.inputState);
    case 'selectionChanged':
      return changeSelection(model, action.selection);
    case 'operationRequested':
      return applyEdit(model, { kind: 'command', operation: action.operation }, history.present);
    case 'undoRequested':
      return acceptHistory(model, undoEdit(history), history.present);
    case 'redoRequested':
      return acceptHistory(model, redoEdit(history), history.present);
  }
}
