import { z } from 'zod';

import type { ReferenceEntry } from '@/types/reference';

import { concept, id, inlineMarkdown, plainText, programFields } from './field-schemas';

/** In the order in which the reference is browsed. */
export const REFERENCE_TOPICS = [
  'Input and output',
  'Variables and types',
  'Numbers',
  'Strings',
  'Conditions',
  'Loops',
  'Functions',
  'Lists and tuples',
  'Dictionaries',
  'Sets',
  'Classes',
  'Errors',
  'Files',
  'Data formats',
  'Modules',
  'Randomness',
  'Dates and times',
  'Patterns',
  'Algorithms',
  'Testing',
  'Drawing',
] as const;

const sentence = plainText.pipe(inlineMarkdown);

export const referenceSchema = z.strictObject({
  id,
  kind: z.enum([
    'keyword',
    'operator',
    'syntax',
    'builtin',
    'method',
    'attribute',
    'module',
    'function',
    'class',
    'exception',
    'term',
  ]),
  topic: z.enum(REFERENCE_TOPICS),
  name: plainText,
  owner: plainText.optional(),
  signature: plainText.optional(),
  summary: sentence,
  parameters: z
    .record(z.string(), sentence)
    .default({})
    .transform((descriptions) =>
      Object.entries(descriptions).map(([label, description]) => ({ label, description })),
    ),
  example: z.strictObject(programFields),
  mistake: sentence.optional(),
  relatedIds: z.array(id).min(1).max(5),
  stepId: plainText.optional(),
  aliases: z.array(plainText).default([]),
  concepts: z.array(concept).default([]),
}) satisfies z.ZodType<ReferenceEntry>;

export type ReferenceSource = z.output<typeof referenceSchema> & { filePath: string };
