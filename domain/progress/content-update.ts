import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';

import { findAdjacentLesson } from '@/domain/curriculum';
import { PLAYGROUND_DRAFT_ID } from '@/domain/playground/drafts';
import { createReviewCard } from '@/domain/review/scheduling';
import type { CurriculumOutline, Lesson } from '@/types/content';
import type { LearnerData, LessonProgress, Timestamp } from '@/types/learner';

import { createLessonProgress } from './lesson-progress';

function dropOrphanedSteps(lesson: Lesson, progress: LessonProgress): LessonProgress {
  const stepIds = lesson.steps.map((step) => step.id);
  const hasCurrentStep =
    progress.currentStepId === null || stepIds.includes(progress.currentStepId);
  const hasEveryStep = Object.keys(progress.attempts).every((stepId) => stepIds.includes(stepId));
  if (hasCurrentStep && hasEveryStep) return progress;
  return {
    ...progress,
    currentStepId: hasCurrentStep ? progress.currentStepId : null,
    attempts: pick(progress.attempts, stepIds),
  };
}

/**
 * Drops records whose ids left the curriculum, gives completed lessons their new cards and records
 * the lesson after each as available, so that a later update cannot lock it.
 * Unchanged records keep their identity, so they are not written again.
 */
export function reconcileWithContent(
  data: LearnerData,
  curriculum: CurriculumOutline,
  now: Timestamp,
): LearnerData {
  const progress: LearnerData['progress'] = {};
  const cards: LearnerData['cards'] = {};
  const draftIds = new Set([PLAYGROUND_DRAFT_ID]);

  for (const lesson of curriculum.lessons) {
    const lessonProgress = data.progress[lesson.id];
    if (lessonProgress) progress[lesson.id] = dropOrphanedSteps(lesson, lessonProgress);
    const isCompleted = lessonProgress?.state === 'completed';
    const nextLesson = isCompleted && findAdjacentLesson(curriculum, lesson, 1);
    if (nextLesson) progress[nextLesson.id] ??= createLessonProgress();
    for (const step of lesson.steps) draftIds.add(step.id);
    for (const cardId of lesson.cardIds) {
      const card = data.cards[cardId];
      if (card || isCompleted) cards[cardId] = card ?? createReviewCard(cardId, now);
    }
  }

  const drafts = pickBy(data.drafts, (_draft, draftId) => draftIds.has(draftId));
  return { ...data, progress, cards, drafts };
}
