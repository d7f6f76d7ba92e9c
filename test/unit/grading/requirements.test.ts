import { listRequirementResults } from '@/domain/grading/requirements';
import { getFirstTryResult } from '@/domain/practice/answers';

const requirements = [{ id: 'greeting' }, { id: 'total' }];
const tests = [
  { requirementId: 'greeting' },
  { requirementId: 'total' },
  { requirementId: 'greeting' },
];

it.each([
  [[true, false, true], 'passed, failed'],
  [[true, true, false], 'failed, passed'],
  [[true, false], 'not run, failed'],
  [[false], 'failed, not run'],
])('rates the requirements of the case results %j as %s', (passes, expected) => {
  const caseResults = passes.map((isPassed, index) => ({ testCase: tests[index], isPassed }));
  const results = listRequirementResults({ requirements, tests }, caseResults);
  expect(results.map(({ status }) => status).join(', ')).toBe(expected);
});

it('does not make a mistake of a whole program that needed the solution', () => {
  const attempt = { passed: false, hasUsedSolution: true };
  expect(getFirstTryResult({ kind: 'exercise', requirements }, attempt, true)).toBeNull();
});
