import * as fc from 'fast-check';

import { typeCharacter } from '@/domain/editor/typing';
import { codeArbitrary } from '@/test/unit/syntax/code-arbitraries';

/** One `|` marks the caret; two mark a selection. */
export function parseState(notation) {
  const start = notation.indexOf('|');
  const end = Math.max(start, notation.lastIndexOf('|') - 1);
  return { text: notation.replaceAll('|', ''), selection: { start, end } };
}

export function formatState({ text, selection: { start, end } }) {
  const selectedText = start === end ? '' : `${text.slice(start, end)}|`;
  return `${text.slice(0, start)}|${selectedText}${text.slice(end)}`;
}

export function applyOperation(operation, notation) {
  return formatState(operation(parseState(notation)));
}

export function typeText(notation, text) {
  return formatState([...text].reduce(typeCharacter, parseState(notation)));
}

export const caretStateArbitrary = fc
  .tuple(codeArbitrary, codeArbitrary)
  .map((parts) => parseState(parts.join('|')));

export const stateArbitrary = fc.oneof(
  caretStateArbitrary,
  fc.tuple(codeArbitrary, codeArbitrary, codeArbitrary).map((parts) => parseState(parts.join('|'))),
);
