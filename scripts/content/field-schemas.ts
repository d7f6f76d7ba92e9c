import { z } from 'zod';

import { parseInlineMarkdown, parseMarkdown } from './markdown';

/** Adapts a throwing parser to a zod transform, so that its error is reported with a field path. */
export function createTransform<Input, Output>(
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

export const id = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Expected a kebab-case id');
export const plainText = z.string().trim().min(1);
export const output = z.string().overwrite((text) => text.trimEnd());
export const code = output.min(1);
export const markdown = plainText.transform(createTransform(parseMarkdown));
export const inlineMarkdown = z.string().transform(createTransform(parseInlineMarkdown));
export const inputFiles = z.record(z.string().min(1), z.string()).optional();

export const stepFields = {
  id,
  title: plainText,
  body: markdown,
  inputFiles,
  pictureCode: code.optional(),
};

export const concept = z
  .string()
  .regex(
    /^(syntax|builtin|module|library|method):[\w.-]+$/,
    'Expected a concept such as "syntax:dict"',
  );

/** A whole program with the result that the content check verifies. */
export const programFields = {
  code,
  inputFiles,
  stdin: z.string().optional(),
  expectedOutput: output.optional(),
  expectedError: plainText.optional(),
};
