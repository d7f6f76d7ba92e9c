import difference from 'lodash/difference';
import intersection from 'lodash/intersection';

import type { TestCase } from '@/types/content';
import type { CodeAnalysis } from '@/types/python';

/** One input among the literals can be a boundary value. Several are a table of answers. */
const MIN_COPIED_INPUT_COUNT = 2;

function listWords(texts: string[]): string[] {
  return texts.flatMap((text) => text.match(/\d+\.\d+|\w+/g) ?? []);
}

export function listOutputWords(tests: TestCase[]): string[] {
  return listWords(tests.map(({ expectedStdout }) => expectedStdout));
}

function isPrintOnly({ concepts }: CodeAnalysis): boolean {
  return concepts.every((concept) => concept === 'builtin:print');
}

/**
 * Whether `answer` holds, as literals, the expected output that `solution` computes.
 * Never true where the solution itself only prints literals, because that is then the task.
 */
export function hasLiteralOutput(
  tests: TestCase[],
  answer: CodeAnalysis,
  solution: CodeAnalysis,
): boolean {
  const outputWords = listOutputWords(tests);
  const answerWords = listWords(answer.literals);
  if (difference(outputWords, answerWords).length > 0) return false;
  if (isPrintOnly(answer)) return !isPrintOnly(solution);

  const addedWords = difference(answerWords, listWords(solution.literals));
  if (intersection(addedWords, outputWords).length === 0) return false;
  // An exercise without a hidden case takes no input.
  if (!tests.some(({ hidden }) => hidden)) return true;
  const inputWords = listWords(tests.flatMap(({ stdin, testCode = '' }) => [stdin, testCode]));
  return intersection(addedWords, inputWords).length >= MIN_COPIED_INPUT_COUNT;
}
