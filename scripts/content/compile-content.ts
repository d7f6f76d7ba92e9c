import { createHash } from 'node:crypto';

import omit from 'lodash/omit';
import pick from 'lodash/pick';

import type { Challenge } from '@/types/challenge';
import type {
  CurriculumOutline,
  ExampleProgram,
  Lesson,
  LessonContent,
  QuizStep,
} from '@/types/content';
import type { ReferenceEntry } from '@/types/reference';
import type { SearchDocument } from '@/types/search';

import { compileLesson } from './compile-lesson';
import { compileChallenge, compileDrillItems } from './compile-practice';
import { compileReference } from './compile-reference';
import type { ContentSource, LessonSource } from './schemas';
import { createSearchDocuments } from './search-documents';

const CONTENT_VERSION_LENGTH = 12;

export interface CompiledContent {
  outline: CurriculumOutline;
  /** Keyed by course id, then by lesson id. */
  courseContents: Record<string, Record<string, LessonContent>>;
  searchDocuments: SearchDocument[];
  examples: ExampleProgram[];
  drillItems: QuizStep[];
  challenges: Challenge[];
  reference: ReferenceEntry[];
}

function getCourseLessons(source: ContentSource, courseId: string): LessonSource[] {
  return source.lessons.filter((lesson) => lesson.courseId === courseId);
}

function createLessonOutline(source: ContentSource, lesson: LessonSource, index: number): Lesson {
  const { steps, cards } = compileLesson(lesson);
  return {
    id: lesson.id,
    courseId: lesson.courseId,
    moduleId: lesson.moduleId,
    order: index + 1,
    title: lesson.title,
    xp: lesson.xp,
    steps: steps.map(({ id, kind }) => ({ id, kind })),
    cardIds: cards.map((card) => card.id),
    drillItemIds: compileDrillItems(source, lesson.id).map((item) => item.id),
  };
}

function createOutline(source: ContentSource): Omit<CurriculumOutline, 'contentVersion'> {
  return {
    courses: source.courses.map((course) => ({
      ...omit(course, 'filePath', 'modules'),
      moduleIds: course.modules.map(({ id }) => id),
    })),
    modules: source.courses.flatMap(({ id: courseId, modules }) =>
      modules.map(({ id, title }, index) => ({ id, courseId, order: index + 1, title })),
    ),
    lessons: source.courses.flatMap(({ id }) =>
      getCourseLessons(source, id).map((lesson, index) =>
        createLessonOutline(source, lesson, index),
      ),
    ),
    challenges: source.challenges.map((challenge) =>
      pick(compileChallenge(challenge, source.lessons), 'id', 'track', 'difficulty', 'lessonIds'),
    ),
    referenceIds: source.reference.map(({ id }) => id),
  };
}

function compileCourse(lessons: LessonSource[]): Record<string, LessonContent> {
  return Object.fromEntries(lessons.map((lesson) => [lesson.id, compileLesson(lesson)]));
}

export function compileContent(source: ContentSource): CompiledContent {
  const content = {
    outline: createOutline(source),
    courseContents: Object.fromEntries(
      source.courses.map(({ id }) => [id, compileCourse(getCourseLessons(source, id))]),
    ),
    searchDocuments: createSearchDocuments(source),
    examples: source.examples.map((example) => omit(example, 'filePath', 'stdin')),
    drillItems: source.lessons.flatMap(({ id }) => compileDrillItems(source, id)),
    challenges: source.challenges.map((challenge) => compileChallenge(challenge, source.lessons)),
    reference: compileReference(source),
  };
  const hash = createHash('sha256').update(JSON.stringify(content)).digest('hex');
  return {
    ...content,
    outline: { contentVersion: hash.slice(0, CONTENT_VERSION_LENGTH), ...content.outline },
  };
}
