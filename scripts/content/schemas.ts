import { z } from 'zod';

import { parseInlineMarkdown, parseMarkdown } from './markdown';

/** Adapts a throwing parser to a zod transform, so that its error is reported with a field path. */
function createTransform<Input, Output>(
  parse: (input: Input) => Output,
): (input: Input, context: z.RefinementCtx) => Output {
  return (input, context) => {
    try {
      return parse(input);
    } catch (error) {
      context.addIssue(error instanceof Error ? error.message : String(error));
      return z.NEVER;
    }
  };
}

const id = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Expected a kebab-case id');
const plainText = z.string().trim().min(1);
const output = z.string().overwrite((text) => text.trimEnd());
const code = output.min(1);
const markdown = plainText.transform(createTransform(parseMarkdown));
const inlineMarkdown = z.string().transform(createTransform(parseInlineMarkdown));
const inputFiles = z.record(z.string().min(1), z.string()).optional();
const concept = z
  .string()
  .regex(/^(syntax|builtin|module|method):[\w-]+$/, 'Expected a concept such as "syntax:dict"');

const stepFields = { id, title: plainText, body: markdown, inputFiles };

const textStepSchema = z.strictObject({ ...stepFields, kind: z.literal('text') });

const codeStepSchema = z.strictObject({
  ...stepFields,
  kind: z.literal('code'),
  code,
  stdin: z.string().optional(),
  expectedOutput: output.optional(),
  expectedError: plainText.optional(),
});

const quizStepSchema = z
  .strictObject({
    ...stepFields,
    kind: z.literal('quiz'),
    body: markdown.default([]),
    code: code.optional(),
    stdin: z.string().optional(),
    isOutputPrediction: z.boolean().default(false),
    choices: z.array(output.min(1)).min(3).max(4),
    correctIndex: z.int().min(0),
    explanation: plainText.pipe(inlineMarkdown),
    choiceExplanations: z.array(inlineMarkdown),
  })
  .transform(
    createTransform((step) => ({
      ...step,
      choices: step.choices.map((text) =>
        step.isOutputPrediction
          ? [{ text, style: 'code' as const }]
          : parseInlineMarkdown(text, '\n'),
      ),
    })),
  );

const testCaseSchema = z.strictObject({
  stdin: z.string().default(''),
  expectedStdout: output,
  hidden: z.boolean().default(false),
  setupCode: code.optional(),
  testCode: code.optional(),
  inputFiles,
});

const exerciseStepSchema = z.strictObject({
  ...stepFields,
  kind: z.literal('exercise'),
  basedOn: plainText.optional(),
  starterCode: z.string(),
  solution: code,
  incorrectSolutions: z.array(code).min(1),
  tests: z.array(testCaseSchema).min(1),
  hints: z.array(markdown).length(3),
  snippetTitle: plainText.optional(),
});

const stepSchema = z.discriminatedUnion('kind', [
  textStepSchema,
  codeStepSchema,
  quizStepSchema,
  exerciseStepSchema,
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
  theme: z.enum(['games', 'text', 'numbers', 'work']),
  title: plainText,
  summary: plainText,
  code,
  inputFiles,
  stdin: z.string().optional(),
});

export type StepSource = z.output<typeof stepSchema>;
export type QuizSource = z.output<typeof quizStepSchema>;
export type ExerciseSource = z.output<typeof exerciseStepSchema>;
export type CourseSource = z.output<typeof courseSchema> & { filePath: string };
export type ExampleSource = z.output<typeof exampleSchema> & { filePath: string };
export type LessonSource = z.output<typeof lessonSchema> & {
  filePath: string;
  courseId: string;
  moduleId: string;
};

/** The valid files under content/, each array in curriculum order. */
export interface ContentSource {
  courses: CourseSource[];
  lessons: LessonSource[];
  examples: ExampleSource[];
}
