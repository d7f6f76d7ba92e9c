import memoize from 'lodash/memoize';
import once from 'lodash/once';

import type { ReferenceEntry } from '@/types/reference';

import { loadReference } from './load-reference';

export const listModules = once(() => loadReference().filter(({ kind }) => kind === 'module'));

/** `owner` is the qualified name of a type or module. */
export const listMembers = memoize((owner: string): ReferenceEntry[] =>
  loadReference().filter((entry) => entry.owner === owner),
);
