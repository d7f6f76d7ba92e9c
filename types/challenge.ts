import type { ChallengeOutline, ExerciseStep, MarkdownBlock } from './content';

export type ChallengeTrack = ChallengeOutline['track'];
export type ChallengeDifficulty = ChallengeOutline['difficulty'];

/** The fields that the challenge list needs. */
export interface ChallengeSummary extends ChallengeOutline {
  title: string;
  topic: string;
  starterCode: string;
}

/** An exercise outside the courses. */
export interface Challenge extends ChallengeSummary, ExerciseStep {
  /** Shown once the challenge is solved. */
  discussion: Record<'approach' | 'cost' | 'alternative', MarkdownBlock[]>;
}
