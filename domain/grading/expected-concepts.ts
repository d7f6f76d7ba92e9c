import type { ExpectedConcepts } from '@/types/content';

export function hasExpectedConcepts(
  usedConcepts: string[],
  { anyOf, noneOf = [] }: ExpectedConcepts,
): boolean {
  const isUsed = (concept: string): boolean => usedConcepts.includes(concept);
  return (anyOf?.some(isUsed) ?? true) && !noneOf.some(isUsed);
}
