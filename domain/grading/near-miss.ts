import { describeDifferences } from '@/domain/drawing/describe-differences';
import { parseDifferences } from '@/domain/drawing/picture-test';

import type { CaseResult } from './check-exercise';
import { LINE_RULES } from './near-miss-rules/line-rules';
import { describeNumberDifference } from './near-miss-rules/number-rules';
import { PRINT_RULES } from './near-miss-rules/print-rules';
import { applyFirstRule } from './near-miss-rules/rule';
import { describeTextDifference } from './near-miss-rules/text-rules';
import { trimOutput } from './trim-output';

// The first match wins, so rules that name a cause precede those that describe a symptom.
const RULES = [...PRINT_RULES, describeNumberDifference, describeTextDifference, ...LINE_RULES];

// Longer output is far from any exercise's answer, and each rule scans all of it.
const MAX_OUTPUT_LENGTH = 10_000;

/**
 * Tells the learner, in plain text, how the output of `code` narrowly missed a test case.
 * Returns null when the case passed, the run did not complete, or no rule explains the difference.
 */
export function describeNearMiss(caseResult: CaseResult, code: string): string | null {
  const { testCase, runResult, isPassed } = caseResult;
  if (isPassed || runResult.status !== 'completed') return null;
  if (testCase.isDrawing) return describeDifferences(parseDifferences(runResult.stdout)) || null;
  if (runResult.stdout.length > MAX_OUTPUT_LENGTH) return null;

  return applyFirstRule(RULES, {
    expected: trimOutput(testCase.expectedStdout),
    actual: trimOutput(runResult.stdout),
    code,
    testCode: testCase.testCode,
    isHidden: testCase.hidden,
  });
}
