import { extractLessonId } from '@/domain/curriculum';
import { findEntryForCode } from '@/domain/reference/lookup';
import { loadReferenceIndex } from '@/domain/reference/summaries';
import { curriculum } from '@/services/curriculum';

import { useAppNavigation } from './use-app-navigation';

/** Returns the press handler of inline `code`, or undefined when it is not a link. */
export type CodeLinkResolver = (code: string) => (() => void) | undefined;

export function useReferenceLinks(stepId: string): CodeLinkResolver {
  const navigation = useAppNavigation();
  const lessonId = extractLessonId(stepId);
  const lessonIndex = curriculum.lessons.findIndex(({ id }) => id === lessonId);
  return (code) => {
    const entry = findEntryForCode(loadReferenceIndex(), code, lessonIndex);
    return entry && (() => navigation.navigate('ReferenceEntry', { entryId: entry.id }));
  };
}
