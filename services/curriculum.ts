// `npm run build:content` writes the required files. Metro evaluates a module on its first
// `require`, so only the outline is loaded at start-up. Unlike `import`, `require` also keeps tsc
// from inferring types from the JSON.
import memoize from 'lodash/memoize';

import type { SearchIndex } from '@/domain/search/search-index';
import type { Challenge, ChallengeSummary } from '@/types/challenge';
import type {
  CurriculumOutline,
  ExamplePreview,
  ExampleProgram,
  LessonContent,
  QuizStep,
} from '@/types/content';
import type { ReferenceEntry } from '@/types/reference';
import type { SearchDocument } from '@/types/search';

export const curriculum: CurriculumOutline = require('@/generated/content/outline.json');

/** The JSON text of each record, keyed by its id. */
type RecordTable = Record<string, string>;

/** Returns a function that parses one record, and keeps it, without parsing the rest of its table. */
function createRecordLoader<Value>(
  loadTable: (id: string) => RecordTable | undefined,
): (id: string) => Value {
  return memoize((id: string): Value => {
    const json = loadTable(id)?.[id];
    if (json === undefined) throw new Error(`No bundled content for id "${id}"`);
    return JSON.parse(json);
  });
}

// Metro resolves literal paths only, so each course has its own entry.
const COURSE_LOADERS: Record<string, () => RecordTable> = {
  basics: () => require('@/generated/content/courses/basics.json'),
  'control-flow': () => require('@/generated/content/courses/control-flow.json'),
  'data-structures': () => require('@/generated/content/courses/data-structures.json'),
  'object-oriented': () => require('@/generated/content/courses/object-oriented.json'),
  'files-errors-modules': () => require('@/generated/content/courses/files-errors-modules.json'),
  projects: () => require('@/generated/content/courses/projects.json'),
};

export const loadLessonContent = createRecordLoader<LessonContent>((lessonId) => {
  const lesson = curriculum.lessons.find(({ id }) => id === lessonId);
  return lesson && COURSE_LOADERS[lesson.courseId]?.();
});

/** In curriculum order: each lesson, then its steps, then its cards. Then challenges and entries. */
export function loadSearchDocuments(): SearchDocument[] {
  return require('@/generated/content/search.json');
}

export function loadSearchIndex(): SearchIndex {
  return require('@/generated/content/search-index.json');
}

export const loadReferenceEntry = createRecordLoader<ReferenceEntry>(() =>
  require('@/generated/content/reference.json'),
);

/** Grouped by theme, shortest program first. */
export function loadExamplePrograms(): ExampleProgram[] {
  return require('@/generated/content/examples.json');
}

/** Keyed by example id. */
export function loadExamplePreviews(): Record<string, ExamplePreview> {
  return require('@/generated/content/example-previews.json');
}

export const loadDrillItem = createRecordLoader<QuizStep>(() =>
  require('@/generated/content/drills.json'),
);

/** Keyed by drill item id. */
export function loadDrillFormats(): Record<string, QuizStep['format']> {
  return require('@/generated/content/drill-formats.json');
}

/** In the order of the challenge list: by track and topic, the easiest first. */
export function loadChallengeSummaries(): ChallengeSummary[] {
  return require('@/generated/content/challenge-summaries.json');
}

export const loadChallenge = createRecordLoader<Challenge>(() =>
  require('@/generated/content/challenges.json'),
);
