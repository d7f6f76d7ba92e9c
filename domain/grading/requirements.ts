import type { ExerciseStep, MarkdownBlock, Requirement, TestCase } from '@/types/content';

import type { CaseResult } from './check-exercise';

export type ResultStatus = 'passed' | 'failed' | 'not run';

export interface RequirementResult extends Requirement {
  status: ResultStatus;
  testCases: TestCase[];
  /** Shorter than `testCases` when a timeout ended the check. */
  caseResults: CaseResult[];
}

function getResultStatus(caseResults: CaseResult[], caseCount: number): ResultStatus {
  if (caseResults.some(({ isPassed }) => !isPassed)) return 'failed';
  return caseResults.length === caseCount ? 'passed' : 'not run';
}

export function listRequirementResults(
  { requirements = [], tests }: Pick<ExerciseStep, 'requirements' | 'tests'>,
  allCaseResults: CaseResult[],
): RequirementResult[] {
  return requirements.map(({ id, description }) => {
    const testCases = tests.filter(({ requirementId }) => requirementId === id);
    const caseResults = allCaseResults.filter(({ testCase }) => testCase.requirementId === id);
    const status = getResultStatus(caseResults, testCases.length);
    return { id, description, status, testCases, caseResults };
  });
}

/** The body of a step, followed by any requirements. */
export function listTaskBlocks({
  body,
  requirements = [],
}: Pick<ExerciseStep, 'body' | 'requirements'>): MarkdownBlock[] {
  return [
    ...body,
    ...requirements.map(({ description }) => ({ kind: 'paragraph' as const, spans: description })),
  ];
}
