import { getCaretContext, type CaretContext } from './caret-context';
import type { EditorState } from './editor-state';
import { getIndentWidth, INDENT_WIDTH, reindentLines } from './indentation';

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
/** `case` is also a valid name, so it is a clause only once its colon is typed. */
const CLAUSE_START = /^ +(?:(?:else|finally|except|case [^=].*):|(?:elif|except) )$/;

function isLoop(statement: OuterStatement): boolean {
  return LOOP_KEYWORDS.includes(statement.firstWord);
}

/** Returns the statement above the caret's line, then each block header that encloses it. */
export function getOuterStatements({ lines, lineIndex }: CaretContext): OuterStatement[] {
  const statements: OuterStatement[] = [];
  let minIndentWidth = Infinity;
  for (let index = lineIndex - 1; index >= 0 && minIndentWidth > 0; index -= 1) {
    const line = lines[index];
    const match =
      line && !line.startState ? /^( *)(?=[^\s#)\]}])(?:async )?(\w*)/.exec(line.text) : null;
    const [, indent = '', firstWord = ''] = match ?? [];
    if (match && indent.length < minIndentWidth) {
      minIndentWidth = indent.length;
      statements.push({ firstWord, indentWidth: indent.length, lineIndex: index });
    }
  }
  return statements;
}

/** Returns each indentation that a statement on the caret's line can have. */
export function getOpenBlockWidths(context: CaretContext): number[] {
  const statements = getOuterStatements(context);
  const widths = statements.map((statement) => statement.indentWidth);
  const [previous] = statements;
  const opensBlock =
    previous && /[:([{] *(?:#.*)?$/.test(context.lines[previous.lineIndex]?.text ?? '');
  return opensBlock ? [previous.indentWidth + INDENT_WIDTH, ...widths] : widths;
}

/** Returns the statement that a clause `keyword`, typed at `indentWidth`, belongs to. */
function findClauseOwner(
  statements: OuterStatement[],
  keyword: string,
  indentWidth: number,
): OuterStatement | undefined {
  return statements.find((statement) => {
    if (keyword === 'else' && isLoop(statement)) return statement.indentWidth === indentWidth;
    if (keyword === 'case' && statement.firstWord === 'match')
      return statement.indentWidth < indentWidth;
    return (
      statement.indentWidth <= indentWidth &&
      PRECEDING_CLAUSES.get(keyword)?.includes(statement.firstWord)
    );
  });
}

/** Aligns a just-typed `else:`, `elif `, `except`, `finally:` or `case …:` with its statement. */
export function alignClause(state: EditorState): EditorState {
  const context = getCaretContext(state);
  const { linePrefix, tokens, region } = context;
  const [keyword] = tokens;
  if (region !== 'code' || keyword?.kind !== 'keyword' || !CLAUSE_START.test(linePrefix))
    return state;

  const owner = findClauseOwner(
    getOuterStatements(context),
    keyword.text,
    getIndentWidth(linePrefix),
  );
  // The first `case` is in the body of its `match`.
  return owner && owner.firstWord !== 'match'
    ? reindentLines(state, () => owner.indentWidth)
    : state;
}
