import { z } from 'zod';

import { CHALLENGE_DIFFICULTIES } from '@/constants/challenges';
import type { ChallengeTrack } from '@/types/challenge';

import { exerciseFields } from './exercise-schemas';
import { code, id, markdown } from './field-schemas';
import { quizSchema } from './quiz-schemas';

/** In the order of the challenge list. */
export const CHALLENGE_TOPICS: Record<ChallengeTrack, string[]> = {
  everyday: ['Numbers', 'Text', 'Lists', 'Games', 'Dates and times', 'Objects'],
  work: ['Cleaning data', 'Reports', 'CSV files', 'Logs', 'JSON', 'Files and folders'],
  interview: [
    'Hashing',
    'Two pointers',
    'Stacks',
    'Binary search',
    'Recursion',
    'Trees',
    'Graphs',
    'Dynamic programming',
  ],
};

/** The drill items of the lesson `id`. */
export const drillSchema = z.strictObject({ id, items: z.array(quizSchema).min(1) });

export const challengeSchema = z
  .strictObject({
    ...exerciseFields,
    track: z.enum(['everyday', 'work', 'interview']),
    topic: z.string(),
    difficulty: z.enum(CHALLENGE_DIFFICULTIES),
    lessonIds: z.array(id).min(1).max(3),
    slowSolution: code.optional(),
    discussion: z.strictObject({ approach: markdown, cost: markdown, alternative: markdown }),
  })
  .refine(({ track, topic }) => CHALLENGE_TOPICS[track].includes(topic), {
    path: ['topic'],
    error: "Expected one of the track's CHALLENGE_TOPICS",
  });

export type DrillSource = z.output<typeof drillSchema> & { filePath: string };
export type ChallengeSource = z.output<typeof challengeSchema> & { filePath: string };
