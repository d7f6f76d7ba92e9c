import * as fc from 'fast-check';

import { KEYS } from '@/components/editor/key-bar-layout';
import { getCompletions } from '@/domain/editor/completion/get-completions';
import { createEditorModel, reduceEditor } from '@/domain/editor/editor-reducer';
import { insertText } from '@/domain/editor/editor-state';
import { indentLines, outdentLines } from '@/domain/editor/indentation';
import { inferEdit } from '@/domain/editor/input-change';
import { insertLineBreak } from '@/domain/editor/line-break';
import { pasteText } from '@/domain/editor/paste/paste-text';
import { deleteBackward, typeCharacter } from '@/domain/editor/typing';
import { assertProperty, codeArbitrary } from '@/test/unit/syntax/code-arbitraries';

import { caretStateArbitrary, parseState, stateArbitrary } from './state-notation';

const OPERATIONS = [
  ...KEYS.flatMap(({ action }) => action.operation ?? []),
  insertLineBreak,
  deleteBackward,
];

function removeWhitespace(text) {
  return text.replace(/\s/g, '');
}

it('keeps the selection inside the text after any key or completion', () => {
  assertProperty(stateArbitrary, (state) => {
    const operations = [...OPERATIONS, ...getCompletions(state).map((entry) => entry.operation)];
    const invalidStates = operations
      .map((operation) => operation(state))
      .filter(
        ({ text, selection: { start, end } }) => start < 0 || start > end || end > text.length,
      );
    expect(invalidStates).toEqual([]);
  });
});

it.each([indentLines, outdentLines])('changes only whitespace in %p', (operation) => {
  assertProperty(stateArbitrary, (state) => {
    expect(removeWhitespace(operation(state).text)).toBe(removeWhitespace(state.text));
  });
});

it('changes only whitespace on Return', () => {
  assertProperty(caretStateArbitrary, (state) => {
    expect(removeWhitespace(insertLineBreak(state).text)).toBe(removeWhitespace(state.text));
  });
});

it('restores the state when backspace follows a letter', () => {
  assertProperty(caretStateArbitrary, (state) => {
    expect(deleteBackward(typeCharacter(state, 'x'))).toEqual(state);
  });
});

it('infers the typed key from the text and caret that an input reports', () => {
  assertProperty(stateArbitrary, fc.constantFrom(...'"()] \n:t'), (state, character) => {
    const inputState = insertText(state, character);
    fc.pre(inputState.text !== state.text);
    expect(inferEdit(state, inputState, null).operation(state)).toEqual(
      typeCharacter(state, character),
    );
  });
});

it('restores the text by undoing every edit', () => {
  assertProperty(codeArbitrary, fc.array(fc.constantFrom(...OPERATIONS)), (code, operations) => {
    const model = [
      ...operations.map((operation) => ({ type: 'operationRequested', operation })),
      ...operations.map(() => ({ type: 'undoRequested' })),
    ].reduce(reduceEditor, createEditorModel(code, code.length));
    expect(model.history.present.text).toBe(code);
  });
});

it('loses no letter of a paste', () => {
  assertProperty(caretStateArbitrary, codeArbitrary, (state, pastedText) => {
    expect(pasteText(state, pastedText).text.match(/\p{L}/gu)).toEqual(
      insertText(state, pastedText).text.match(/\p{L}/gu),
    );
  });
});

it('never rewrites the contents of a pasted string', () => {
  assertProperty(codeArbitrary, (contents) => {
    const code = `print("""${contents.replace(/["\\]/g, '\\$&')}""")`;
    expect(pasteText(parseState('|'), code).text).toBe(code);
  });
});
