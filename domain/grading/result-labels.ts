import partition from 'lodash/partition';

import { formatCount } from '@/domain/format-count';
import type { TestCase } from '@/types/content';

import type { CaseResult } from './check-exercise';
import type { RequirementResult } from './requirements';

export interface CaseLabel {
  label: string;
  /** The case's index in run order. */
  caseIndex: number;
}

/**
 * Lists the visible cases first, although a large one runs after the hidden cases. Each group is
 * numbered separately, and a single hidden case has no number.
 */
export function listCaseLabels(testCases: TestCase[]): CaseLabel[] {
  const [hiddenCases, visibleCases] = partition(testCases, 'hidden');
  return [
    ...visibleCases.map((testCase, index) => ({
      label: `Test ${index + 1}`,
      caseIndex: testCases.indexOf(testCase),
    })),
    ...hiddenCases.map((testCase, index) => ({
      label: hiddenCases.length === 1 ? 'Hidden' : `Hidden ${index + 1}`,
      caseIndex: testCases.indexOf(testCase),
    })),
  ];
}

export function summarizeResults(caseResults: CaseResult[], caseCount: number): string {
  const passedCount = caseResults.filter((caseResult) => caseResult.isPassed).length;
  const notRunCount = caseCount - caseResults.length;
  return notRunCount === 0
    ? `${passedCount} of ${formatCount(caseCount, 'test')} passed`
    : `${passedCount} passed, ${caseResults.length - passedCount} failed, ${notRunCount} not run`;
}

export function summarizeRequirements(results: RequirementResult[]): string {
  const metCount = results.filter(({ status }) => status === 'passed').length;
  return `${metCount} of ${formatCount(results.length, 'requirement')} met`;
}
