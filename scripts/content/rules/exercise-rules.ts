import { checkExercise, type CheckResult } from '@/domain/grading/check-exercise';
import { hasExpectedConcepts } from '@/domain/grading/expected-concepts';
import { getRunOptions, splitStdin } from '@/domain/grading/run-options';
import type { ExerciseSource } from '@/scripts/content/exercise-schemas';
import type { ChallengeSource } from '@/scripts/content/practice-schemas';
import type { PythonRunner } from '@/types/python';

import { listFences, type CodeSample } from './content-parts';
import { findConcepts, findUnknownConcepts } from './python-scripts';
import { compareOutput, describeStatus } from './run-program';
import { addTargetPictures } from './target-pictures';

const MISSING_SETUP_ERRORS = ['NameError', 'FileNotFoundError', 'ModuleNotFoundError'];

async function checkAcceptance(
  runner: PythonRunner,
  step: ExerciseSource,
  { fieldName, code }: CodeSample,
): Promise<string[]> {
  const result = await checkExercise(runner, step, code);
  if (result.status === 'not_graded') return [`${fieldName} was not graded: ${result.reason}`];

  return result.caseResults.flatMap(({ testCase, runResult }, index) => {
    const causes =
      runResult.status === 'completed'
        ? compareOutput('expectedStdout', testCase.expectedStdout, runResult.stdout)
        : [describeStatus(runResult)];
    return causes.map((cause) => `${fieldName} fails tests.${index}: ${cause}`);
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

/** Returns the result of the first case that does not pass, which saves the remaining runs. */
export async function gradeUntilFailure(
  runner: PythonRunner,
  step: ExerciseSource,
  code: string,
): Promise<CheckResult> {
  for (const testCase of step.tests) {
    const result = await checkExercise(runner, { ...step, tests: [testCase] }, code);
    if (result.status !== 'passed') return result;
  }
  return { status: 'passed', caseResults: [] };
}

async function checkRejection(
  runner: PythonRunner,
  step: ExerciseSource,
  { fieldName, code }: CodeSample,
): Promise<string[]> {
  const result = await gradeUntilFailure(runner, step, code);
  if (result.status === 'not_graded') return [`${fieldName} was not graded: ${result.reason}`];
  return result.status === 'passed' ? [`${fieldName} passes every test case`] : [];
}

async function checkExpectedConcepts(
  runner: PythonRunner,
  { solution, inputFiles = {}, expectedConcepts }: ExerciseSource,
): Promise<string[]> {
  if (!expectedConcepts) return [];
  const { anyOf = [], noneOf = [] } = expectedConcepts;
  const unknownConcepts = await findUnknownConcepts(runner, [...anyOf, ...noneOf]);
  if (unknownConcepts.length > 0) {
    return unknownConcepts.map((concept) => `Unknown concept "${concept}" in expectedConcepts`);
  }

  const query = { code: solution, filePaths: Object.keys(inputFiles) };
  const [concepts = []] = await findConcepts(runner, [query]);
  return hasExpectedConcepts(concepts, expectedConcepts)
    ? []
    : [`solution does not satisfy expectedConcepts; it uses ${concepts.join(', ')}`];
}

export async function checkGrading(runner: PythonRunner, step: ExerciseSource): Promise<string[]> {
  const messages = [
    ...(await addTargetPictures(runner, step)),
    ...(await checkAcceptance(runner, step, { fieldName: 'solution', code: step.solution })),
    ...(await checkInteractiveRun(runner, step)),
    ...(await checkExpectedConcepts(runner, step)),
    ...(await checkRejection(runner, step, { fieldName: 'starterCode', code: step.starterCode })),
  ];
  for (const [index, code] of step.otherSolutions.entries()) {
    const fieldName = `otherSolutions.${index}`;
    messages.push(...(await checkAcceptance(runner, step, { fieldName, code })));
  }
  for (const [index, code] of step.incorrectSolutions.entries()) {
    const fieldName = `incorrectSolutions.${index}`;
    messages.push(...(await checkRejection(runner, step, { fieldName, code })));
  }
  return messages;
}

/** The discussion's alternative passes every case, and `slowSolution` all but the large one. */
export async function checkChallengeSolutions(
  runner: PythonRunner,
  challenge: ChallengeSource,
): Promise<string[]> {
  const messages: string[] = [];
  for (const { code } of listFences(challenge.discussion.alternative)) {
    const sample = { fieldName: 'discussion.alternative', code };
    messages.push(...(await checkAcceptance(runner, challenge, sample)));
  }
  if (challenge.slowSolution !== undefined) {
    const smallCasesOnly = { ...challenge, tests: challenge.tests.slice(0, -1) };
    const sample = { fieldName: 'slowSolution', code: challenge.slowSolution };
    messages.push(...(await checkAcceptance(runner, smallCasesOnly, sample)));
  }
  return messages;
}
