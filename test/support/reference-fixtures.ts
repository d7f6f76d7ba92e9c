import { referenceSchema } from '@/scripts/content/reference-schemas';

/** Returns an entry that satisfies every content rule and covers the concepts of `createLesson`. */
export function createReferenceEntry(overrides = {}) {
  return {
    id: 'print',
    kind: 'builtin',
    topic: 'Input and output',
    name: 'print',
    signature: 'print(*values, sep=" ")',
    summary: 'Shows values.',
    parameters: { '*values': 'The values.', 'sep=" "': 'The separator.' },
    example: { code: 'print(1)', expectedOutput: '1' },
    relatedIds: ['print'],
    stepId: 'first/intro',
    concepts: ['builtin:input'],
    ...overrides,
  };
}

/** Returns the entry as `readContent` would. */
export function parseReferenceEntry(overrides = {}) {
  return { ...referenceSchema.parse(createReferenceEntry(overrides)), filePath: 'print.yaml' };
}
