import { describeNearMiss } from '@/domain/grading/near-miss';

function describeOutput(expectedStdout, stdout, options = {}) {
  const { code = 'print(x)', status = 'completed', isPassed = false, ...testCase } = options;
  return describeNearMiss(
    { testCase: { expectedStdout, ...testCase }, runResult: { status, stdout }, isPassed },
    code,
  );
}

const PRINTED_CALL = { testCode: 'print(double(21))' };

const NEAR_MISSES = [
  ['Hello Ana', 'hello ana', 'capital letters', {}],
  ['Hi Ana!', 'Hi Ana !', 'too many spaces', {}],
  ['Hi Ana', 'HiAna', 'too few spaces', {}],
  ['Tea: 42', 'Tea :42', 'where each space goes', {}],
  ['Tea\t42', 'Tea 42', 'tabs and spaces', {}],
  ['Ana\nBo', 'Ana\n\nBo', 'blank line that should not be there', {}],
  ['Ana\n\nBo', 'Ana\nBo', 'blank line is missing', {}],
  ['Ana\n\nBo', '\nAna\nBo', 'blank line is in the wrong place', {}],
  ['Ana Bo', 'Ana\nBo', 'too many lines', {}],
  ['Ana\nBo', 'Ana Bo', 'start on a new line', {}],
  ['Ana Bo\nCy', 'Ana\nBo Cy', 'break in the wrong places', {}],
  ['Hi, Ana!', 'Hi Ana', 'punctuation differs', {}],
  ["It's late", 'Its late', 'punctuation differs', {}],
  ['Hello, World!', 'hello world', 'capital letters, spaces and punctuation', {}],
  ['Each: 42', 'Each: 42.0', 'should be a whole number', {}],
  ['42.0', '42', 'should be a float', {}],
  ['42.50', '42.5', 'how many decimal places', {}],
  ['6.67', '6.666666666666667', 'too many decimal places', {}],
  ['0.3', '0.30000000000000004', 'too many decimal places', {}],
  ['6.67', '6.7', 'too few decimal places', {}],
  ['Ana', "'Ana'", 'quote marks that should not be there', {}],
  ['Say "hi"', 'Say hi', 'missing some quote marks', {}],
  ['Say "hi"', "Say 'hi'", 'Only the quote marks differ', {}],
  ['Ana 42', "('Ana', 42)", 'brackets round them that should not be there', {}],
  ['[41, 42]', "['41', '42']", 'still text', {}],
  ['[41, 42]', '41 42', 'missing brackets', {}],
  ['[41, 42]', '(41, 42)', 'brackets round them are different', {}],
  ['Ana\nBo', 'Bo\nAna', 'wrong order', {}],
  ['40\n41\n42', '40\n41', 'at least one more is missing', {}],
  ['41\n42', '40\n41\n42', 'your program prints', {}],
  ['42', '', 'Use print()', { code: '# print(x)\n6 * 7' }],
  ['42', '', 'does it reach a print()', {}],
  ['42', '', 'when the test used your code', { testCode: 'show(42)' }],
  ['42', '42\nNone', 'instead of returning', PRINTED_CALL],
  ['42', 'None', 'got None', PRINTED_CALL],
  ['Hi Ana', 'Name?\nHi Ana', 'input()', { code: 'print("Name?")\nname = input()' }],
  ['Hi Ana', 'Name: Hi Ana', 'input()', { code: 'print("Name: ", end="")\nname = input()' }],
];

it.each(NEAR_MISSES)('describes %j printed as %j with "%s"', (expected, actual, text, options) => {
  expect(describeOutput(expected, actual, options)).toContain(text);
});

it.each(NEAR_MISSES)('does not quote hidden %j printed as %j', (expected, actual, _, options) => {
  const message = describeOutput(expected, actual, { ...options, hidden: true });
  // A leading line number refers to the learner's code, not to the output.
  expect(message).not.toMatch(/(?<!^Line )\d|Ana|Bo\b|Tea|Hello|late|Say/);
});

it('quotes both numbers for a visible case', () => {
  expect(describeOutput('Each: 3', 'Each: 3.0')).toContain('Your output has 3.0 instead of 3.');
});

it('says that a visible case expects no output', () => {
  expect(describeOutput('', 'Hot')).toBe('In this test, nothing should be printed.');
});

it.each([
  ['a passed case', '42', '42', { isPassed: true }],
  ['a run that raised', '42', '', { status: 'error' }],
  ['a different value', '42', '2121', {}],
  ['an extra empty item', "['ok', 'fun']", "['ok', '', 'fun']", {}],
  ['a wrong sign', '-5', '5', {}],
  ['a shifted decimal point', '3.5', '35', {}],
  ['digits printed separately', '12', '1 2', {}],
  ['digits on separate lines', '12', '1\n2', {}],
  ['a different grid of marks', '#..\n.#.', '..#\n#..', {}],
  ['a value that is close by chance', '3', '3.2', {}],
  ['a value that does not round to the answer', '6.67', '6.61234', {}],
  [
    'long integers that differ in the last digit',
    '12345678901234567890',
    '12345678901234567891',
    {},
  ],
  ['a float beside a wrong value', '3 4', '3.0 5', {}],
  ['inverted booleans', 'True\nFalse', 'False\nTrue', {}],
  ['swapped return values', 'odd\neven', 'even\nodd', PRINTED_CALL],
  ['an attribute that is None', 'Rex', 'None', { testCode: 'print(dog.name)' }],
  ['a printed prompt and a wrong answer', '4', 'N?\n5', { code: 'print("N?")\nn = input()' }],
  ['a hidden case that expects no output', '', 'Hot', { hidden: true }],
  ['very long output', 'x', 'x\n'.repeat(10_000), {}],
])('gives no diagnosis for %s', (_, expected, actual, options) => {
  expect(describeOutput(expected, actual, options)).toBeNull();
});
