import difference from 'lodash/difference';

import { createIssues, type ContentIssue } from '@/scripts/content/content-issue';
import type { ChallengeSource, DrillSource } from '@/scripts/content/practice-schemas';
import type { LessonSource } from '@/scripts/content/schemas';

import { createChallengePart, listDrillParts, listFences } from './content-parts';
import { checkLineWidths, checkUniqueness } from './shared-rules';
import { checkPart } from './step-rules';

const MIN_CASE_COUNT = 5;
const MIN_SOLUTION_LINE_COUNT = 5;
const MAX_SOLUTION_LINE_COUNT = 40;

export function checkDrill(drill: DrillSource, lessons: LessonSource[]): ContentIssue[] {
  const lesson = lessons.find(({ id }) => id === drill.id);
  if (!lesson) return createIssues(drill, [`id "${drill.id}" names no lesson`]);
  // Practice records are keyed by id, and cover the lesson's steps too.
  const ids = [...lesson.steps, ...drill.items].map(({ id }) => id);
  return [
    ...createIssues(drill, checkUniqueness('step or item id', ids)),
    ...listDrillParts(drill).flatMap((part) => checkPart(part)),
  ];
}

function checkChallengeSize({ tests, solution }: ChallengeSource): string[] {
  const messages: string[] = [];
  if (tests.length < MIN_CASE_COUNT) {
    messages.push(`Too few tests: ${tests.length}; the minimum is ${MIN_CASE_COUNT}`);
  }
  const lineCount = solution.split('\n').filter(Boolean).length;
  if (lineCount < MIN_SOLUTION_LINE_COUNT || lineCount > MAX_SOLUTION_LINE_COUNT) {
    messages.push(
      `solution has ${lineCount} lines; expected ${MIN_SOLUTION_LINE_COUNT} to ${MAX_SOLUTION_LINE_COUNT}`,
    );
  }
  return messages;
}

/** Check ends at a timeout, so the large case comes after those that test correctness. */
function checkLargeCase({ tests, slowSolution }: ChallengeSource): string[] {
  const caseIndex = tests.findIndex((testCase) => testCase.timeoutExplanation);
  const expectedIndex = slowSolution === undefined ? -1 : tests.length - 1;
  return caseIndex === expectedIndex
    ? []
    : ['slowSolution and a timeoutExplanation, on the last case only, require each other'];
}

function checkAlternative({ discussion }: ChallengeSource): string[] {
  const fieldName = 'discussion.alternative';
  const fences = listFences(discussion.alternative);
  return fences.length === 1
    ? fences.flatMap(({ code }) => checkLineWidths({ fieldName, code }))
    : [`${fieldName} has ${fences.length} python fences; expected 1`];
}

export function checkChallenge(challenge: ChallengeSource, lessonIds: string[]): ContentIssue[] {
  return [
    ...createIssues(challenge, [
      ...difference(challenge.lessonIds, lessonIds).map((id) => `Unknown id "${id}" in lessonIds`),
      ...checkChallengeSize(challenge),
      ...checkLargeCase(challenge),
      ...checkAlternative(challenge),
    ]),
    ...checkPart(createChallengePart(challenge)),
  ];
}
