import pick from 'lodash/pick';
import uniq from 'lodash/uniq';

import { extractLessonId } from '@/domain/curriculum';
import { joinSpanText } from '@/domain/inline-spans';
import type { ReferenceEntry, ReferenceSummary } from '@/types/reference';

export function summarizeEntry(entry: ReferenceEntry, lessonIds: string[]): ReferenceSummary {
  return {
    ...pick(entry, 'id', 'kind', 'topic', 'name', 'owner', 'signature', 'usageCount'),
    lessonIndex: entry.stepId ? lessonIds.indexOf(extractLessonId(entry.stepId)) : undefined,
    summaryText: joinSpanText(entry.summary),
    parameters: entry.parameters.map(({ label }) => ({ label })),
  };
}

export function listReferenceWords(entries: ReferenceEntry[]): string[] {
  const texts = entries.flatMap(({ summary, example }) => [
    ...summary.map(({ text }) => text),
    example.code,
  ]);
  return uniq(
    texts
      .join(' ')
      .toLowerCase()
      .match(/[a-z\d]+/g),
  );
}
