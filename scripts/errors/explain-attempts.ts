// Prints the explanation of each faulty attempt beside its true cause, for a reader to judge.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'yaml';
import { z } from 'zod';

import { extractLessonId, getById } from '@/domain/curriculum';
import { explainError, type ErrorExplanation } from '@/domain/errors/explain-error';
import { checkExercise } from '@/domain/grading/check-exercise';
import { launchHeadlessRunner } from '@/scripts/runtime/headless-runner';
import { loadLessonContent } from '@/services/curriculum';
import type { PythonRunner } from '@/types/python';

const attemptSchema = z.object({ stepId: z.string(), mistake: z.string(), code: z.string() });

async function explainAttempt(
  runner: PythonRunner,
  { stepId, code }: z.infer<typeof attemptSchema>,
): Promise<ErrorExplanation> {
  const { steps } = loadLessonContent(extractLessonId(stepId));
  const exercise = getById(
    steps.filter((step) => step.kind === 'exercise'),
    stepId,
  );
  const { caseResults } = await checkExercise(runner, exercise, code);
  const explanation = caseResults
    .map(({ runResult }) => explainError({ ...runResult, isTestRun: true }, code))
    .find(Boolean);
  if (!explanation) throw new Error(`The attempt at stepId "${stepId}" raises no error`);
  return explanation;
}

async function explainAttempts(filePath: string): Promise<void> {
  const attempts = attemptSchema.array().parse(parse(readFileSync(filePath, 'utf8')));
  const { runner, close } = await launchHeadlessRunner();
  let fallbackCount = 0;
  try {
    for (const attempt of attempts) {
      const { title, message, isFallback } = await explainAttempt(runner, attempt);
      if (isFallback) fallbackCount += 1;
      console.log(
        `${attempt.stepId}: ${attempt.mistake}\n  ${isFallback ? '(general) ' : ''}${title}. ${message}`,
      );
    }
  } finally {
    await close();
  }
  console.log(`${attempts.length} attempts, ${fallbackCount} with a general explanation`);
}

explainAttempts(process.argv[2] ?? path.join(__dirname, 'faulty-attempts.yaml'));
