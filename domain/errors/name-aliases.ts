import cloneDeepWith from 'lodash/cloneDeepWith';

import type { PythonError } from '@/types/python';

import { scanProgram, unmaskText } from './scan-program';

const WORD = /\p{L}+/gu;
const NON_ASCII_CHARACTER = /[^ -~]/gu;
/** Consonants, so that an alias is unlikely to spell a word that a message uses. */
const ALIAS_LETTERS = 'qzjvhgmcpl';

export interface AliasedProgram {
  code: string;
  error: PythonError;
  /** Returns masked, aliased `source` as the learner wrote it. */
  restoreCode(source: string): string;
  /** Replaces the aliases in the code spans of `message` with the learner's words. */
  restoreNames(message: string): string;
}

function createAlias(word: string, offset: number): string {
  return word.replace(NON_ASCII_CHARACTER, (character) => {
    const letter = ALIAS_LETTERS.charAt((character.charCodeAt(0) + offset) % ALIAS_LETTERS.length);
    return character === character.toLowerCase() ? letter : letter.toUpperCase();
  });
}

function replaceWords(text: string, replacements: ReadonlyMap<string, string>): string {
  return text.replace(WORD, (word) => replacements.get(word) ?? word);
}

/**
 * Gives each non-ASCII word in a name an ASCII alias of the same length, because `\w` and `\b` in
 * the rules' patterns would otherwise split `año` into `a` and `o`.
 */
export function aliasNonAsciiNames(code: string, error: PythonError): AliasedProgram {
  const nameTokens = scanProgram(code).tokens.filter(({ kind }) => kind === 'name');
  const usedWords = new Set(code.match(WORD));
  const aliasesByWord = new Map<string, string>();
  const wordsByAlias = new Map<string, string>();
  for (const word of new Set(nameTokens.flatMap(({ text }) => text.match(WORD) ?? []))) {
    if (word.search(NON_ASCII_CHARACTER) < 0) continue;
    const alias = Array.from(ALIAS_LETTERS, (_, offset) => createAlias(word, offset)).find(
      (candidate) => !usedWords.has(candidate) && !wordsByAlias.has(candidate),
    );
    if (!alias) continue;
    aliasesByWord.set(word, alias);
    wordsByAlias.set(alias, word);
  }
  const restoreCode = (source: string): string => replaceWords(unmaskText(source), wordsByAlias);
  return {
    code: replaceWords(code, aliasesByWord),
    error: cloneDeepWith(error, (value) =>
      typeof value === 'string' ? replaceWords(value, aliasesByWord) : undefined,
    ),
    restoreCode,
    restoreNames: (message) => message.replace(/`[^`]*`/g, restoreCode),
  };
}
