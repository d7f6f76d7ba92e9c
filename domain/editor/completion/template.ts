import { alignClause } from '@/domain/editor/blocks';
import { moveCaretToLineEnd } from '@/domain/editor/caret-moves';
import {
  getLineStart,
  insertText,
  replaceRange,
  type EditOperation,
  type EditorState,
} from '@/domain/editor/editor-state';
import { insertLineBreak } from '@/domain/editor/line-break';
import { LETTER_RANGES, splitWords } from '@/domain/syntax/python-names';

export interface Completion {
  label: string;
  operation: EditOperation;
}

/** Text to insert. `|` marks the caret, and a final line break acts as the Return key. */
export type Template = string;

const WORD_CHARACTER = new RegExp(`[${LETTER_RANGES}\\d]`);
const ASSIGNMENT_OR_COMPARISON = /^ *(?:[-+*/%<>=!]*=|[<>]) +/;

/** Returns the word characters directly before `offset`. */
export function getWordBefore(text: string, offset: number): string {
  let start = offset;
  while (WORD_CHARACTER.test(text.charAt(start - 1))) start -= 1;
  return text.slice(start, offset);
}

/** Parses a list in which `·` stands for a space. */
export function parseTemplates(list: string): Template[] {
  return splitWords(list).map((template) => template.replace(/·/g, ' '));
}

export function createCallTemplate(name: string): Template {
  return `${name}(|)`;
}

function getLabel(template: Template): string {
  return template.replace('|', '').trim();
}

function insertTemplate(state: EditorState, start: number, template: Template): EditorState {
  const { text, selection } = state;
  const [beforeCaret = '', afterCaret = ''] = template.replace(/\n$/, '').split('|');
  const range = { start, end: selection.end };
  const nextCharacter = text.charAt(selection.end);
  if (nextCharacter === '(') return replaceRange(text, range, beforeCaret.replace(/\(.*/, ''));
  // Before existing code, the closer belongs after that code and is left to the learner.
  if (WORD_CHARACTER.test(nextCharacter)) return replaceRange(text, range, beforeCaret);

  const newState = alignClause(replaceRange(text, range, beforeCaret, afterCaret));
  const isAtLineEnd = nextCharacter === '' || nextCharacter === '\n';
  return template.endsWith('\n') && isAtLineEnd ? insertLineBreak(newState) : newState;
}

/** Replaces the word before the caret. */
export function createWordCompletion(template: Template): Completion {
  return {
    label: getLabel(template),
    operation: (state) => {
      const { start } = state.selection;
      return insertTemplate(state, start - getWordBefore(state.text, start).length, template);
    },
  };
}

/**
 * Follows the operand before the caret, replacing any spaces already typed after it.
 * An assignment or comparison operator also replaces one that is directly after the caret.
 */
export function createOperatorCompletion(template: Template): Completion {
  return {
    label: getLabel(template),
    operation: (state) => {
      const { text, selection } = state;
      const lineStart = getLineStart(text, selection.start);
      const start = lineStart + text.slice(lineStart, selection.start).trimEnd().length;
      const nextOperator = ASSIGNMENT_OR_COMPARISON.exec(text.slice(selection.end))?.[0] ?? '';
      const end =
        selection.end + (ASSIGNMENT_OR_COMPARISON.test(template) ? nextOperator.length : 0);
      return insertTemplate({ text, selection: { start, end } }, start, template);
    },
  };
}

/** Inserts at the caret and replaces nothing. */
export function createLiteralCompletion(template: Template): Completion {
  return {
    label: getLabel(template),
    operation: (state) => insertTemplate(state, state.selection.start, template),
  };
}

/** Ends a block header from inside its last brackets, and starts the block. */
export const OPEN_BLOCK_COMPLETION: Completion = {
  label: ':',
  operation: (state) => insertLineBreak(insertText(moveCaretToLineEnd(state), ':')),
};
