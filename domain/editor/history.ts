import type { EditorState } from './editor-state';

const MAX_UNDO_STEP_COUNT = 100;

/** A `command` is anything but a plain keystroke: a key bar key, a completion, a paste. */
export type EditKind = 'character' | 'whitespace' | 'deletion' | 'command';

export interface History {
  past: readonly EditorState[];
  present: EditorState;
  future: readonly EditorState[];
  lastEditKind: EditKind;
}

export function createHistory(present: EditorState): History {
  return { past: [], present, future: [], lastEditKind: 'command' };
}

/** One undo step is a word with the whitespace after it, a run of deletions, or a command. */
function continuesUndoStep(lastEditKind: EditKind, kind: EditKind): boolean {
  if (kind === 'command') return false;
  return kind === lastEditKind || (kind === 'whitespace' && lastEditKind === 'character');
}

export function recordEdit(history: History, state: EditorState, kind: EditKind): History {
  if (state.text === history.present.text) {
    return { ...history, present: state, lastEditKind: 'command' };
  }
  const past = continuesUndoStep(history.lastEditKind, kind)
    ? history.past
    : [...history.past, history.present].slice(-MAX_UNDO_STEP_COUNT);
  return { past, present: state, future: [], lastEditKind: kind };
}

export function undoEdit(history: History): History {
  const present = history.past[history.past.length - 1];
  if (!present) return history;
  const future = [history.present, ...history.future];
  return { past: history.past.slice(0, -1), present, future, lastEditKind: 'command' };
}

export function redoEdit(history: History): History {
  const [present, ...future] = history.future;
  if (!present) return history;
  return { past: [...history.past, history.present], present, future, lastEditKind: 'command' };
}
