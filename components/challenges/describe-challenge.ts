import { DIFFICULTY_NAMES } from '@/constants/challenges';
import { getLesson } from '@/domain/curriculum';
import type { ChallengeStatus } from '@/domain/practice/challenges';
import { curriculum } from '@/services/curriculum';

const STATE_NAMES = { new: 'New', started: 'Started', solved: 'Solved' };

export function describeChallenge({ difficulty, state, missingLessonId }: ChallengeStatus): string {
  const stateText =
    state === 'new' && missingLessonId !== undefined
      ? `Uses ${getLesson(curriculum, missingLessonId).title}`
      : STATE_NAMES[state];
  return `${DIFFICULTY_NAMES[difficulty]} · ${stateText}`;
}
