import { createEditorModel, reduceEditor } from '@/domain/editor/editor-reducer';

import { formatState, parseState } from './state-notation';

const UNDO = { type: 'undoRequested' };
const REDO = { type: 'redoRequested' };

/** Each string in `steps` is what the text input reports after a change. */
function runSteps(initialNotation, ...steps) {
  const { text, selection } = parseState(initialNotation);
  return [{ type: 'selectionChanged', selection }, ...steps]
    .map((step) =>
      typeof step === 'string' ? { type: 'inputChanged', inputState: parseState(step) } : step,
    )
    .reduce(reduceEditor, createEditorModel(text, 0));
}

function getResult(...steps) {
  return formatState(runSteps(...steps).history.present);
}

describe('input changes', () => {
  it.each([
    ['types over a closer', ['f(|)', 'f()|)'], 'f()|'],
    ['reads a deletion before the caret as backspace', ['    |    ', '   |    '], '|    '],
    ['reads a deletion after the caret as Delete', ['    |    ', '    |   '], '    |   '],
    ['deletes only the closer on Delete in a new pair', ['f|', 'f(|', 'f(|'], 'f(|'],
    ['wraps a selection that a quote replaced', ['|ab|', '"|'], '"|ab|"'],
    ['undoes a smart dash', ['a -|', 'a —|'], 'a --|'],
    ['undoes the full stop shortcut', ['a |', 'a. |'], 'a  |'],
    ['undoes the full stop shortcut in two events', ['a |', 'a.|', 'a. |'], 'a  |'],
    ['accepts a keyboard suggestion', ['prnt|', 'print |'], 'print |'],
    ['normalises a paste over a selection', ['|print(1)|', 'print(“hi”)|'], 'print("hi")|'],
    ['does not indent a paste', ['|', 'if a:\n    b\n|'], 'if a:\n    b\n|'],
  ])('%s', (_title, steps, expected) => expect(getResult(...steps)).toBe(expected));
});

describe('a key pressed before the input has the previous edit', () => {
  it.each([
    ['keeps the indentation', ['if a:|', 'if a:\n|', 'if a:\nb|', 'if a:\nbc|'], 'if a:\n    bc|'],
    ['keeps a type-over', ['f(|)', 'f()|)', 'f():|)'], 'f():|'],
    ['goes inside a pair whose caret is not set yet', ['f|', 'f(|', 'f()a|'], 'f(a|)'],
  ])('%s', (_title, steps, expected) => expect(getResult(...steps)).toBe(expected));
});

describe('undo', () => {
  it.each([
    ['removes one word', ['|', 'a|', 'a |', 'a b|', 'a bc|', UNDO], 'a |'],
    ['restores a run of deletions', ['abc|', 'ab|', 'a|', UNDO], 'abc|'],
    ['is reversed by redo', ['|', 'a|', UNDO, REDO], 'a|'],
    ['has no redo after a new edit', ['|', 'a|', UNDO, 'b|', REDO], 'b|'],
    ['does nothing without an edit', ['a|', UNDO], 'a|'],
  ])('%s', (_title, steps, expected) => expect(getResult(...steps)).toBe(expected));

  it('stops where the caret was moved', () => {
    const caretMove = { type: 'selectionChanged', selection: { start: 0, end: 0 } };
    expect(getResult('|', 'a|', caretMove, 'b|a', UNDO)).toBe('|a');
  });
});

describe('length limit', () => {
  const code = 'a'.repeat(49_999);

  it('accepts the 50,000th character', () => {
    expect(runSteps(`${code}|`, `${code}b|`).history.present.text).toHaveLength(50_000);
  });

  it('refuses the whole of an edit that passes it', () => {
    expect(runSteps(`${code}|`, `${code}bc|`).history.present.text).toHaveLength(49_999);
  });

  it('counts an automatic closer', () => {
    expect(runSteps(`${code}|`, `${code}(|`).isEditRefused).toBe(true);
  });

  it('clears the refusal on the next edit', () => {
    expect(runSteps(`${code}|`, `${code}bc|`, `${code}d|`).isEditRefused).toBe(false);
  });
});
