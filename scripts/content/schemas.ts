import { z } from 'zod';

import { parseArguments } from '@/domain/playground/parse-arguments';

import { exerciseSchema } from './exercise-schemas';
import {
  code,
  concept,
  id,
  inputFiles,
  markdown,
  plainText,
  programFields,
  stepFields,
} from './field-schemas';
import type { ChallengeSource, DrillSource } from './practice-schemas';
import { quizSchema } from './quiz-schemas';
import type { ReferenceSource } from './reference-schemas';

const textStepSchema = z.strictObject({ ...stepFields, kind: z.literal('text') });

const codeStepSchema = z.strictObject({
  ...stepFields,
  kind: z.literal('code'),
  ...programFields,
});

const stepSchema = z.discriminatedUnion('kind', [
  textStepSchema,
  codeStepSchema,
  quizSchema,
  exerciseSchema,
]);

export const lessonSchema = z.strictObject({
  id,
  title: plainText,
  xp: z.int(),
  introducedConcepts: z.array(concept).default([]),
  steps: z.array(stepSchema).min(1),
  cards: z.array(z.strictObject({ id, stepId: id, front: markdown, back: markdown })),
});

export const courseSchema = z.strictObject({
  id,
  order: z.int().min(1),
  title: plainText,
  topics: plainText,
  summary: plainText,
  modules: z.array(z.strictObject({ id, title: plainText, lessons: z.array(id).min(1) })).min(1),
});

export const exampleSchema = z.strictObject({
  id,
  theme: z.enum(['drawing', 'games', 'text', 'numbers', 'work', 'files']),
  title: plainText,
  summary: plainText,
  code,
  inputFiles,
  argumentText: z
    .string()
    .refine((text) => parseArguments(text) !== null, 'has an unclosed quote')
    .optional(),
  stdin: z.string().optional(),
});

export type StepSource = z.output<typeof stepSchema>;
export type CourseSource = z.output<typeof courseSchema> & { filePath: string };
export type ExampleSource = z.output<typeof exampleSchema> & { filePath: string };
export type LessonSource = z.output<typeof lessonSchema> & {
  filePath: string;
  courseId: string;
  moduleId: string;
};

/** The valid files under content/ that hold code. Lessons are in curriculum order. */
export interface ContentFiles {
  lessons: LessonSource[];
  examples: ExampleSource[];
  drills: DrillSource[];
  challenges: ChallengeSource[];
  reference: ReferenceSource[];
}

export interface ContentSource extends ContentFiles {
  courses: CourseSource[];
}
