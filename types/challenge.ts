import type { ExerciseStep, MarkdownBlock } from './content';

export type ChallengeTrack = 'everyday' | 'work' | 'interview';
export type ChallengeDifficulty = 'easy' | 'medium' | 'hard';

/** An exercise outside the courses. Its `id` is its file's name, with no lesson prefix. */
export interface Challenge extends ExerciseStep {
  track: ChallengeTrack;
  topic: string;
  difficulty: ChallengeDifficulty;
  /** The lessons that it relies on, in curriculum order. */
  lessonIds: string[];
  /** Shown once the challenge is solved. */
  discussion: Record<'approach' | 'cost' | 'alternative', MarkdownBlock[]>;
}
