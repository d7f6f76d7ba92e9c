// Reports what the content check cannot assert: mutants that pass, which may be equivalent to the
// solution, and timings, which depend on the machine.
import { parseArgs } from 'node:util';

import { RUN_TIMEOUT_MS } from '@/constants/limits';
import { checkExercise } from '@/domain/grading/check-exercise';
import { resolveArgumentPath } from '@/scripts/resolve-argument-path';
import { launchHeadlessRunner } from '@/scripts/runtime/headless-runner';
import type { PythonRunner } from '@/types/python';

import { createIssues, formatIssue } from './content-issue';
import { CONTENT_DIRECTORY } from './paths';
import type { ChallengeSource } from './practice-schemas';
import { readContent } from './read-content';
import { readScript } from './read-script';
import { gradeUntilFailure } from './rules/exercise-rules';
import { listMutants, type Mutant } from './rules/python-scripts';

// A slow phone must still pass.
const MAX_SOLUTION_MS = RUN_TIMEOUT_MS / 10;
const ITERATION_LIMIT_CODE = `${readScript('iteration_limit.py')}\nlimit_iterations("main.py", 300_000)`;

/** Omits the large case and ends endless loops early, which would each take the whole time limit. */
function limitIterations(challenge: ChallengeSource): ChallengeSource {
  return {
    ...challenge,
    tests: challenge.tests
      .filter((testCase) => !testCase.timeoutExplanation)
      .map((testCase) => ({
        ...testCase,
        setupCode: [ITERATION_LIMIT_CODE, testCase.setupCode].join('\n'),
      })),
  };
}

async function filterPassingMutants(
  runner: PythonRunner,
  challenge: ChallengeSource,
  mutants: Mutant[],
): Promise<Mutant[]> {
  const limitedChallenge = limitIterations(challenge);
  async function isPassing(code: string): Promise<boolean> {
    return (await gradeUntilFailure(runner, limitedChallenge, code)).status === 'passed';
  }

  if (!(await isPassing(challenge.solution))) {
    throw new Error(`The solution of "${challenge.id}" fails under the iteration limit`);
  }
  const passingMutants: Mutant[] = [];
  for (const mutant of mutants) {
    if (await isPassing(mutant.code)) passingMutants.push(mutant);
  }
  return passingMutants;
}

async function measureSlowestCase(
  runner: PythonRunner,
  challenge: ChallengeSource,
): Promise<number> {
  const { caseResults } = await checkExercise(runner, challenge, challenge.solution);
  return Math.round(Math.max(...caseResults.map(({ runResult }) => runResult.durationMs)));
}

async function checkSlowSolution(
  runner: PythonRunner,
  challenge: ChallengeSource,
): Promise<string[]> {
  if (challenge.slowSolution === undefined) return [];
  const largeCaseOnly = { ...challenge, tests: challenge.tests.slice(-1) };
  const { caseResults } = await checkExercise(runner, largeCaseOnly, challenge.slowSolution);
  const status = caseResults[0]?.runResult.status;
  return status === 'timeout' ? [] : [`slowSolution ended with status "${status}", not "timeout"`];
}

async function main(): Promise<void> {
  const filePaths = parseArgs({ allowPositionals: true }).positionals.map(resolveArgumentPath);
  const challenges = readContent(CONTENT_DIRECTORY).source.challenges.filter(
    ({ filePath }) => filePaths.length === 0 || filePaths.includes(filePath),
  );
  const totals = { challenges: challenges.length, mutants: 0, passingMutants: 0, slowestCaseMs: 0 };
  const { runner, close } = await launchHeadlessRunner();
  try {
    for (const challenge of challenges) {
      const mutants = await listMutants(runner, challenge.solution);
      const passingMutants = await filterPassingMutants(runner, challenge, mutants);
      const durationMs = await measureSlowestCase(runner, challenge);
      const messages = [
        ...passingMutants.map(
          ({ line, code }) => `passes with line ${line} as: ${code.split('\n')[line - 1]?.trim()}`,
        ),
        ...(durationMs > MAX_SOLUTION_MS ? [`solution takes ${durationMs} ms on one case`] : []),
        ...(await checkSlowSolution(runner, challenge)),
      ];
      for (const issue of createIssues(challenge, messages)) console.log(formatIssue(issue));
      totals.mutants += mutants.length;
      totals.passingMutants += passingMutants.length;
      totals.slowestCaseMs = Math.max(totals.slowestCaseMs, durationMs);
    }
  } finally {
    await close();
  }
  console.log(totals);
}

void main();
