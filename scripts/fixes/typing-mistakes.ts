import upperFirst from 'lodash/upperFirst';

import { getLineTokens, splitSourceLines } from '@/domain/syntax/source-lines';
import type { Token } from '@/domain/syntax/token';

/** A token whose `start` is an offset in the whole program. */
interface SourceToken extends Token {
  /** The text before the token on its line. */
  before: string;
}

type PickItem = <Item>(items: ArrayLike<Item>) => Item;

/** Returns the mistyped text of `token`, or a falsy value when the mistake cannot occur in it. */
type Mistype = (token: SourceToken, pickItem: PickItem) => { text: string } | false | undefined;

const FOREIGN_SPELLINGS = new Map(
  Object.entries({
    and: ['&&'],
    or: ['||'],
    not: ['!'],
    elif: ['else if', 'elseif', 'elsif'],
    def: ['function', 'func'],
    except: ['catch'],
    raise: ['throw'],
    True: ['true'],
    False: ['false'],
    None: ['null', 'nil'],
    '!=': ['<>', '!=='],
    '==': ['==='],
    append: ['push'],
  }),
);

function misspellWord(word: string, pickItem: PickItem): string {
  const index = pickItem(Array.from(word.slice(1), (_, position) => position));
  const [head, first, second, tail] = [
    word.slice(0, index),
    word.charAt(index),
    word.charAt(index + 1),
    word.slice(index + 2),
  ];
  const letter = pickItem('abcdefghijklmnopqrstuvwxyz');
  return head + pickItem([second + first, first, first + first + second, first + letter]) + tail;
}

function isBracket({ kind, text }: Token, brackets: string): boolean {
  return kind !== 'string' && text.length === 1 && brackets.includes(text);
}

function isName({ kind, text }: Token): boolean {
  return (kind === 'name' || kind === 'builtin') && text.length > 2;
}

function isIndentation({ kind, before }: SourceToken): boolean {
  return kind === 'whitespace' && before === '';
}

const MISTYPES: Record<string, Mistype> = {
  'missing colon': ({ kind, text }) => kind === 'operator' && text === ':' && { text: '' },
  'extra colon': ({ kind, text }) =>
    kind === 'operator' && ':)]'.includes(text) && { text: `${text}:` },
  'missing closing bracket': (token) => isBracket(token, ')]}') && { text: '' },
  'missing opening bracket': (token) => isBracket(token, '([{') && { text: '' },
  'extra bracket': (token) => isBracket(token, '()[]{}') && { text: token.text.repeat(2) },
  'missing quote': ({ kind, text }, pickItem) =>
    kind === 'string' && { text: text.replace(pickItem([/["']/, /["']$/]), '') },
  'extra quote': ({ kind, text }, pickItem) =>
    kind === 'string' && { text: text.replace(pickItem([/["']/, /["']$/]), '$&$&') },
  '= for ==': ({ kind, text }) => kind === 'operator' && text === '==' && { text: '=' },
  'misspelt name': (token, pickItem) =>
    isName(token) && { text: misspellWord(token.text, pickItem) },
  'capitalised name': (token) => isName(token) && { text: upperFirst(token.text) },
  'misspelt keyword': ({ kind, text }, pickItem) =>
    kind === 'keyword' && { text: misspellWord(text, pickItem) },
  'capitalised keyword': ({ kind, text }) => kind === 'keyword' && { text: upperFirst(text) },
  "another language's spelling": ({ kind, text }, pickItem) => {
    const spellings = FOREIGN_SPELLINGS.get(text);
    return kind !== 'string' && spellings && { text: pickItem(spellings) };
  },
  'too little indentation': (token, pickItem) =>
    isIndentation(token) && { text: token.text.slice(pickItem([1, 2, 4, 4])) },
  'too much indentation': ({ before, text }, pickItem) =>
    before === '' && { text: ' '.repeat(pickItem([1, 2, 4, 4])) + text },
};

export const MISTAKE_NAMES = Object.keys(MISTYPES);

function listTokens(code: string): SourceToken[] {
  let lineOffset = 0;
  return splitSourceLines(code).flatMap((line) => {
    const tokens = getLineTokens(line).map((token) => ({
      ...token,
      start: lineOffset + token.start,
      before: line.text.slice(0, token.start),
    }));
    lineOffset += line.text.length + 1;
    return tokens;
  });
}

/** Returns `code` with the mistake `mistakeName` at a random token, or null if none can have it. */
export function injectMistake(
  code: string,
  mistakeName: string,
  pickItem: PickItem,
): string | null {
  const programs = listTokens(code).flatMap((token) => {
    const mistake = MISTYPES[mistakeName]?.(token, pickItem);
    if (!mistake || mistake.text === token.text) return [];
    return code.slice(0, token.start) + mistake.text + code.slice(token.start + token.text.length);
  });
  return programs.length > 0 ? pickItem(programs) : null;
}
