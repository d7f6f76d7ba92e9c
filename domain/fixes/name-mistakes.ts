import words from 'lodash/words';

import { isName } from '@/domain/errors/expressions';
import type { Correction } from '@/domain/errors/rule';
import { countEdits } from '@/domain/errors/spelling';
import { regex, type Statement } from '@/domain/errors/statements';
import type { PythonError } from '@/types/python';

import type { FixSite } from './fix-site';
import type { MistakeKind } from './mistake-kind';
import { isCommonWord, isLibraryName } from './vocabulary';

/** Outweighs what is implausible in either line, so that the definition is the one corrected. */
const DEFINITION_COST = -10;

/** True when another name in scope is as close to the misspelt name as the advised one is. */
export function hasRivalName(
  { statement }: FixSite,
  { oldText, newText }: Correction,
  error: PythonError,
): boolean {
  if (error.typeName !== 'NameError') return false;
  // Python does not report the variables of a comprehension.
  const loopNames = statement?.tokens.filter(({ previous }) => previous?.text === 'for') ?? [];
  const maxEditCount = Math.min(countEdits(oldText, newText), 1);
  return [...error.variables.map(({ name }) => name), ...loopNames.map(({ text }) => text)].some(
    (name) => name !== newText && name !== oldText && countEdits(oldText, name) <= maxEditCount,
  );
}

/** Higher for the spelling that the learner more likely meant. */
function rateSpelling(name: string, useCount: number, isClass: boolean): number {
  const hasUsualCase = /^[A-Z][a-z]/.test(name) === isClass;
  return useCount + Number(hasUsualCase) + Number(words(name).every(isCommonWord));
}

/** Detects that the failing line is right, and the name's only other occurrence is the typo. */
export function findMisspeltDefinition(
  { statements, programLines }: FixSite,
  correction: Correction,
): MistakeKind | undefined {
  const usedName = correction.oldText.replace(/^\./, '');
  const definedName = correction.newText.replace(/^\./, '');
  if (!isName(usedName) || !isName(definedName) || isLibraryName(definedName)) return undefined;
  const listUses = (name: string): Statement[] =>
    statements.flatMap((statement) =>
      statement.text
        .split(/\W/)
        .filter((word) => word === name)
        .map(() => statement),
    );
  const [definition, ...otherUses] = listUses(definedName);
  if (!definition || otherUses.length > 0 || /^(?:import|from) /.test(definition.text))
    return undefined;
  const isClass = definition.text.startsWith('class ');
  if (
    rateSpelling(usedName, listUses(usedName).length, isClass) <=
    rateSpelling(definedName, 1, isClass)
  )
    return undefined;

  const { lineNumber } = definition;
  const text = (programLines[lineNumber - 1] ?? '').replace(regex`\b${definedName}\b`, usedName);
  if (text === programLines[lineNumber - 1]) return undefined;
  return {
    wording: {
      title: 'Misspelt name',
      message: `Your program asks for \`${usedName}\`, but line ${lineNumber} calls it \`${definedName}\`. Spell it the same way everywhere.`,
      entryId: 'name-error',
    },
    listEdits: () => [{ lineNumber, statementLineNumber: lineNumber, text, cost: DEFINITION_COST }],
  };
}
