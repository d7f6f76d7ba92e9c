import { getCaretContext, type CaretContext } from './caret-context';
import type { EditorState } from './editor-state';
import { getIndentWidth, reindentLines } from './indentation';

export interface OuterStatement {
  firstWord: string;
  indentWidth: number;
  lineIndex: number;
}

/** For each clause keyword, the clauses that it usually continues. */
export const PRECEDING_CLAUSES: ReadonlyMap<string, readonly string[]> = new Map([
  ['else', ['if', 'elif', 'except']],
  ['elif', ['if', 'elif']],
  ['except', ['try', 'except']],
  ['finally', ['try', 'except', 'else']],
  ['case', ['case']],
]);

const LOOP_KEYWORDS = ['for', 'while'];
const CLAUSE_START = /^ +(?:(else|finally|except):|(elif|except|case) )$/;

export function isLoop(statement: OuterStatement): boolean {
  return LOOP_KEYWORDS.includes(statement.firstWord);
}

/** Returns the statement above the caret's line, then each block header that encloses it. */
export function getOuterStatements({ lines, lineIndex }: CaretContext): OuterStatement[] {
  const statements: OuterStatement[] = [];
  let minIndentWidth = Infinity;
  for (let index = lineIndex - 1; index >= 0 && minIndentWidth > 0; index -= 1) {
    const line = lines[index];
    const match = line && !line.startState ? /^( *)(?=[^\s#)\]}])(\w*)/.exec(line.text) : null;
    const [, indent = '', firstWord = ''] = match ?? [];
    if (match && indent.length < minIndentWidth) {
      minIndentWidth = indent.length;
      statements.push({ firstWord, indentWidth: indent.length, lineIndex: index });
    }
  }
  return statements;
}

/** Aligns a just-typed `else:`, `elif `, `except`, `finally:` or `case ` with its statement. */
export function alignClause(state: EditorState): EditorState {
  const context = getCaretContext(state);
  const match = context.region === 'code' ? CLAUSE_START.exec(context.linePrefix) : null;
  const keyword = match?.[1] ?? match?.[2];
  if (!keyword) return state;

  const indentWidth = getIndentWidth(context.linePrefix);
  const header = getOuterStatements(context).find((statement) =>
    keyword === 'else' && isLoop(statement)
      ? statement.indentWidth === indentWidth
      : statement.indentWidth <= indentWidth &&
        PRECEDING_CLAUSES.get(keyword)?.includes(statement.firstWord),
  );
  return header ? reindentLines(state, () => header.indentWidth) : state;
}
