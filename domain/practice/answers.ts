import { toLocalDate } from '@/domain/dates';
import type { Step } from '@/types/content';
import type { AnswerRecord, LearnerData, LocalDate, StepAttempt, Timestamp } from '@/types/learner';

/** The correct answers, each on a later day, after which a mistake leaves the list. */
export const REQUIRED_CORRECTION_COUNT = 2;

export interface Mistake {
  /** A step id or a drill item id. */
  id: string;
  pendingCorrectionCount: number;
  /** False on the day of the latest answer, when a correct one would not count. */
  isDue: boolean;
}

/**
 * What an answer says about the learner, given the `attempt` before it; null when it says nothing.
 * A quiz counts at its first answer. An exercise counts when it passes, and is incorrect if it
 * needed the solution. A whole program never counts, because it is too long to repeat as a mistake.
 */
export function getFirstTryResult(
  step: Pick<Step, 'kind'>,
  attempt: StepAttempt,
  isCorrect: boolean,
): boolean | null {
  if ('requirements' in step) return null;
  if (step.kind === 'quiz') return attempt.attempts === 0 ? isCorrect : null;
  return isCorrect && !attempt.passed ? !attempt.hasUsedSolution : null;
}

/** An item keeps one record, however often it is answered. */
export function recordAnswer(
  previous: AnswerRecord | undefined,
  isCorrect: boolean,
  now: Timestamp,
): AnswerRecord {
  const date = toLocalDate(now);
  let pendingCorrectionCount = previous?.pendingCorrectionCount ?? 0;
  if (!isCorrect) pendingCorrectionCount = REQUIRED_CORRECTION_COUNT;
  else if (pendingCorrectionCount > 0 && previous?.date !== date) pendingCorrectionCount -= 1;
  return { isCorrect, answeredAt: now, date, pendingCorrectionCount };
}

/** The oldest first. */
export function listMistakes(answers: LearnerData['answers'], today: LocalDate): Mistake[] {
  return Object.values(answers)
    .flatMap((lessonAnswers) => Object.entries(lessonAnswers))
    .filter(([, record]) => record.pendingCorrectionCount > 0)
    .sort(([, first], [, second]) => Date.parse(first.answeredAt) - Date.parse(second.answeredAt))
    .map(([id, { pendingCorrectionCount, date }]) => ({
      id,
      pendingCorrectionCount,
      isDue: date !== today,
    }));
}
