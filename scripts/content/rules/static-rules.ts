import difference from 'lodash/difference';

import { createIssues, type ContentIssue } from '@/scripts/content/content-issue';
import type { ContentSource, CourseSource } from '@/scripts/content/schemas';

import { checkCourses } from './course-rules';
import { checkLesson } from './lesson-rules';
import { checkChallenge, checkDrill } from './practice-rules';
import { checkConceptCoverage, checkReferenceEntries } from './reference-rules';
import { checkLineWidths, checkUniqueness } from './shared-rules';

const FIRST_INPUT_LESSON_ID = 'asking-with-input';

function listLessonIds(courses: CourseSource[]): string[] {
  return courses.flatMap((course) => course.modules).flatMap(({ lessons }) => lessons);
}

function checkOutlineIds(courses: CourseSource[]): string[] {
  const orders = courses.map((course) => course.order);
  const moduleIds = courses.flatMap((course) => course.modules).map(({ id }) => id);
  return [
    ...checkUniqueness('course order', orders),
    ...checkUniqueness('module id', moduleIds),
    ...checkUniqueness('lesson id', listLessonIds(courses)),
  ];
}

/** Reports each duplicate against the course that first repeats the value. */
function checkOutline(courses: CourseSource[]): ContentIssue[] {
  return courses.flatMap((course, index) => {
    const earlierCourses = courses.slice(0, index);
    const messages = checkOutlineIds([...earlierCourses, course]);
    return createIssues(course, difference(messages, checkOutlineIds(earlierCourses)));
  });
}

/** Applies the rules that need no interpreter. */
export function checkStaticRules(source: ContentSource): ContentIssue[] {
  const { courses, lessons, examples, drills, challenges } = source;
  const lessonIds = listLessonIds(courses);
  const firstInputIndex = lessonIds.indexOf(FIRST_INPUT_LESSON_ID);
  return [
    ...checkOutline(courses),
    ...checkCourses(courses, lessons),
    ...lessons.flatMap((lesson) =>
      checkLesson(lesson, lessonIds.indexOf(lesson.id) >= firstInputIndex),
    ),
    ...drills.flatMap((drill) => checkDrill(drill, lessons)),
    ...challenges.flatMap((challenge) => checkChallenge(challenge, lessonIds)),
    ...checkReferenceEntries(source),
    ...checkConceptCoverage(source),
    ...examples.flatMap((example) =>
      createIssues(example, checkLineWidths({ fieldName: 'code', code: example.code })),
    ),
  ];
}
