import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';

import { getLesson } from '@/domain/curriculum';
import type { Highlights } from '@/domain/search/excerpt';
import { rankDocuments } from '@/domain/search/rank-documents';
import { curriculum, loadSearchDocuments, loadSearchIndex } from '@/services/curriculum';
import type { SearchDocument } from '@/types/search';

export interface SearchResults {
  /** `id` is `reference`, `challenge` or a course id. */
  groups: { id: string; documents: SearchDocument[] }[];
  highlights: Highlights;
}

const getCourseId = memoize((lessonId: string) => getLesson(curriculum, lessonId).courseId);

/** The reference comes first, then the group with the best match. */
export function searchCurriculum(query: string): SearchResults {
  const { documents, ...highlights } = rankDocuments(
    loadSearchIndex(),
    loadSearchDocuments(),
    query,
  );
  const documentsByGroup = groupBy(documents, ({ target }) =>
    target.type === 'step' ? getCourseId(target.lessonId) : target.type,
  );
  return {
    groups: Object.entries(documentsByGroup).map(([id, group]) => ({ id, documents: group })),
    highlights,
  };
}
