import { createStepAttempt } from '@/domain/progress/lesson-progress';
import type { ChallengeOutline, CurriculumOutline } from '@/types/content';
import type { LearnerData, PracticeAttempt } from '@/types/learner';

export const NEW_PRACTICE_ATTEMPT: PracticeAttempt = { ...createStepAttempt(), passedCode: null };

export function listSolvedChallenges(
  curriculum: CurriculumOutline,
  practice: LearnerData['practice'],
): ChallengeOutline[] {
  return curriculum.challenges.filter(({ id }) => practice[id]?.passed);
}
