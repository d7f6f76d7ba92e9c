import { challengeSchema, drillSchema } from '@/scripts/content/practice-schemas';

import { createExercise } from './content-fixtures';

// Each builder returns a YAML document, or part of one, that satisfies every content rule.

const ITEM_FIELDS = { id: 'item', explanation: 'Because.' };

export function createFillGaps(overrides = {}) {
  return {
    ...ITEM_FIELDS,
    format: 'fill-gaps',
    code: 'print(____ - ____)',
    answer: ['5', '2'],
    distractors: ['1'],
    expectedOutput: '3',
    ...overrides,
  };
}

export function createOrderLines(overrides = {}) {
  return {
    ...ITEM_FIELDS,
    format: 'order-lines',
    code: 'a = 1\na += 1\nprint(a)',
    expectedOutput: '2',
    ...overrides,
  };
}

export function createSelectLine(overrides = {}) {
  return {
    ...ITEM_FIELDS,
    format: 'select-line',
    code: 'a = "x"\nprint("a")',
    expectedOutput: 'x',
    actualOutput: 'a',
    corrections: [{ line: 2, code: 'print(a)' }],
    ...overrides,
  };
}

export function createMatchPairs(overrides = {}) {
  return {
    ...ITEM_FIELDS,
    format: 'match-pairs',
    code: 'word = "ab"',
    pairs: [
      ['word[0]', '"a"'],
      ['print(word)', 'ab'],
      ['word[2]', 'IndexError'],
    ],
    ...overrides,
  };
}

export function createChallenge(overrides = {}) {
  return createExercise({
    track: 'everyday',
    topic: 'Text',
    difficulty: 'easy',
    lessonIds: ['first'],
    solution: '# 1\n# 2\n# 3\n# 4\nprint(input())',
    tests: [...'abcde'].map((stdin) => ({ stdin, expectedStdout: stdin, hidden: stdin === 'e' })),
    discussion: createDiscussion('print(input(""))'),
    ...overrides,
  });
}

export function createDiscussion(alternativeCode) {
  return {
    approach: 'Echo.',
    cost: 'One step.',
    alternative: `~~~python\n${alternativeCode}\n~~~`,
  };
}

/** Returns the file as `readContent` would. */
export function parseDrill(items, id = 'first') {
  return { ...drillSchema.parse({ id, items }), filePath: `${id}.yaml` };
}

/** Returns the file as `readContent` would. */
export function parseChallenge(overrides = {}) {
  return { ...challengeSchema.parse(createChallenge(overrides)), filePath: 'echo.yaml' };
}
