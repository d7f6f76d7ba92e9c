import { referenceSchema } from '@/scripts/content/reference-schemas';

/** Returns an entry that satisfies every content rule, as `readContent` would. */
export function parseReferenceEntry(overrides = {}) {
  const entry = referenceSchema.parse({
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
    ...overrides,
  });
  return { ...entry, filePath: 'print.yaml' };
}
