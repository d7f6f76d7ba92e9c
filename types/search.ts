import type { Step } from './content';

/** What a search result opens. */
export type SearchTarget =
  | { type: 'step'; lessonId: string; stepId: string }
  | { type: 'challenge'; challengeId: string }
  | { type: 'reference'; entryId: string; teachingStepId?: string };

/** One searchable lesson, step, card, challenge or reference entry. Backticks enclose code. */
export interface SearchDocument {
  kind: 'lesson' | Step['kind'] | 'card' | 'challenge' | 'reference';
  target: SearchTarget;
  title: string;
  /** Prose and code with collapsed whitespace; never hints, solutions or quiz explanations. */
  text: string;
}
