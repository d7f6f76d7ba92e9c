import type { ExerciseStep, InlineSpan } from '@/types/content';
import type { PythonRunner } from '@/types/python';

import { hasExpectedConcepts } from './expected-concepts';
import { hasLiteralOutput, listOutputWords } from './literal-output';

const LITERAL_OUTPUT_SUGGESTION: InlineSpan[] = [
  {
    text: 'The output is right, but you’ve typed it in yourself. Can you get Python to build it, as the task describes?',
  },
];

/** What to try next with `code`, which has passed; null when it does what the exercise teaches. */
export async function findSuggestion(
  runner: Pick<PythonRunner, 'analyzeCode'>,
  step: Pick<ExerciseStep, 'tests' | 'solution' | 'inputFiles' | 'expectedConcepts'>,
  code: string,
): Promise<InlineSpan[] | null> {
  const { tests, inputFiles = {}, expectedConcepts } = step;
  const hasOutputText = listOutputWords(tests).every((word) => code.includes(word));
  if (!expectedConcepts && !hasOutputText) return null;

  const filePaths = Object.keys(inputFiles);
  const queries = [code, step.solution].map((program) => ({ code: program, filePaths }));
  const [answer, solution] = (await runner.analyzeCode(queries)) ?? [];
  if (!answer || !solution) return null;
  if (expectedConcepts && !hasExpectedConcepts(answer.concepts, expectedConcepts)) {
    return expectedConcepts.message;
  }
  return hasLiteralOutput(tests, answer, solution) ? LITERAL_OUTPUT_SUGGESTION : null;
}
