import { findAddedLines, type NearMissRule, type OutputMismatch } from './rule';

const PRINTED_CALL_PATTERN = /\bprint\([\w.]+\(/;

// `print("text")`, with or without `end=`, on the line before an `input()`.
const PRINTED_PROMPT_PATTERN = /\bprint\((["'])(.+?)\1(?:, *end *=.*)?\) *\n+.*\binput\(/g;

function describeEmptyOutput({ actual, code, testCode }: OutputMismatch): string | null {
  if (actual !== '') return null;
  if (testCode !== undefined) return 'Nothing was printed when the test used your code.';
  return /^[^#\n]*\bprint\(/m.test(code)
    ? 'Your program printed nothing in this test. Follow it line by line: does it reach a print() with something to show?'
    : 'Your program printed nothing. Use print() to show the result.';
}

function describePrintedResult({
  expected,
  actual,
  code,
  testCode = '',
}: OutputMismatch): string | null {
  if (!PRINTED_CALL_PATTERN.test(testCode) || !code.includes('print(')) return null;
  return findAddedLines(expected, actual)?.every((line) => line === 'None')
    ? 'Your function prints the answer instead of returning it, so the test gets None back. Use return in place of print().'
    : null;
}

function describeNoneResult({ expected, actual, testCode = '' }: OutputMismatch): string | null {
  const expectedLines = expected.split('\n');
  const actualLines = actual.split('\n');
  const isNoneReturned =
    PRINTED_CALL_PATTERN.test(testCode) &&
    actualLines.length === expectedLines.length &&
    actualLines.every((line, index) => line === 'None' || line === expectedLines[index]);
  return isNoneReturned
    ? 'The test got None instead of an answer. A function gives back None unless it reaches a return with a value.'
    : null;
}

function describePrintedPrompt({ expected, actual, code }: OutputMismatch): string | null {
  const prompts = Array.from(code.matchAll(PRINTED_PROMPT_PATTERN), ({ 2: text = '', index }) => ({
    text: text.trim(),
    lineNumber: code.slice(0, index).split('\n').length,
  })).filter(({ text }) => actual.includes(text) && !expected.includes(text));
  const [firstPrompt] = prompts;
  if (!firstPrompt) return null;

  const remainder = prompts.reduce((text, prompt) => text.split(prompt.text).join(''), actual);
  return remainder.replace(/\s/g, '') === expected.replace(/\s/g, '')
    ? `Line ${firstPrompt.lineNumber} asks your question with print(), so it counts as part of the answer. Put the question inside the brackets of input() instead.`
    : null;
}

export const PRINT_RULES: NearMissRule[] = [
  describeEmptyOutput,
  describePrintedResult,
  describeNoneResult,
  describePrintedPrompt,
];
