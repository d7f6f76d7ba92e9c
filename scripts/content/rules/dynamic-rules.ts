import { trimOutput } from '@/domain/grading/trim-output';
import { joinSpanText } from '@/domain/inline-spans';
import { createIssues, type ContentIssue } from '@/scripts/content/content-issue';
import type { ContentSource, QuizSource, StepSource } from '@/scripts/content/schemas';
import type { CodeStep } from '@/types/content';
import type { PythonRunner } from '@/types/python';

import { checkGrading } from './exercise-rules';
import { listLessonParts, type LessonPart } from './lesson-parts';
import { compareOutput, describeStatus, getLastTracebackLine, runProgram } from './run-program';

const FINISHED_STATUSES = ['completed', 'error'];

async function checkCodeStep(runner: PythonRunner, step: CodeStep): Promise<string[]> {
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

async function checkPrediction(runner: PythonRunner, quiz: QuizSource): Promise<string[]> {
  if (!quiz.isOutputPrediction || quiz.code === undefined) return [];
  const result = await runProgram(runner, { ...quiz, code: quiz.code });
  if (!FINISHED_STATUSES.includes(result.status)) return [`code ${describeStatus(result)}`];

  const answer = trimOutput(result.error?.typeName ?? result.stdout);
  return quiz.choices.map(joinSpanText).flatMap((choice, index) => {
    if (index === quiz.correctIndex) return compareOutput('The correct choice', choice, answer);
    return trimOutput(choice) === answer
      ? `choices.${index} is marked wrong but is the output`
      : [];
  });
}

async function checkStepCode(runner: PythonRunner, step: StepSource): Promise<string[]> {
  switch (step.kind) {
    case 'text':
      return [];
    case 'code':
      return checkCodeStep(runner, step);
    case 'quiz':
      return checkPrediction(runner, step);
    case 'exercise':
      return checkGrading(runner, step);
  }
}

/** The output fence of a program that raises ends with its traceback, or with the last line of it. */
async function checkFences(runner: PythonRunner, { step, fences }: LessonPart): Promise<string[]> {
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
  source: Pick<ContentSource, 'lessons' | 'examples'>,
): Promise<ContentIssue[]> {
  const issues: ContentIssue[] = [];
  for (const part of source.lessons.flatMap(listLessonParts)) {
    issues.push(...createIssues(part, await checkFences(runner, part)));
    if (part.step) issues.push(...createIssues(part, await checkStepCode(runner, part.step)));
  }
  for (const example of source.examples) {
    const result = await runProgram(runner, example);
    if (result.status !== 'completed') {
      issues.push(...createIssues(example, [`code ${describeStatus(result)}`]));
    }
  }
  return issues;
}
