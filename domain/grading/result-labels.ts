import { formatCount } from '@/domain/format-count';
import type { TestCase } from '@/types/content';

import type { CaseResult } from './check-exercise';
import type { RequirementResult } from './requirements';

/** Visible and hidden cases are numbered separately. A single hidden case has no number. */
export function listCaseLabels(testCases: TestCase[]): string[] {
  return testCases.map((testCase) => {
    const group = testCases.filter(({ hidden }) => hidden === testCase.hidden);
    const caseNumber = group.indexOf(testCase) + 1;
    if (!testCase.hidden) return `Test ${caseNumber}`;
    return group.length === 1 ? 'Hidden' : `Hidden ${caseNumber}`;
  });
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
