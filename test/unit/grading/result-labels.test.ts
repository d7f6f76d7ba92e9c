import { listCaseLabels } from '@/domain/grading/result-labels';

function createCases(...hiddenFlags) {
  return hiddenFlags.map((hidden) => ({ stdin: '', expectedStdout: '', hidden }));
}

it('gives a single hidden case no number', () => {
  const caseLabels = listCaseLabels(createCases(false, false, true));
  expect(caseLabels.map(({ label }) => label)).toEqual(['Test 1', 'Test 2', 'Hidden']);
});

it('lists a visible case that runs last before the hidden cases', () => {
  expect(listCaseLabels(createCases(false, true, true, false))).toEqual([
    { label: 'Test 1', caseIndex: 0 },
    { label: 'Test 2', caseIndex: 3 },
    { label: 'Hidden 1', caseIndex: 1 },
    { label: 'Hidden 2', caseIndex: 2 },
  ]);
});
