import omit from 'lodash/omit';
import pick from 'lodash/pick';

import { qualifyId } from '@/domain/curriculum';
import type { Challenge, ChallengeSummary } from '@/types/challenge';
import type { QuizStep } from '@/types/content';

import { compileExercise, compileQuiz } from './compile-lesson';
import type { ChallengeSource } from './practice-schemas';
import type { ContentSource, LessonSource } from './schemas';

export function compileDrillItems({ drills }: ContentSource, lessonId: string): QuizStep[] {
  const items = drills.find(({ id }) => id === lessonId)?.items ?? [];
  return items.map((item) => compileQuiz(item, qualifyId(lessonId, item.id)));
}

export function compileChallenge(challenge: ChallengeSource, lessons: LessonSource[]): Challenge {
  const { track, topic, difficulty, lessonIds, discussion, ...exercise } = challenge;
  return {
    ...compileExercise(omit(exercise, 'filePath', 'slowSolution'), challenge.id),
    track,
    topic,
    difficulty,
    lessonIds: lessons.map(({ id }) => id).filter((id) => lessonIds.includes(id)),
    discussion,
  };
}

export function summarizeChallenge(challenge: Challenge): ChallengeSummary {
  return pick(challenge, 'id', 'track', 'difficulty', 'lessonIds', 'title', 'topic', 'starterCode');
}
