import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import type { ReferenceSummary } from '@/types/reference';

import { isCallable } from './entry';

/** Entries keyed by `name`. */
export type ReferenceIndex = ReadonlyMap<string, ReferenceSummary[]>;

const NAME_OR_CALL = /^(@)?(?:([\w.]*)\.)?(\w+)(\([^()]*\))?:?$/;

/** Omits terms, whose names are not code. */
export function createReferenceIndex(entries: ReferenceSummary[]): ReferenceIndex {
  const codeEntries = entries.filter(({ kind }) => kind !== 'term');
  return new Map(Object.entries(groupBy(codeEntries, 'name')));
}

/** The earliest taught first. */
function listEntriesByName(index: ReferenceIndex, name: string): ReferenceSummary[] {
  return sortBy(index.get(name), 'lessonIndex');
}

/** `receiver` can omit the owner's module, as `Path` does. */
export function hasOwner({ owner }: ReferenceSummary, receiver: string | undefined): boolean {
  return owner === receiver || (owner?.endsWith(`.${receiver}`) ?? false);
}

/**
 * The entries that `name()` or `receiver.name()` can call, the earliest taught first. A `receiver`
 * that is no known type or module leaves every member of that name, the methods first.
 */
export function findCallableEntries(
  index: ReferenceIndex,
  name: string,
  receiver?: string,
): ReferenceSummary[] {
  const entries = listEntriesByName(index, name).filter(isCallable);
  const exactEntries = entries.filter((entry) => hasOwner(entry, receiver));
  if (exactEntries.length > 0) return exactEntries;
  const members = entries.filter(({ owner }) => owner);
  return sortBy(members, ({ kind }) => kind !== 'method');
}

/** A bare `count`, `cat.name` or `job.log` is a variable or a file, not the member of that name. */
function findNamedEntries(
  index: ReferenceIndex,
  name: string,
  receiver?: string,
): ReferenceSummary[] {
  const isUnambiguous = receiver === undefined && !/^[a-z]/.test(name);
  return listEntriesByName(index, name).filter(
    (entry) => isUnambiguous || hasOwner(entry, receiver),
  );
}

/** The entry that inline `code` names: the one taught at `lessonIndex`, or else the earliest. */
export function findEntryForCode(
  index: ReferenceIndex,
  code: string,
  lessonIndex: number,
): ReferenceSummary | undefined {
  const [, decoratorSign, receiver, name = code, argumentList] = NAME_OR_CALL.exec(code) ?? [];
  const findEntries = decoratorSign || argumentList ? findCallableEntries : findNamedEntries;
  const entries = findEntries(index, name, receiver);
  // Outside the lesson that teaches `unittest.main`, a bare `main()` is the program's own.
  const isBareCall = argumentList && !decoratorSign && receiver === undefined;
  return (
    entries.find((entry) => entry.lessonIndex === lessonIndex) ??
    entries.find(({ kind }) => !isBareCall || kind !== 'function')
  );
}
