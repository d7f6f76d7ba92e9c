import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import once from 'lodash/once';

import type { ListSection } from '@/components/ui/grouped-list';
import { getCourse } from '@/domain/curriculum';
import { createSearchIndex, findDocuments } from '@/domain/search/search-index';
import { curriculum, loadSearchDocuments } from '@/services/curriculum';
import type { Lesson, SearchDocument } from '@/types/content';

export interface SearchResult {
  id: string;
  document: SearchDocument;
  lesson: Lesson;
}

const getSearchIndex = once(() => createSearchIndex(loadSearchDocuments()));

/** Results grouped by course. The course with the best match comes first. */
export function searchCurriculum(terms: string[]): ListSection<SearchResult>[] {
  const lessonsById = keyBy(curriculum.lessons, 'id');
  const results = findDocuments(getSearchIndex(), terms).flatMap((document, index) => {
    const lesson = lessonsById[document.lessonId];
    return lesson ? { id: String(index), document, lesson } : [];
  });
  return Object.entries(groupBy(results, (result) => result.lesson.courseId)).map(
    ([courseId, items]) => ({
      title: getCourse(curriculum, courseId).title,
      detail: String(items.length),
      items,
    }),
  );
}
