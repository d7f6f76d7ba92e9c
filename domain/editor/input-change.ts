import {
  areRangesEqual,
  createEditorState,
  insertText,
  isCollapsed,
  type EditOperation,
  type EditorState,
  type TextRange,
} from './editor-state';
import type { EditKind } from './history';
import { pasteText } from './paste/paste-text';
import { deleteBackward, typeCharacter } from './typing';

interface Replacement {
  range: TextRange;
  removedText: string;
  insertedText: string;
}

export interface Edit {
  kind: EditKind;
  operation: EditOperation;
  /** Set when the edit is one key of the system keyboard. */
  typedCharacter?: string;
}

/** What iOS does to the character before the caret, and what the learner typed to cause it. */
const KEYBOARD_SUBSTITUTIONS = [
  { removedText: '-', insertedText: '—', typedText: '-' },
  { removedText: '-', insertedText: '–', typedText: '-' },
  { removedText: '..', insertedText: '…', typedText: '.' },
  { removedText: ' ', insertedText: '. ', typedText: ' ' },
  // The same shortcut in two events, of which the second inserts the space.
  { removedText: ' ', insertedText: '.', typedText: '' },
];

/** Returns the largest length up to `maxLength` that satisfies `isCommon`, by binary search. */
function findCommonLength(maxLength: number, isCommon: (length: number) => boolean): number {
  if (isCommon(maxLength)) return maxLength;
  let low = 0;
  let high = maxLength;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (isCommon(middle)) low = middle;
    else high = middle;
  }
  return low;
}

/** The selections locate a change that is ambiguous within a run of equal characters. */
function findReplacement(before: EditorState, after: EditorState): Replacement {
  const suffixLength = findCommonLength(
    Math.min(before.text.length, after.text.length - after.selection.end),
    (length) => before.text.endsWith(after.text.slice(after.text.length - length)),
  );
  const end = before.text.length - suffixLength;
  const insertionEnd = after.text.length - suffixLength;
  const start = findCommonLength(
    Math.min(end === before.selection.end ? before.selection.start : end, insertionEnd),
    (length) => before.text.startsWith(after.text.slice(0, length)),
  );
  return {
    range: { start, end },
    removedText: before.text.slice(start, end),
    insertedText: after.text.slice(start, insertionEnd),
  };
}

/** Returns the single key, pressed at the selection of `before`, that explains `after`. */
function findKeystroke(before: EditorState, after: EditorState): Edit | null {
  const { range, removedText, insertedText } = findReplacement(before, after);
  if (areRangesEqual(range, before.selection) && insertedText.length === 1) {
    return {
      kind: /\s/.test(insertedText) ? 'whitespace' : 'character',
      operation: (state) => typeCharacter(state, insertedText),
      typedCharacter: insertedText,
    };
  }
  if (!isCollapsed(before.selection) || range.end !== before.selection.end) return null;
  if (removedText.length === 1 && insertedText === '') {
    return { kind: 'deletion', operation: deleteBackward };
  }
  const substitution = KEYBOARD_SUBSTITUTIONS.find(
    (entry) => entry.removedText === removedText && entry.insertedText === insertedText,
  );
  return substitution
    ? { kind: 'character', operation: (state) => insertText(state, substitution.typedText) }
    : null;
}

/** Finds a key that the input received before it had the text, or the selection, of `state`. */
function findEarlyKeystroke(
  state: EditorState,
  staleInputState: EditorState,
  inputState: EditorState,
): Edit | null {
  const keystrokeOnStaleText = findKeystroke(staleInputState, inputState);
  if (keystrokeOnStaleText) return keystrokeOnStaleText;

  // When its text is replaced, an input keeps the caret's distance from the end.
  const distanceFromEnd = staleInputState.text.length - staleInputState.selection.start;
  const staleCaretState = createEditorState(state.text, state.text.length - distanceFromEnd);
  const keystroke = findKeystroke(staleCaretState, inputState);
  // A deletion there is more likely the Delete key at the right caret.
  return keystroke?.kind === 'deletion' ? null : keystroke;
}

/**
 * A text input reports only its new `inputState`, so the learner's action is inferred from it.
 * `staleInputState` is what the input held when the editor last changed `state` itself.
 */
export function inferEdit(
  state: EditorState,
  inputState: EditorState,
  staleInputState: EditorState | null,
): Edit {
  if (inputState.text === state.text) return { kind: 'command', operation: () => inputState };

  const keystroke =
    findKeystroke(state, inputState) ??
    (staleInputState && findEarlyKeystroke(state, staleInputState, inputState));
  if (keystroke) return keystroke;

  const { range, insertedText } = findReplacement(state, inputState);
  return {
    kind: 'command',
    operation: ({ text }) => {
      const pastedState = pasteText({ text, selection: range }, insertedText);
      return pastedState.text === inputState.text ? inputState : pastedState;
    },
  };
}
