import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import once from 'lodash/once';

import type { ListSection } from '@/components/ui/grouped-list';
import { getCourse, getLesson } from '@/domain/curriculum';
import { createSearchIndex, findDocuments } from '@/domain/search/search-index';
import { curriculum, loadSearchDocuments } from '@/services/curriculum';
import type { SearchDocument, SearchTarget } from '@/types/content';

interface SearchResult {
  id: string;
  document: SearchDocument;
}

const getSearchIndex = once(() => createSearchIndex(loadSearchDocuments()));

const getCourseTitle = memoize(
  (lessonId: string) => getCourse(curriculum, getLesson(curriculum, lessonId).courseId).title,
);

function getSectionTitle(target: SearchTarget): string {
  switch (target.type) {
    case 'step':
      return getCourseTitle(target.lessonId);
    case 'challenge':
      return 'Challenges';
  }
}

/** One section for each course and one for challenges. The one with the best match comes first. */
export function searchCurriculum(terms: string[]): ListSection<SearchResult>[] {
  const results = findDocuments(getSearchIndex(), terms).map((document, index) => ({
    id: String(index),
    document,
  }));
  return Object.entries(groupBy(results, ({ document }) => getSectionTitle(document.target))).map(
    ([title, items]) => ({ title, detail: String(items.length), items }),
  );
}
