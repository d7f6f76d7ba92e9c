import once from 'lodash/once';

import type { ReferenceEntry } from '@/types/reference';

import { createReferenceIndex } from './lookup';

/** Grouped by topic. `npm run build:content` writes the file, which is evaluated on first use. */
export function loadReference(): ReferenceEntry[] {
  return require('@/generated/content/reference.json');
}

export const loadReferenceIndex = once(() => createReferenceIndex(loadReference()));
