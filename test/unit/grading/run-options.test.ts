import { getRunOptions, splitStdin } from '@/domain/grading/run-options';

it.each([
  ['', []],
  ['\n', ['']],
  ['a\nb', ['a', 'b']],
  ['a\nb\n', ['a', 'b']],
  [' a \n\n', [' a ', '']],
])('splits stdin %j into %j', (stdin, expected) => {
  expect(splitStdin(stdin)).toEqual(expected);
});

it("runs the first visible case's testCode with its setup and files", () => {
  const tests = [
    { hidden: true, testCode: 'hidden()' },
    { hidden: false, testCode: 'visible()', setupCode: 'seed()', inputFiles: { 'b.txt': 'b' } },
  ];
  expect(getRunOptions({ inputFiles: { 'a.txt': 'a' }, tests })).toEqual({
    isInteractive: true,
    inputFiles: { 'a.txt': 'a', 'b.txt': 'b' },
    setupCode: 'seed()',
    testCode: 'visible()',
  });
});

it('omits the setup of a case without testCode', () => {
  const tests = [{ hidden: false, setupCode: 'seed()' }];
  expect(getRunOptions({ inputFiles: { 'a.txt': 'a' }, tests })).toEqual({
    isInteractive: true,
    inputFiles: { 'a.txt': 'a' },
  });
});
