import { z } from 'zod';

import { MATCHING_PICTURE_STDOUT } from '@/domain/drawing/picture-test';

import {
  code,
  concept,
  id,
  inlineMarkdown,
  inputFiles,
  markdown,
  output,
  plainText,
  stepFields,
} from './field-schemas';

const outputCaseSchema = z.strictObject({
  isDrawing: z.undefined().optional(),
  stdin: z.string().default(''),
  expectedStdout: output,
  hidden: z.boolean().default(false),
  setupCode: code.optional(),
  testCode: code.optional(),
  inputFiles,
  timeoutExplanation: plainText.pipe(inlineMarkdown).optional(),
  requirementId: id.optional(),
});

const drawingCaseSchema = outputCaseSchema
  .omit({ expectedStdout: true, hidden: true })
  .extend({ isDrawing: z.literal(true) })
  .transform((testCase) => ({
    ...testCase,
    expectedStdout: MATCHING_PICTURE_STDOUT,
    hidden: false,
  }));

const testCaseSchema = z.discriminatedUnion('isDrawing', [outputCaseSchema, drawingCaseSchema]);

const expectedConceptsSchema = z
  .strictObject({
    anyOf: z.array(concept).min(1).optional(),
    noneOf: z.array(concept).min(1).optional(),
    message: plainText.pipe(inlineMarkdown),
  })
  .refine(({ anyOf, noneOf }) => anyOf ?? noneOf, 'Expected anyOf or noneOf');

const requirementsSchema = z
  .record(id, plainText.pipe(inlineMarkdown))
  .transform((descriptions) =>
    Object.entries(descriptions).map(([id, description]) => ({ id, description })),
  );

/** Shared by lesson exercises and challenges. */
export const exerciseFields = {
  ...stepFields,
  kind: z.literal('exercise').default('exercise'),
  starterCode: z.string(),
  solution: code,
  otherSolutions: z.array(code).default([]),
  incorrectSolutions: z.array(code).min(1),
  tests: z.array(testCaseSchema).min(1),
  hints: z.array(markdown).length(3),
};

export const exerciseSchema = z.strictObject({
  ...exerciseFields,
  basedOn: plainText.optional(),
  snippetTitle: plainText.optional(),
  requirements: requirementsSchema.optional(),
  expectedConcepts: expectedConceptsSchema.optional(),
});

export type ExerciseSource = z.output<typeof exerciseSchema>;
