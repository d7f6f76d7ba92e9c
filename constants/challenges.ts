import type { ChallengeDifficulty, ChallengeTrack } from '@/types/challenge';

/** In ascending order. */
export const CHALLENGE_DIFFICULTIES = ['easy', 'medium', 'hard'] as const;

export const DIFFICULTY_NAMES: Record<ChallengeDifficulty, string> = {
  easy: 'Easy',
  medium: 'Medium',
  hard: 'Hard',
};

export const TRACK_NAMES: Record<ChallengeTrack, string> = {
  everyday: 'Everyday',
  work: 'At work',
  interview: 'Interview',
};
