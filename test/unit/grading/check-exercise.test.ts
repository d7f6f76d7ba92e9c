import { checkExercise } from '@/domain/grading/check-exercise';

const step = {
  tests: [
    { stdin: '', expectedStdout: 'a\nb', hidden: false },
    { stdin: '', expectedStdout: 'c \n', hidden: true },
  ],
};

/** The first run returns `firstResult`, and the second passes. */
function createRunner(firstResult) {
  const run = jest
    .fn()
    .mockResolvedValueOnce({ status: 'completed', stdout: 'a\nb\n', ...firstResult })
    .mockResolvedValueOnce({ status: 'completed', stdout: 'c' });
  return { run };
}

it('ignores trailing whitespace on each line and at the end, on both sides', async () => {
  const result = await checkExercise(createRunner({ stdout: 'a \t\r\nb\n\n' }), step, '');
  expect(result.status).toBe('passed');
});

it.each([
  ['leading whitespace', { stdout: ' a\nb' }],
  ['a blank line inside the output', { stdout: 'a\n\nb' }],
  ['an exception after the right output', { status: 'error' }],
  ['the output limit', { status: 'output_limit' }],
])('fails a case for %s and still runs the next', async (_, firstResult) => {
  expect(await checkExercise(createRunner(firstResult), step, '')).toMatchObject({
    status: 'failed',
    caseResults: [{ isPassed: false }, { isPassed: true }],
  });
});

it('ends at the first timeout', async () => {
  expect(await checkExercise(createRunner({ status: 'timeout' }), step, '')).toMatchObject({
    status: 'failed',
    caseResults: [{ isPassed: false }],
  });
});

it.each(['stopped', 'crashed', 'unavailable'])('does not grade a %s run', async (status) => {
  expect(await checkExercise(createRunner({ status }), step, '')).toEqual({
    status: 'not_graded',
    reason: status,
    caseResults: [],
  });
});

it("runs a case with its stdin, its code and its files over the step's files", async () => {
  const runner = createRunner();
  const testCase = {
    stdin: '1\n2',
    expectedStdout: '',
    setupCode: 'setup',
    testCode: 'test',
    inputFiles: { 'b.txt': 'case' },
  };

  await checkExercise(
    runner,
    { inputFiles: { 'a.txt': 'step', 'b.txt': 'step' }, tests: [testCase] },
    'code',
  );

  expect(runner.run).toHaveBeenCalledWith('code', ['1', '2'], {
    setupCode: 'setup',
    testCode: 'test',
    inputFiles: { 'a.txt': 'step', 'b.txt': 'case' },
  });
});
