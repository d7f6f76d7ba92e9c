import sortBy from 'lodash/sortBy';

import { CHALLENGE_DIFFICULTIES } from '@/constants/challenges';
import type { ChallengeSummary } from '@/types/challenge';
import type { CurriculumOutline } from '@/types/content';
import type { LearnerData, PracticeAttempt } from '@/types/learner';

type ChallengeState = 'new' | 'started' | 'solved';

export interface ChallengeStatus extends ChallengeSummary {
  state: ChallengeState;
  /** The last of `lessonIds` that the learner has not completed. */
  missingLessonId: string | undefined;
}

function getChallengeState(starterCode: string, attempt?: PracticeAttempt): ChallengeState {
  if (attempt?.passed) return 'solved';
  return (attempt?.code ?? starterCode) === starterCode ? 'new' : 'started';
}

export function listChallengeStatuses(
  challenges: ChallengeSummary[],
  { progress, practice }: Pick<LearnerData, 'progress' | 'practice'>,
): ChallengeStatus[] {
  return challenges.map((challenge) => ({
    ...challenge,
    state: getChallengeState(challenge.starterCode, practice[challenge.id]),
    missingLessonId: challenge.lessonIds.findLast((id) => progress[id]?.state !== 'completed'),
  }));
}

export function countSolvedChallenges(challenges: ChallengeStatus[]): number {
  return challenges.filter(({ state }) => state === 'solved').length;
}

function hasMissingLesson({ missingLessonId }: ChallengeStatus): boolean {
  return missingLessonId !== undefined;
}

/** Sorts by completed lessons first, then by difficulty, then by the index of the last lesson. */
function rankUnsolvedChallenges(
  curriculum: CurriculumOutline,
  challenges: ChallengeStatus[],
): ChallengeStatus[] {
  const curriculumLessonIds = curriculum.lessons.map(({ id }) => id);
  return sortBy(
    challenges.filter(({ state }) => state !== 'solved'),
    hasMissingLesson,
    ({ difficulty }) => CHALLENGE_DIFFICULTIES.indexOf(difficulty),
    ({ lessonIds }) => curriculumLessonIds.indexOf(lessonIds.at(-1) ?? ''),
  );
}

/** Prefers a started challenge. Undefined when all `challenges` are solved. */
export function recommendChallenge(
  curriculum: CurriculumOutline,
  challenges: ChallengeStatus[],
): ChallengeStatus | undefined {
  const rankedChallenges = rankUnsolvedChallenges(curriculum, challenges);
  return rankedChallenges.find(({ state }) => state === 'started') ?? rankedChallenges[0];
}

/** Stays in the topic of `previous`, or else in its track, unless that needs a missing lesson. */
export function recommendNextChallenge(
  curriculum: CurriculumOutline,
  challenges: ChallengeStatus[],
  previous: ChallengeSummary,
): ChallengeStatus | undefined {
  return sortBy(
    rankUnsolvedChallenges(curriculum, challenges),
    hasMissingLesson,
    ({ track }) => track !== previous.track,
    ({ topic }) => topic !== previous.topic,
  )[0];
}
