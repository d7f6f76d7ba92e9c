import uniq from 'lodash/uniq';

import { getOuterStatements, type OuterStatement } from '@/domain/editor/blocks';
import type { CaretContext } from '@/domain/editor/caret-context';
import { getIndentWidth } from '@/domain/editor/indentation';
import type { Token } from '@/domain/syntax/token';

import type { ValueType } from './members';
import {
  findNames,
  getLineNames,
  getNearbyLines,
  type NameOccurrence,
  type NameRole,
} from './names';
import { getWordBefore } from './template';

export interface CompletionContext extends CaretContext {
  /** The part of a word that is typed before the caret. */
  prefix: string;
  /** `tokens` without the one that holds `prefix`. */
  precedingTokens: Token[];
  /** Every occurrence of a name near the caret, nearest first. */
  names: NameOccurrence[];
  indentWidth: number;
  outerStatements: OuterStatement[];
}

export function getCompletionContext(context: CaretContext): CompletionContext {
  const { linePrefix, tokens, region } = context;
  const prefix = getWordBefore(linePrefix, linePrefix.length);
  const precedingTokens = prefix && region === 'code' ? tokens.slice(0, -1) : tokens;
  return {
    ...context,
    prefix,
    precedingTokens,
    names: findNames(precedingTokens)
      .reverse()
      .concat(getNearbyLines(context).flatMap(getLineNames)),
    indentWidth: getIndentWidth(linePrefix),
    outerStatements: getOuterStatements(context),
  };
}

export function getNamesInRole(context: CompletionContext, role: NameRole): string[] {
  return uniq(context.names.filter((entry) => entry.role === role).map((entry) => entry.name));
}

export function getNameType(context: CompletionContext, name: string): ValueType | undefined {
  if (name === 'self') return 'instance';
  return context.names.find((entry) => entry.name === name && entry.valueType)?.valueType;
}

export function findEnclosingHeader(
  { outerStatements, indentWidth, lines }: CompletionContext,
  ...keywords: string[]
): string | undefined {
  const header = outerStatements.find(
    (statement) => statement.indentWidth < indentWidth && keywords.includes(statement.firstWord),
  );
  return header && lines[header.lineIndex]?.text;
}

/** A lower-case `prefix` matches either case, which saves the shift key. */
export function matchesPrefix(word: string, prefix: string): boolean {
  return word.startsWith(prefix) || word.slice(0, prefix.length).toLowerCase() === prefix;
}
