import { createIssues, type ContentIssue } from '@/scripts/content/content-issue';
import type { ContentFiles, StepSource } from '@/scripts/content/schemas';
import type { PythonRunner } from '@/types/python';
import type { ReferenceEntry } from '@/types/reference';

import { listContentParts, type ContentPart } from './content-parts';
import { checkChallengeSolutions, checkGrading } from './exercise-rules';
import { checkQuizAnswer } from './quiz-answer-rules';
import { checkLibraryNames } from './reference-rules';
import {
  compareOutput,
  describeStatus,
  FINISHED_STATUSES,
  getLastTracebackLine,
  runProgram,
} from './run-program';

async function checkCodeStep(
  runner: PythonRunner,
  step: ReferenceEntry['example'],
): Promise<string[]> {
  const result = await runProgram(runner, step);
  const expectedStatus = step.expectedError === undefined ? 'completed' : 'error';
  if (result.status !== expectedStatus) {
    return [`Expected status "${expectedStatus}", but code ${describeStatus(result)}`];
  }
  return [
    ...compareOutput('expectedOutput', step.expectedOutput ?? '', result.transcript),
    ...compareOutput('expectedError', step.expectedError ?? '', getLastTracebackLine(result)),
  ];
}

async function checkStepCode(runner: PythonRunner, step: StepSource): Promise<string[]> {
  switch (step.kind) {
    case 'text':
      return [];
    case 'code':
      return checkCodeStep(runner, step);
    case 'quiz':
      return checkQuizAnswer(runner, step);
    case 'exercise':
      return checkGrading(runner, step);
  }
}

/** The output fence of a program that raises ends with its traceback, or with the last line of it. */
async function checkFences(runner: PythonRunner, { step, fences }: ContentPart): Promise<string[]> {
  const messages: string[] = [];
  for (const { code, output } of fences) {
    if (output === undefined) continue;
    const result = await runProgram(runner, { code, inputFiles: step?.inputFiles });
    if (FINISHED_STATUSES.includes(result.status)) {
      const errorText = output.includes('File "')
        ? (result.traceback ?? '')
        : getLastTracebackLine(result);
      messages.push(...compareOutput('output fence', output, result.transcript + errorText));
    } else {
      messages.push(`python fence ${describeStatus(result)}`);
    }
  }
  return messages;
}

/** Runs every program in `source` and compares the result with what the content states. */
export async function checkDynamicRules(
  runner: PythonRunner,
  source: ContentFiles,
): Promise<ContentIssue[]> {
  const issues: ContentIssue[] = [];
  for (const part of listContentParts(source)) {
    issues.push(...createIssues(part, await checkFences(runner, part)));
    if (part.step) issues.push(...createIssues(part, await checkStepCode(runner, part.step)));
  }
  for (const challenge of source.challenges) {
    issues.push(...createIssues(challenge, await checkChallengeSolutions(runner, challenge)));
  }
  for (const entry of source.reference) {
    issues.push(...createIssues(entry, await checkCodeStep(runner, entry.example)));
  }
  issues.push(...(await checkLibraryNames(runner, source.reference)));
  for (const example of source.examples) {
    const result = await runProgram(runner, example);
    if (result.status !== 'completed') {
      issues.push(...createIssues(example, [`code ${describeStatus(result)}`]));
    }
  }
  return issues;
}
