import { PROJECTS_COURSE_ID } from '@/constants/courses';
import { createIssues, type ContentIssue } from '@/scripts/content/content-issue';
import { countLessonItems } from '@/scripts/content/count-content';
import type { LessonSource } from '@/scripts/content/schemas';

import { listLessonParts } from './content-parts';
import { checkUniqueness } from './shared-rules';
import { checkPart } from './step-rules';

const MIN_STEP_COUNT = 6;
const MAX_STEP_COUNT = 9;
const LESSON_TYPES = {
  ordinary: { xp: 10, minimums: { exercises: 2, quizzes: 2, cards: 3 } },
  checkpoint: { xp: 20, minimums: { exercises: 2, quizzes: 2, cards: 3 } },
  project: { xp: 20, minimums: { exercises: 3, quizzes: 1, cards: 2 } },
  program: { xp: 20, minimums: { exercises: 1, quizzes: 1, cards: 2 } },
};

function getLessonType(lesson: LessonSource): keyof typeof LESSON_TYPES {
  if (countLessonItems([lesson]).programs > 0) return 'program';
  if (lesson.courseId === PROJECTS_COURSE_ID) return 'project';
  return lesson.id.endsWith('-checkpoint') ? 'checkpoint' : 'ordinary';
}

function checkCounts(lesson: LessonSource): string[] {
  const counts = countLessonItems([lesson]);
  const { minimums } = LESSON_TYPES[getLessonType(lesson)];
  const messages = (['exercises', 'quizzes', 'cards'] as const)
    .filter((name) => counts[name] < minimums[name])
    .map((name) => `Too few ${name}: ${counts[name]}; the minimum is ${minimums[name]}`);

  const stepCount = lesson.steps.length;
  if (stepCount < MIN_STEP_COUNT || stepCount > MAX_STEP_COUNT) {
    messages.push(`Lesson has ${stepCount} steps; expected ${MIN_STEP_COUNT} to ${MAX_STEP_COUNT}`);
  }
  return messages;
}

function checkXp(lesson: LessonSource): string[] {
  const expectedXp = LESSON_TYPES[getLessonType(lesson)].xp;
  return lesson.xp === expectedXp ? [] : [`xp is ${lesson.xp}; expected ${expectedXp}`];
}

function checkProgramPosition({ id, steps }: LessonSource): string[] {
  const allowedStep = id.endsWith('-program') ? steps.at(-1) : undefined;
  return steps
    .filter((step) => step.kind === 'exercise' && step.requirements && step !== allowedStep)
    .map((step) => `Step "${step.id}" has requirements, so it must end a "-program" lesson`);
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
    ...createIssues(lesson, [
      ...checkCounts(lesson),
      ...checkXp(lesson),
      ...checkIds(lesson),
      ...checkProgramPosition(lesson),
    ]),
    ...listLessonParts(lesson).flatMap((part) => checkPart(part, shouldVaryCases)),
  ];
}
