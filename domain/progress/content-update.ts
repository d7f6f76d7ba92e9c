import compact from 'lodash/compact';
import difference from 'lodash/difference';
import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import union from 'lodash/union';

import { findAdjacentLesson } from '@/domain/curriculum';
import { extractProgram, hasUnsavedChanges, PLAYGROUND_DRAFT_ID } from '@/domain/playground/drafts';
import { getEntryDraftId } from '@/domain/reference/entry';
import { createReviewCard } from '@/domain/review/scheduling';
import type { CurriculumOutline } from '@/types/content';
import type { LearnerData, LessonProgress, Program, Timestamp } from '@/types/learner';

import { createLessonProgress, isGradedStep } from './lesson-progress';

const RECOVERED_SNIPPET_TITLE = 'Recovered code';

/** Every id that can key a progress record, an attempt, an answer or a draft. */
function collectContentIds({ lessons, challenges, referenceIds }: CurriculumOutline): Set<string> {
  return new Set([
    PLAYGROUND_DRAFT_ID,
    ...referenceIds.map(getEntryDraftId),
    ...challenges.map(({ id }) => id),
    ...lessons.flatMap(({ id, steps, drillItemIds }) => [
      id,
      ...steps.map((step) => step.id),
      ...drillItemIds,
    ]),
  ]);
}

/** A step that an update turns into a text keeps its id, but cannot be asked again. */
function collectAnswerableIds({ lessons }: CurriculumOutline): Set<string> {
  return new Set(
    lessons.flatMap(({ steps, drillItemIds }) => [
      ...steps.filter(isGradedStep).map(({ id }) => id),
      ...drillItemIds,
    ]),
  );
}

function pickByIds<Value>(records: Record<string, Value>, ids: Set<string>): Record<string, Value> {
  return pickBy(records, (_record, id) => ids.has(id));
}

function dropOrphanedSteps(progress: LessonProgress, contentIds: Set<string>): LessonProgress {
  const { currentStepId, attempts, passedCode } = progress;
  const stepIds = Object.keys({ ...attempts, ...passedCode });
  const hasCurrentStep = currentStepId === null || contentIds.has(currentStepId);
  if (hasCurrentStep && stepIds.every((id) => contentIds.has(id))) return progress;
  return {
    ...progress,
    currentStepId: hasCurrentStep ? currentStepId : null,
    attempts: pickByIds(attempts, contentIds),
    passedCode: pickByIds(passedCode, contentIds),
  };
}

function listExerciseCode({ attempts, passedCode }: LessonProgress): string[] {
  const typedCode = Object.values(attempts).flatMap(({ code, inactiveCode }) => [
    code,
    inactiveCode,
  ]);
  return union(compact(typedCode), Object.values(passedCode)).filter((code) => code.trim() !== '');
}

/** The code that the learner typed into the attempts and drafts that `keptData` lacks. */
function listOrphanedPrograms(data: LearnerData, keptData: LearnerData): Program[] {
  const title = RECOVERED_SNIPPET_TITLE;
  const programs: Program[] = [];
  for (const [recordId, progress] of Object.entries(data.progress)) {
    const keptProgress = keptData.progress[recordId] ?? createLessonProgress();
    if (keptProgress === progress) continue;
    for (const code of difference(listExerciseCode(progress), listExerciseCode(keptProgress))) {
      programs.push({ title, code });
    }
  }
  for (const [exerciseId, { code, passedCode }] of Object.entries(data.practice)) {
    if (keptData.practice[exerciseId]) continue;
    for (const text of union(compact([code, passedCode]))) programs.push({ title, code: text });
  }
  for (const [draftId, draft] of Object.entries(data.drafts)) {
    if (!keptData.drafts[draftId] && hasUnsavedChanges(draft)) {
      programs.push({ ...extractProgram(draft), title });
    }
  }
  return programs;
}

/**
 * Drops the records whose ids left the curriculum, and keeps their code as snippets. Gives completed
 * lessons their new cards and records the lesson after each as available, so that a later update
 * cannot lock it.
 */
export function reconcileWithContent(
  data: LearnerData,
  curriculum: CurriculumOutline,
  now: Timestamp,
  generateId: () => string,
): LearnerData {
  const contentIds = collectContentIds(curriculum);
  const answerableIds = collectAnswerableIds(curriculum);
  const progress = pickByIds(data.progress, contentIds);
  const cards: LearnerData['cards'] = {};

  for (const lesson of curriculum.lessons) {
    const lessonProgress = progress[lesson.id];
    if (lessonProgress) progress[lesson.id] = dropOrphanedSteps(lessonProgress, contentIds);
    const isCompleted = lessonProgress?.state === 'completed';
    const nextLesson = isCompleted && findAdjacentLesson(curriculum, lesson, 1);
    if (nextLesson) progress[nextLesson.id] ??= createLessonProgress();
    for (const cardId of lesson.cardIds) {
      const card = data.cards[cardId];
      if (card || isCompleted) cards[cardId] = card ?? createReviewCard(cardId, now);
    }
  }

  const keptData = {
    ...data,
    progress,
    cards,
    answers: mapValues(pickByIds(data.answers, contentIds), (lessonAnswers) =>
      Object.keys(lessonAnswers).every((id) => answerableIds.has(id))
        ? lessonAnswers
        : pickByIds(lessonAnswers, answerableIds),
    ),
    practice: pickByIds(data.practice, contentIds),
    drafts: pickByIds(data.drafts, contentIds),
  };
  const recoveredSnippets = listOrphanedPrograms(data, keptData).map((program) => ({
    ...program,
    id: generateId(),
    createdAt: now,
    updatedAt: now,
  }));
  return { ...keptData, snippets: { ...data.snippets, ...keyBy(recoveredSnippets, 'id') } };
}
