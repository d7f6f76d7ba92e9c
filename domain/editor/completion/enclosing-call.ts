import { findOpenBracketIndex, getBracketBalance } from '@/domain/editor/brackets';
import type { CaretContext } from '@/domain/editor/caret-context';
import { getLineTokens } from '@/domain/syntax/source-lines';
import { isSignificantToken, type Token } from '@/domain/syntax/token';

/** Bound the work of one keystroke. */
const LINE_COUNT_ABOVE = 5;
const MAX_TOKEN_COUNT = 100;

export interface EnclosingCall {
  name: string;
  /** The token before the dot of a method call. */
  receiver?: Token;
  /** One item for each argument up to the caret's: its keyword, or null if it is positional. */
  keywords: (string | null)[];
}

function listKeywords(argumentTokens: Token[]): EnclosingCall['keywords'] {
  const startIndexes = [0];
  let depth = 0;
  argumentTokens.forEach((token, index) => {
    depth += getBracketBalance([token]);
    if (depth === 0 && token.kind === 'operator' && token.text === ',')
      startIndexes.push(index + 1);
  });
  return startIndexes.map((index) =>
    argumentTokens[index + 1]?.text === '=' ? (argumentTokens[index]?.text ?? null) : null,
  );
}

/** The innermost call whose brackets hold the caret. */
export function findEnclosingCall(context: CaretContext): EnclosingCall | null {
  const tokens = context.lines
    .slice(Math.max(0, context.lineIndex - LINE_COUNT_ABOVE), context.lineIndex)
    .flatMap((line) => getLineTokens(line).slice(-MAX_TOKEN_COUNT).filter(isSignificantToken))
    .concat(context.tokens)
    .slice(-MAX_TOKEN_COUNT);

  let index = findOpenBracketIndex(tokens);
  for (; index > 0; index = findOpenBracketIndex(tokens.slice(0, index))) {
    const callee = tokens[index - 1];
    if (tokens[index]?.text !== '(' || (callee?.kind !== 'name' && callee?.kind !== 'builtin'))
      continue;
    const previousText = tokens[index - 2]?.text;
    if (previousText === 'def' || previousText === 'class') return null;
    return {
      name: callee.text,
      receiver: previousText === '.' ? tokens[index - 3] : undefined,
      keywords: listKeywords(tokens.slice(index + 1)),
    };
  }
  return null;
}
