import { checkExercise } from '@/domain/grading/check-exercise';
import { getRunOptions, splitStdin } from '@/domain/grading/run-options';
import type { ExerciseSource } from '@/scripts/content/schemas';
import type { PythonRunner } from '@/types/python';

import type { CodeSample } from './lesson-parts';
import { compareOutput, describeStatus } from './run-program';

const MISSING_SETUP_ERRORS = ['NameError', 'FileNotFoundError', 'ModuleNotFoundError'];

async function checkSolution(runner: PythonRunner, step: ExerciseSource): Promise<string[]> {
  const result = await checkExercise(runner, step, step.solution);
  if (result.status === 'not_graded') return [`solution was not graded: ${result.reason}`];

  return result.caseResults.flatMap(({ testCase, runResult }, index) => {
    const causes =
      runResult.status === 'completed'
        ? compareOutput('expectedStdout', testCase.expectedStdout, runResult.stdout)
        : [describeStatus(runResult)];
    return causes.map((cause) => `solution fails tests.${index}: ${cause}`);
  });
}

/** Run omits the setup and files of a case without `testCode`, so the solution cannot need them. */
async function checkInteractiveRun(runner: PythonRunner, step: ExerciseSource): Promise<string[]> {
  const { stdin, setupCode, testCode, inputFiles } = step.tests.find(({ hidden }) => !hidden) ?? {};
  if (testCode || !(setupCode || inputFiles)) return [];

  const options = { ...getRunOptions(step), isInteractive: false };
  const result = await runner.run(step.solution, splitStdin(stdin), options);
  return MISSING_SETUP_ERRORS.includes(result.error?.typeName ?? '')
    ? [`On Run, without a case's setupCode and inputFiles, solution ${describeStatus(result)}`]
    : [];
}

async function checkRejection(
  runner: PythonRunner,
  step: ExerciseSource,
  { fieldName, code }: CodeSample,
): Promise<string[]> {
  // One failed case is proof enough, so grading case by case saves most of the runs.
  for (const testCase of step.tests) {
    const result = await checkExercise(runner, { ...step, tests: [testCase] }, code);
    if (result.status === 'not_graded') return [`${fieldName} was not graded: ${result.reason}`];
    if (result.status === 'failed') return [];
  }
  return [`${fieldName} passes every test case`];
}

export async function checkGrading(runner: PythonRunner, step: ExerciseSource): Promise<string[]> {
  const messages = [
    ...(await checkSolution(runner, step)),
    ...(await checkInteractiveRun(runner, step)),
    ...(await checkRejection(runner, step, { fieldName: 'starterCode', code: step.starterCode })),
  ];
  for (const [index, code] of step.incorrectSolutions.entries()) {
    const fieldName = `incorrectSolutions.${index}`;
    messages.push(...(await checkRejection(runner, step, { fieldName, code })));
  }
  return messages;
}
