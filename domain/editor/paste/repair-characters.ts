import { getLineEnd, getLineStart } from '@/domain/editor/editor-state';
import { getStateAfterLineBreak, scanLexeme } from '@/domain/syntax/scan-line';
import type { LexerState } from '@/domain/syntax/token';

/**
 * Each rule is tried on the text from a character that Python rejects outside strings and comments.
 * A literal in typographic quotes gets straight delimiters and keeps its contents. No pattern
 * searches past the next opener of its kind, which keeps the repair linear.
 */
const REPAIR_RULES: readonly (readonly [pattern: RegExp, opener: string, closer?: string])[] = [
  [/[“”„]{3}([^]*?)[“”„"]{3}/y, '"""', '"""'],
  [/[‘’‚]{3}([^]*?)[‘’‚']{3}/y, "'''", "'''"],
  [/[“”„]((?:\\"|“[^“”"\n]*”(?=[^”"\n]*[”"])|[^“”„"\n])*)[“”"]/y, '"', '"'],
  [/[‘’‚]((?:\\'|’(?=\w)|[^‘’‚'\n])*)[‘’']/y, "'", "'"],
  [/«([^«»"\n]*)»/y, '"', '"'],
  [/[“”„]/y, '"'],
  [/[‘’‚]/y, "'"],
  [/[\u00a0\u2000-\u200a\u202f\u205f\u3000]/y, ' '],
  [/[\u00ad\u200b\u200c\u200e\u200f\u2060\ufeff]/y, ''],
  [/[\v\u0085\u2028\u2029]/y, '\n'],
  [/[\u2010-\u2014\u2212]/y, '-'],
  [/…/y, '...'],
];

const STRING_PREFIX = /^(?:[bft]r|r[bft]|[rbuft])$/i;

function findRepair(source: string, offset: number): { text: string; endOffset: number } | null {
  for (const [pattern, opener, closer = ''] of REPAIR_RULES) {
    pattern.lastIndex = offset;
    const match = pattern.exec(source);
    if (match) return { text: opener + (match[1] ?? '') + closer, endOffset: pattern.lastIndex };
  }
  return null;
}

/**
 * Undoes what web pages and word processors do to the characters of code. The contents of strings
 * and comments are kept. `startState` and the returned `state` are the lexer's at the two ends.
 */
export function repairCharacters(
  source: string,
  startState: LexerState,
): { text: string; state: LexerState } {
  const parts: string[] = [];
  let state = startState;
  let offset = 0;

  while (offset < source.length) {
    const lineStart = getLineStart(source, offset);
    const lineEnd = getLineEnd(source, offset);
    const line = source.slice(lineStart, lineEnd);
    while (offset < lineEnd) {
      const lexeme = scanLexeme(line, offset - lineStart, state);
      const repair = lexeme.kind === 'invalid' ? findRepair(source, offset) : null;
      // The fields of a repaired f-string are code, which may need repairs of its own.
      const prefix = repair && STRING_PREFIX.test(parts[parts.length - 1] ?? '') ? parts.pop() : '';
      const result = repair
        ? repairCharacters(prefix + repair.text, state)
        : { text: lexeme.text, state: lexeme.nextState };
      parts.push(result.text);
      state = result.state;
      offset = repair ? repair.endOffset : offset + lexeme.text.length;
    }
    // A repaired triple-quoted literal can end on a later line.
    if (offset === lineEnd && lineEnd < source.length) {
      parts.push('\n');
      state = getStateAfterLineBreak(line, state);
      offset += 1;
    }
  }
  return { text: parts.join(''), state };
}
