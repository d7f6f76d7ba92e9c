import memoize from 'lodash/memoize';
import once from 'lodash/once';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { hasOwner } from '@/domain/reference/lookup';
import { listMembers, listModules, loadReferenceSummaries } from '@/domain/reference/summaries';
import type { ReferenceSummary } from '@/types/reference';

import { createCallTemplate, type Template } from './template';

/** The owner of a value's members in the reference, where it has any. */
export type ValueType =
  | 'str'
  | 'list'
  | 'dict'
  | 'set'
  | 'io.TextIOWrapper'
  | 'turtle'
  | 'turtle.TurtleScreen'
  | 'number'
  | 'instance';

function sortByUsage(entries: ReferenceSummary[]): ReferenceSummary[] {
  return sortBy(entries, ({ usageCount = 0 }) => -usageCount);
}

function createMemberTemplate({ name, signature = '' }: ReferenceSummary): Template {
  if (signature.startsWith('@') || !signature.includes(`${name}(`)) return name;
  return signature.endsWith('()') ? `${name}()` : createCallTemplate(name);
}

/** The members of the type or module `receiver`, the most used first. */
export const getOwnerTemplates = memoize((receiver: string): Template[] =>
  sortByUsage(loadReferenceSummaries().filter((entry) => hasOwner(entry, receiver))).map(
    createMemberTemplate,
  ),
);

/** The methods of every type, the most used first. */
export const getMethodTemplates = once((): Template[] =>
  uniq(
    sortByUsage(loadReferenceSummaries().filter(({ kind }) => kind === 'method')).map(
      createMemberTemplate,
    ),
  ),
);

/** The names that can be imported from `moduleName`, or without it the modules. */
export function getImportableNames(moduleName?: string): Template[] {
  const entries = moduleName
    ? listMembers(moduleName)
    : listModules().filter(({ owner }) => !owner);
  return sortByUsage(entries).map(({ name }) => name);
}
