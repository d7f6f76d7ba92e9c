import { formatIssue } from '@/scripts/content/content-issue';
import { checkDynamicRules } from '@/scripts/content/rules/dynamic-rules';
import {
  createCard,
  createCodeStep,
  createContentFiles,
  createExample,
  createExercise,
  createQuiz,
  createTextStep,
  parseLesson,
} from '@/test/support/content-fixtures';
import { FakePythonRunner } from '@/test/support/fake-python-runner';
import { setUpPython } from '@/test/support/real-python';
import { parseReferenceEntry } from '@/test/support/reference-fixtures';

const python = setUpPython();

const DIVISION_ERROR = 'ZeroDivisionError: division by zero';
const ENDLESS_OUTPUT = 'while True: print(1)';

function createFences(code, output) {
  return `~~~python\n${code}\n~~~\n\n~~~output\n${output}\n~~~`;
}

async function checkLesson(overrides, runner = python.runner) {
  const issues = await checkDynamicRules(
    runner,
    createContentFiles({ lessons: [parseLesson(overrides)] }),
  );
  return issues.map(formatIssue);
}

it.each([
  ['an exercise', createExercise()],
  [
    'a transcript',
    createCodeStep({
      code: 'print("Hi", input("Name: "))',
      stdin: 'Ana',
      expectedOutput: 'Name: Ana\nHi Ana',
    }),
  ],
  ['an expected error', createCodeStep({ code: 'print(1)\n1 / 0', expectedError: DIVISION_ERROR })],
  ['a predicted exception', createQuiz({ code: '1 + "a"', choices: ['TypeError', '1a', '2'] })],
  ['a prediction without its prompt', createQuiz({ code: 'print(input("N: "))', stdin: '1' })],
  ['a fenced error', createTextStep({ body: createFences('1 / 0', DIVISION_ERROR) })],
  [
    'a fence that uses input files',
    createTextStep({
      body: createFences('import tools', '1'),
      inputFiles: { 'tools.py': 'print(1)' },
    }),
  ],
])('accepts %s', async (_, step) => {
  expect(await checkLesson({ steps: [step] })).toEqual([]);
});

it.each([
  ['expectedOutput is "2", but the program gave "1"', createCodeStep({ expectedOutput: '2' })],
  [
    'Expected status "completed", but code ended with status "error"',
    createCodeStep({ code: 'x' }),
  ],
  ['Expected status "error"', createCodeStep({ expectedError: DIVISION_ERROR })],
  ['expectedError is', createCodeStep({ code: 'print(1)\nx', expectedError: DIVISION_ERROR })],
  ['output fence is "2"', createTextStep({ body: createFences('print(1)', '2') })],
  ['output fence is "3"', createExercise({ hints: ['A.', 'B.', createFences('print(1)', '3')] })],
  ['python fence ended with status', createTextStep({ body: createFences(ENDLESS_OUTPUT, '1') })],
  ['The correct choice is "1", but the program gave "9"', createQuiz({ code: 'print(9)' })],
  ['choices.1 is marked wrong but is the output', createQuiz({ code: 'print(2)' })],
  ['code ended with status "output_limit"', createQuiz({ code: ENDLESS_OUTPUT })],
  ['solution fails tests.1: expectedStdout is "b"', createExercise({ solution: 'print("a")' })],
  ['solution fails tests.0: ended with status "error"', createExercise({ solution: '1 / 0' })],
  ['starterCode passes every test case', createExercise({ starterCode: 'print(input())' })],
  ['incorrectSolutions.0 passes', createExercise({ incorrectSolutions: ['print(input())'] })],
  [
    "On Run, without a case's setupCode",
    createExercise({ solution: 'print(n)', tests: [{ setupCode: 'n = 1', expectedStdout: '1' }] }),
  ],
])('reports: %s', async (message, step) => {
  expect(await checkLesson({ steps: [step] })).toContainEqual(
    expect.stringContaining(`first.yaml: step "${step.id}": ${message}`),
  );
});

it('reports a wrong output fence on a card', async () => {
  const cards = [createCard({ back: createFences('print(1)', '2') })];
  expect(await checkLesson({ cards })).toEqual([
    'first.yaml: card "card": output fence is "2", but the program gave "1"',
  ]);
});

it('does not take a crashed run as proof that code is rejected', async () => {
  const runner = new FakePythonRunner();
  runner.defaultScript = { status: 'crashed' };
  expect(await checkLesson({ steps: [createExercise()] }, runner)).toContain(
    'first.yaml: step "echo": starterCode was not graded: crashed',
  );
});

it('reports a Playground example that does not complete on its sample stdin', async () => {
  const examples = [createExample({ filePath: 'dice.yaml', code: 'input()\ninput()', stdin: 'a' })];
  expect(await checkDynamicRules(python.runner, createContentFiles({ examples }))).toEqual([
    { filePath: 'dice.yaml', message: expect.stringContaining('EOFError') },
  ]);
});

describe('a reference entry', () => {
  const maxEntry = { name: 'max', parameters: { 'key=None': 'The key.' } };

  async function listMessages(overrides) {
    const files = createContentFiles({ reference: [parseReferenceEntry(overrides)] });
    return (await checkDynamicRules(python.runner, files)).map(({ message }) => message);
  }

  it('proves a keyword of a function without a signature by its example', async () => {
    const example = { code: 'print(max(1, -2, key=abs))', expectedOutput: '-2' };
    expect(await listMessages({ ...maxEntry, example })).toEqual([]);
  });

  it.each([
    ['expectedOutput is "", but the program gave "2"', { example: { code: 'print(2)' } }],
    ['Python has no math.print', { owner: 'math' }],
    ['Python has no max(key=)', maxEntry],
    [
      'Python has no dict.get(default=)',
      { owner: 'dict', name: 'get', parameters: { 'default=None': 'The default.' } },
    ],
  ])('reports: %s', async (message, overrides) => {
    expect(await listMessages(overrides)).toEqual([message]);
  });
});

it.each([
  [{ anyOf: ['syntax:for'] }, 'solution does not satisfy expectedConcepts'],
  [{ noneOf: ['builtin:input'] }, 'solution does not satisfy expectedConcepts'],
  [{ noneOf: ['syntax:elif', 'syntax:recursion'] }, 'Unknown concept "syntax:elif"'],
  [{ noneOf: ['library:math.ceil', 'library:math.up'] }, 'Unknown concept "library:math.up"'],
])('reports for the expectedConcepts %j: %s', async (concepts, message) => {
  const step = createExercise({ expectedConcepts: { ...concepts, message: 'Try again.' } });
  expect(await checkLesson({ steps: [step] })).toEqual([expect.stringContaining(message)]);
});
