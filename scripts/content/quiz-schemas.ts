import { z } from 'zod';

import {
  code,
  createTransform,
  inlineMarkdown,
  markdown,
  output,
  plainText,
  stepFields,
} from './field-schemas';
import { parseInlineMarkdown } from './markdown';

// These limits keep the arrangements few enough for the content check to run every one.
const MAX_GAP_COUNT = 3;
const MAX_DISTRACTOR_COUNT = 3;
const MAX_MOVABLE_LINE_COUNT = 5;

const MAX_TILE_LENGTH = 18;

const tile = plainText.max(MAX_TILE_LENGTH).regex(/^.*$/, 'Expected one line');
const lines = code.transform((text) => text.split('\n'));

const quizFields = {
  ...stepFields,
  kind: z.literal('quiz').default('quiz'),
  body: markdown.default([]),
  stdin: z.string().optional(),
  explanation: plainText.pipe(inlineMarkdown),
};

const choiceSchema = z
  .strictObject({
    ...quizFields,
    format: z.literal('choice').optional(),
    code: code.optional(),
    isOutputPrediction: z.boolean().default(false),
    choices: z.array(output.min(1)).min(3).max(4),
    correctIndex: z.int().min(0),
    choiceExplanations: z.array(inlineMarkdown),
  })
  .transform(
    createTransform((quiz) => ({
      ...quiz,
      format: 'choice' as const,
      choices: quiz.choices.map((text) =>
        quiz.isOutputPrediction
          ? [{ text, style: 'code' as const }]
          : parseInlineMarkdown(text, '\n'),
      ),
    })),
  );

const fillGapsSchema = z
  .strictObject({
    ...quizFields,
    format: z.literal('fill-gaps'),
    title: plainText.default('Fill the gaps'),
    code,
    expectedOutput: output.min(1),
    answer: z.array(tile).min(1).max(MAX_GAP_COUNT),
    distractors: z.array(tile).min(1).max(MAX_DISTRACTOR_COUNT),
    otherAnswers: z.array(z.array(tile)).default([]),
  })
  .transform(({ answer, distractors, otherAnswers, ...quiz }) => ({
    ...quiz,
    tiles: [...answer, ...distractors],
    answers: [answer, ...otherAnswers],
  }));

const orderLinesSchema = z
  .strictObject({
    ...quizFields,
    format: z.literal('order-lines'),
    title: plainText.default('Order the lines'),
    leadingCode: lines.default([]),
    code: lines.pipe(z.array(code).min(3).max(MAX_MOVABLE_LINE_COUNT)),
    trailingCode: lines.default([]),
    expectedOutput: output.min(1),
    otherAnswers: z.array(z.array(z.int())).default([]),
  })
  .transform(({ leadingCode, code: tiles, trailingCode, otherAnswers, ...quiz }) => ({
    ...quiz,
    leadingLines: leadingCode,
    trailingLines: trailingCode,
    tiles,
    answers: [tiles, ...otherAnswers.map((order) => order.map((line) => tiles[line - 1] ?? ''))],
  }));

const selectLineSchema = z.strictObject({
  ...quizFields,
  format: z.literal('select-line'),
  title: plainText.default('Tap the faulty line'),
  code,
  expectedOutput: output.min(1),
  actualOutput: output,
  corrections: z.array(z.strictObject({ line: z.int().min(1), code })).min(1),
});

const matchPairsSchema = z.strictObject({
  ...quizFields,
  format: z.literal('match-pairs'),
  title: plainText.default('Match the pairs'),
  code: code.optional(),
  pairs: z
    .array(z.tuple([tile, tile]).transform(([expression, result]) => ({ expression, result })))
    .min(3)
    .max(4),
});

export const quizSchema = z.discriminatedUnion('format', [
  choiceSchema,
  fillGapsSchema,
  orderLinesSchema,
  selectLineSchema,
  matchPairsSchema,
]);

type AnyQuizSource = z.output<typeof quizSchema>;
export type QuizSource<Format = AnyQuizSource['format']> = Extract<
  AnyQuizSource,
  { format: Format }
>;
