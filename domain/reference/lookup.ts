import groupBy from 'lodash/groupBy';

import type { ReferenceSummary } from '@/types/reference';

/** Entries keyed by `name`. */
export type ReferenceIndex = ReadonlyMap<string, ReferenceSummary[]>;

const NAME_OR_CALL = /^(?:([\w.]*)\.)?(\w+)(\([^()]*\))?:?$/;

/** Omits terms, whose names are not code. */
export function createReferenceIndex(entries: ReferenceSummary[]): ReferenceIndex {
  const codeEntries = entries.filter(({ kind }) => kind !== 'term');
  return new Map(Object.entries(groupBy(codeEntries, 'name')));
}

/** `receiver` can omit the owner's module, as `Path` does. */
export function hasOwner({ owner }: ReferenceSummary, receiver: string | undefined): boolean {
  return owner === receiver || (owner?.endsWith(`.${receiver}`) ?? false);
}

/**
 * The entries that `name` or `receiver.name` can mean. A `receiver` that is no known type or module
 * leaves every member of that name.
 */
export function findEntries(
  index: ReferenceIndex,
  name: string,
  receiver?: string,
): ReferenceSummary[] {
  const entries = index.get(name) ?? [];
  const exactEntries = entries.filter((entry) => hasOwner(entry, receiver));
  return exactEntries.length > 0 ? exactEntries : entries.filter(({ owner }) => owner);
}

/** The entry that inline `code` names, if it names exactly one. */
export function findEntryForCode(
  index: ReferenceIndex,
  code: string,
): ReferenceSummary | undefined {
  const [, receiver, name = code, argumentList] = NAME_OR_CALL.exec(code) ?? [];
  const [entry, ...otherEntries] = findEntries(index, name, receiver);
  // A bare `count` or `items` is more often a variable than the member of that name.
  const isVariable = entry?.owner && receiver === undefined && !argumentList && /^[a-z]/.test(name);
  return otherEntries.length > 0 || isVariable ? undefined : entry;
}
