import type { ChallengeOutline, ExerciseStep, MarkdownBlock } from './content';

export type ChallengeTrack = ChallengeOutline['track'];

/** An exercise outside the courses. */
export interface Challenge extends ChallengeOutline, ExerciseStep {
  topic: string;
  /** Shown once the challenge is solved. */
  discussion: Record<'approach' | 'cost' | 'alternative', MarkdownBlock[]>;
}
