import { alignClause } from '@/domain/editor/blocks';
import { moveCaretToLineEnd } from '@/domain/editor/caret-moves';
import {
  getLineStart,
  insertText,
  replaceRange,
  type EditOperation,
  type EditorState,
  type TextRange,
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

/** Returns the word characters from `offset`. */
export function getWordAfter(text: string, offset: number): string {
  let end = offset;
  while (WORD_CHARACTER.test(text.charAt(end))) end += 1;
  return text.slice(offset, end);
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

function insertTemplate(text: string, range: TextRange, template: Template): EditorState {
  const [beforeCaret = '', afterCaret = ''] = template.replace(/\n$/, '').split('|');
  const nextCharacter = text.charAt(range.end);
  if (nextCharacter === '(') return replaceRange(text, range, beforeCaret.replace(/\(.*/, ''));
  // Before existing code, the closer belongs after that code and is left to the learner.
  if (WORD_CHARACTER.test(nextCharacter)) return replaceRange(text, range, beforeCaret);

  const newState = alignClause(replaceRange(text, range, beforeCaret, afterCaret));
  const isAtLineEnd = nextCharacter === '' || nextCharacter === '\n';
  return template.endsWith('\n') && isAtLineEnd ? insertLineBreak(newState) : newState;
}

/**
 * Replaces the word that the caret is in. With `isBeforeAnotherWord`, as in `in|input()`, the
 * letters after the caret stay, unless they are the rest of `template`.
 */
export function createWordCompletion(template: Template, isBeforeAnotherWord: boolean): Completion {
  return {
    label: getLabel(template),
    operation: ({ text, selection }) => {
      const prefix = getWordBefore(text, selection.start);
      const suffix = prefix && getWordAfter(text, selection.end);
      const isSuffixKept = isBeforeAnotherWord && !template.includes(suffix, prefix.length);
      const start = selection.start - prefix.length;
      const end = selection.end + (isSuffixKept ? 0 : suffix.length);
      return insertTemplate(text, { start, end }, template);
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
      return insertTemplate(text, { start, end }, template);
    },
  };
}

/** Inserts at the caret and replaces nothing. */
export function createLiteralCompletion(template: Template): Completion {
  return {
    label: getLabel(template),
    operation: ({ text, selection }) => insertTemplate(text, selection, template),
  };
}

/** Ends a block header from inside its last brackets, and starts the block. */
export const OPEN_BLOCK_COMPLETION: Completion = {
  label: ':',
  operation: (state) => insertLineBreak(alignClause(insertText(moveCaretToLineEnd(state), ':'))),
};
