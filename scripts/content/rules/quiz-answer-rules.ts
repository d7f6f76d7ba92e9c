// Proves the answer of each quiz format by running it.
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import xorBy from 'lodash/xorBy';

import { trimOutput } from '@/domain/grading/trim-output';
import { joinSpanText } from '@/domain/inline-spans';
import { applyCorrection, assembleArrangement } from '@/domain/quiz/quiz-program';
import type { QuizSource } from '@/scripts/content/quiz-schemas';
import type { PythonRunner } from '@/types/python';

import { listMutants, runPrograms } from './python-scripts';
import { compareOutput, describeStatus, FINISHED_STATUSES, runProgram } from './run-program';

type ArrangementSource = QuizSource<'fill-gaps' | 'order-lines'>;

async function checkPrediction(
  runner: PythonRunner,
  quiz: QuizSource<'choice'>,
): Promise<string[]> {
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

/** The console text of `code`, followed by the class name of its uncaught exception. */
async function getOutcome(runner: PythonRunner, quiz: QuizSource, code: string): Promise<string> {
  const { transcript, error } = await runProgram(runner, { ...quiz, code });
  return transcript + (error?.typeName ?? '');
}

/** The `candidates` whose code prints the quiz's expected output. */
async function filterCorrect<Candidate extends { code: string }>(
  runner: PythonRunner,
  quiz: ArrangementSource | QuizSource<'select-line'>,
  candidates: Candidate[],
): Promise<Candidate[]> {
  const programs = candidates.map(({ code }) => code);
  const outputs = await runPrograms(runner, programs, quiz);
  const expectedOutput = trimOutput(quiz.expectedOutput);
  return candidates.filter((_, index) => trimOutput(outputs[index] ?? '') === expectedOutput);
}

/** Every distinct sequence of `length` tiles. */
function listPermutations(tiles: string[], length: number): string[][] {
  if (length === 0) return [[]];
  return uniq(tiles).flatMap((tile) => {
    const otherTiles = tiles.filter((_, index) => index !== tiles.indexOf(tile));
    return listPermutations(otherTiles, length - 1).map((suffix) => [tile, ...suffix]);
  });
}

async function checkArrangements(runner: PythonRunner, quiz: ArrangementSource): Promise<string[]> {
  const [answer = []] = quiz.answers;
  const outcome = await getOutcome(runner, quiz, assembleArrangement(quiz, answer));
  const messages = compareOutput('expectedOutput', quiz.expectedOutput, outcome);
  if (messages.length > 0) return messages;

  const arrangements = listPermutations(quiz.tiles, answer.length).map((tiles) => ({
    tiles,
    code: assembleArrangement(quiz, tiles),
  }));
  const answers = (await filterCorrect(runner, quiz, arrangements)).map(({ tiles }) => tiles);
  if (answers.length * 2 > arrangements.length) {
    return [
      `${answers.length} of ${arrangements.length} arrangements are correct; expected at most half`,
    ];
  }
  if (xorBy(answers, quiz.answers, JSON.stringify).length === 0) return [];

  // The first permutation is the stated answer.
  const otherAnswers = answers
    .slice(1)
    .map((tiles) =>
      quiz.format === 'fill-gaps' ? tiles : tiles.map((line) => quiz.tiles.indexOf(line) + 1),
    );
  return [`otherAnswers must be ${JSON.stringify(otherAnswers)}`];
}

async function checkFaultyLine(
  runner: PythonRunner,
  quiz: QuizSource<'select-line'>,
): Promise<string[]> {
  const outcome = await getOutcome(runner, quiz, quiz.code);
  const messages = compareOutput('actualOutput', quiz.actualOutput, outcome);
  for (const [index, correction] of quiz.corrections.entries()) {
    const correctedOutcome = await getOutcome(runner, quiz, applyCorrection(quiz.code, correction));
    const fieldName = `With corrections.${index}, expectedOutput`;
    messages.push(...compareOutput(fieldName, quiz.expectedOutput, correctedOutcome));
  }

  const mutants = (await listMutants(runner, quiz.code)).filter(
    (mutant) => !quiz.corrections.some(({ line }) => line === mutant.line),
  );
  for (const { line, code } of uniqBy(await filterCorrect(runner, quiz, mutants), 'line')) {
    const editedLine = JSON.stringify(code.split('\n')[line - 1]);
    messages.push(`corrections lacks line ${line}, where ${editedLine} also gives expectedOutput`);
  }
  return messages;
}

/** A result is what Python's shell shows: the printed text, the value or the exception's name. */
async function checkPairs(
  runner: PythonRunner,
  quiz: QuizSource<'match-pairs'>,
): Promise<string[]> {
  const messages: string[] = [];
  for (const [index, { expression, result }] of quiz.pairs.entries()) {
    // The newline after `expression` terminates a trailing comment.
    const code = `${quiz.code ?? ''}\n__import__("sys").displayhook((${expression}\n))`;
    // The lessons write strings in double quotes.
    const outcome = (await getOutcome(runner, quiz, code)).replaceAll("'", '"');
    messages.push(...compareOutput(`pairs.${index}.1`, result.replaceAll("'", '"'), outcome));
  }
  return messages;
}

export function checkQuizAnswer(runner: PythonRunner, quiz: QuizSource): Promise<string[]> {
  switch (quiz.format) {
    case 'choice':
      return checkPrediction(runner, quiz);
    case 'fill-gaps':
    case 'order-lines':
      return checkArrangements(runner, quiz);
    case 'select-line':
      return checkFaultyLine(runner, quiz);
    case 'match-pairs':
      return checkPairs(runner, quiz);
  }
}
