import { extractLessonId, findAdjacentLesson, getCourseLessons } from '@/domain/curriculum';
import { getFirstTryResult } from '@/domain/practice/answers';
import {
  calculateFirstTryShare,
  findUnfinishedStepId,
  getAttempt,
} from '@/domain/progress/lesson-progress';
import { calculateCompletion } from '@/domain/progress/unlocking';
import {
  calculateLessonAttemptXp,
  createLessonAward,
  createStepAward,
} from '@/domain/rewards/awards';
import type { AppThunk } from '@/store/create-store';
import { lessonCompleted } from '@/store/events';
import { selectLessonProgress } from '@/store/selectors';
import { firstTryAnswered } from '@/store/slices/answers';
import { celebrationsShown } from '@/store/slices/celebrations';
import { getCurrentTimestamp } from '@/store/slices/clock';
import { stepAnswered, stepOpened } from '@/store/slices/progress';
import type { Lesson, Step } from '@/types/content';
import type { LessonSummary } from '@/types/navigation';

import { grantRewards } from './rewards';

export function openStep(stepId: string): AppThunk {
  return (dispatch) => {
    dispatch(stepOpened({ stepId, now: getCurrentTimestamp() }));
  };
}

export function answerStep(step: Pick<Step, 'id' | 'kind'>, isCorrect: boolean): AppThunk {
  return (dispatch, getState) => {
    const lessonId = extractLessonId(step.id);
    // An answer in a completed lesson that was looked up must not move Home's Continue card.
    if (selectLessonProgress(getState(), lessonId).state !== 'completed') {
      dispatch(openStep(step.id));
    }
    // A whole program is checked after each requirement, so an incomplete one is not a failed try.
    if (!isCorrect && 'requirements' in step) return;
    const attempt = getAttempt(selectLessonProgress(getState(), lessonId), step.id);
    const result = getFirstTryResult(step, attempt, isCorrect);
    if (result !== null) {
      dispatch(
        firstTryAnswered({ itemId: step.id, isCorrect: result, now: getCurrentTimestamp() }),
      );
    }
    dispatch(stepAnswered({ stepId: step.id, isCorrect }));
    if (!isCorrect) return;
    const progress = selectLessonProgress(getState(), lessonId);
    dispatch(grantRewards(createStepAward(step, progress)));
  };
}

/** Changes nothing while a graded step of the lesson attempt is unfinished, and returns its id. */
export function completeLesson(
  lesson: Lesson,
): AppThunk<LessonSummary | { unfinishedStepId: string }> {
  return (dispatch, getState, { curriculum }) => {
    const progress = selectLessonProgress(getState(), lesson.id);
    const unfinishedStepId = findUnfinishedStepId(lesson, progress);
    if (unfinishedStepId) return { unfinishedStepId };

    const newCardCount = lesson.cardIds.filter((cardId) => !getState().cards[cardId]).length;
    const nextLessonId = findAdjacentLesson(curriculum, lesson, 1)?.id ?? null;
    dispatch(lessonCompleted({ lesson, nextLessonId, now: getCurrentTimestamp() }));
    // The summary shows every queued milestone itself, so that no toast covers it.
    const queuedMilestones = getState().celebrations.queue;
    dispatch(celebrationsShown(queuedMilestones));
    const award = createLessonAward(lesson, progress);
    const milestones = dispatch(grantRewards(award, { shouldQueueCelebrations: false }));
    const isReplay = progress.completionCount > 0;
    const courseLessons = getCourseLessons(curriculum, lesson.courseId);
    if (!isReplay && calculateCompletion(courseLessons, getState().progress).percent === 100) {
      milestones.push({ kind: 'course', courseId: lesson.courseId });
    }
    return {
      lessonId: lesson.id,
      isReplay,
      earnedXp: calculateLessonAttemptXp(lesson, progress),
      firstTryShare: calculateFirstTryShare(lesson, progress),
      newCardCount,
      milestones: [...queuedMilestones, ...milestones],
    };
  };
}
