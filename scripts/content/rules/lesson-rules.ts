import { PROJECTS_COURSE_ID } from '@/constants/courses';
import { createIssues, type ContentIssue } from '@/scripts/content/content-issue';
import { countLessonItems } from '@/scripts/content/count-content';
import type { LessonSource } from '@/scripts/content/schemas';

import { listLessonParts } from './content-parts';
import { checkUniqueness } from './shared-rules';
import { checkPart } from './step-rules';

const MIN_STEP_COUNT = 6;
const MAX_STEP_COUNT = 9;
const LESSON_MINIMUMS = { exercises: 2, quizzes: 2, cards: 3 };
const PROJECT_LESSON_MINIMUMS = { exercises: 3, quizzes: 1, cards: 2 };
const LESSON_XP = 10;
const CHECKPOINT_OR_PROJECT_XP = 20;

function checkCounts(lesson: LessonSource): string[] {
  const counts = countLessonItems([lesson]);
  const minimums =
    lesson.courseId === PROJECTS_COURSE_ID ? PROJECT_LESSON_MINIMUMS : LESSON_MINIMUMS;
  const messages = (['exercises', 'quizzes', 'cards'] as const)
    .filter((name) => counts[name] < minimums[name])
    .map((name) => `Too few ${name}: ${counts[name]}; the minimum is ${minimums[name]}`);

  const stepCount = lesson.steps.length;
  if (stepCount < MIN_STEP_COUNT || stepCount > MAX_STEP_COUNT) {
    messages.push(`Lesson has ${stepCount} steps; expected ${MIN_STEP_COUNT} to ${MAX_STEP_COUNT}`);
  }
  return messages;
}

function checkXp({ id, courseId, xp }: LessonSource): string[] {
  const expectedXp =
    courseId === PROJECTS_COURSE_ID || id.endsWith('-checkpoint')
      ? CHECKPOINT_OR_PROJECT_XP
      : LESSON_XP;
  return xp === expectedXp ? [] : [`xp is ${xp}; expected ${expectedXp}`];
}

function checkIds({ steps, cards }: LessonSource): string[] {
  const stepIds = steps.map((step) => step.id);
  const cardIds = cards.map((card) => card.id);
  return [
    ...checkUniqueness('step id', stepIds),
    ...checkUniqueness('card id', cardIds),
    ...cards
      .filter((card) => !stepIds.includes(card.stepId))
      .map((card) => `Unknown stepId "${card.stepId}" in card "${card.id}"`),
  ];
}

export function checkLesson(lesson: LessonSource, shouldVaryCases: boolean): ContentIssue[] {
  return [
    ...createIssues(lesson, [...checkCounts(lesson), ...checkXp(lesson), ...checkIds(lesson)]),
    ...listLessonParts(lesson).flatMap((part) => checkPart(part, shouldVaryCases)),
  ];
}
