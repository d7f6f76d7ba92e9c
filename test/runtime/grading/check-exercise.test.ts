import { checkExercise } from '@/domain/grading/check-exercise';
import { describeNearMiss } from '@/domain/grading/near-miss';
import { getRunOptions } from '@/domain/grading/run-options';
import { setUpPython } from '@/test/support/real-python';

const python = setUpPython();

const programStep = { tests: [{ stdin: '21', expectedStdout: '42' }] };
const functionStep = {
  tests: [{ stdin: '', expectedStdout: '42', testCode: 'print(double(21))' }],
};

it('does not grade the prompt or the echoed answer', async () => {
  const code = 'print(int(input("Number: ")) * 2)';
  expect((await checkExercise(python.runner, programStep, code)).status).toBe('passed');
});

it('reports the input, expected output and actual output of a failed case', async () => {
  expect(await checkExercise(python.runner, programStep, 'print(input() * 2)')).toMatchObject({
    status: 'failed',
    caseResults: [
      { testCase: { stdin: '21', expectedStdout: '42' }, runResult: { stdout: '2121\n' } },
    ],
  });
});

it('fails a program that reads past the stdin of the case', async () => {
  const result = await checkExercise(python.runner, programStep, 'print(42)\ninput()\ninput()');
  expect(result.caseResults).toMatchObject([
    { isPassed: false, runResult: { error: { typeName: 'EOFError' } } },
  ]);
});

it("ignores the learner's own trial print when the case has testCode", async () => {
  const code = 'def double(n):\n    return n * 2\nprint(double(1))';
  expect((await checkExercise(python.runner, functionStep, code)).status).toBe('passed');
});

it('shows a result when a bare def is run', async () => {
  const code = 'def double(n):\n    return n * 2';
  expect((await python.runner.run(code, [], getRunOptions(functionStep))).stdout).toBe('42\n');
});

it.each([
  ['instead of returning', 'def double(n):\n    print(n * 2)', functionStep],
  ['got None', 'def double(n):\n    n * 2', functionStep],
  ['42.0 instead of 42', 'print(float(input()) * 2)', programStep],
  ['brackets of input()', 'print("Number?")\nn = int(input())\nprint(n * 2)', programStep],
])('names the near miss "%s"', async (message, code, step) => {
  const { caseResults } = await checkExercise(python.runner, step, code);
  expect(describeNearMiss(caseResults[0], code)).toContain(message);
});

it('passes a function whose demonstration under a main guard asks for input', async () => {
  const code =
    'def double(n): return n * 2\nif __name__ == "__main__":\n    print(double(input()))';
  expect((await checkExercise(python.runner, functionStep, code)).status).toBe('passed');
});

it('runs code under a main guard that the test depends on', async () => {
  const code = 'if __name__ == "__main__":\n    def double(n): return n * 2';
  expect((await checkExercise(python.runner, functionStep, code)).status).toBe('passed');
});

it('names the line that prints a question before a short prompt', async () => {
  const code = '\nprint("Which number?")\nprint(int(input("> ")) * 2)';
  const { caseResults } = await checkExercise(python.runner, programStep, code);
  expect(describeNearMiss(caseResults[0], code)).toMatch(/^Line 2 asks your question/);
});
