import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import * as fc from 'fast-check';
import memoize from 'lodash/memoize';
import { parse } from 'yaml';

import { explainError } from '@/domain/errors/explain-error';
import { GENERAL_EXPLANATIONS } from '@/domain/errors/general-explanations';
import { matchRule } from '@/domain/errors/match-rule';
import * as ruleLists from '@/domain/errors/rule-order';
import { CONTENT_DIRECTORY } from '@/scripts/content/paths';
import { LONG_TIMEOUTS, SHORT_TIMEOUTS, setUpPython } from '@/test/support/real-python';

const CASE_DIRECTORY = path.join(__dirname, 'cases');
const SUGGESTED_HEADER = /(?:[Ww]rite|Try) `((?:if|while|for|def|class|with) [^`…]*:)`/;
/** Backticks in pairs, with no empty code span. */
const BALANCED_MARKUP = /^[^`]*(?:`[^`]+`[^`]*)*$/;

const python = setUpPython();
const rules = Object.values(ruleLists).flat();
const families = readdirSync(CASE_DIRECTORY).map((fileName) => ({
  fileName,
  cases: parse(readFileSync(path.join(CASE_DIRECTORY, fileName), 'utf8')),
}));
const allCases = families.flatMap(({ cases }) => cases);

const runCase = memoize(
  async ({ code, stdin = [], testCode, shouldTimeOut, isTestRun, unkeptPaths }) => {
    python.setTimeouts(shouldTimeOut ? SHORT_TIMEOUTS : LONG_TIMEOUTS);
    return { ...(await python.runner.run(code, stdin, { testCode })), isTestRun, unkeptPaths };
  },
);

async function runAllCases() {
  const runs = [];
  for (const testCase of allCases)
    runs.push({ code: testCase.code, result: await runCase(testCase) });
  return runs;
}

async function explainProgram(code) {
  return explainError(await runCase({ code }), code);
}

describe.each(families)('$fileName', ({ cases }) => {
  it.each(cases)('case $#: $expected.title', async (testCase) => {
    const explanation = explainError(await runCase(testCase), testCase.code);

    expect(explanation).toMatchObject({ ...testCase.expected, isFallback: false });
  });
});

describe('the rule tables', () => {
  it('have a failing program for every rule', async () => {
    const matchedRules = (await runAllCases()).map(
      ({ result, code }) => matchRule(result, code)?.rule,
    );

    expect(rules.filter((rule) => !matchedRules.includes(rule))).toEqual([]);
  });

  it('link only to reference entries that exist', () => {
    const fileNames = readdirSync(path.join(CONTENT_DIRECTORY, 'reference'));
    const entryIds = [
      ...rules,
      ...GENERAL_EXPLANATIONS.values(),
      ...allCases.map(({ expected }) => expected),
    ].map(({ entryId }) => entryId);

    expect(entryIds.filter((entryId) => !fileNames.includes(`${entryId}.yaml`))).toEqual([]);
  });

  it.each([
    ['print(Name)', 'name-error'],
    ['name = "Ana"\nprint(Name)', 'name-error'],
    ['items = [1]\nprint(items[1])', 'index-error'],
    ['print(1 / 0)', 'zero-division-error'],
    ['ages = {"Ana": 31}\nprint(ages["Tom"])', 'key-error'],
  ])('link %j to the entry %s', async (code, entryId) => {
    expect((await explainProgram(code)).entryId).toBe(entryId);
  });

  it('suggest only block headers that compile', async () => {
    const headers = allCases.flatMap(
      ({ expected }) => SUGGESTED_HEADER.exec(expected.message)?.[1] ?? [],
    );
    const invalidHeaders = [];
    for (const header of headers) {
      const code = `compile(${JSON.stringify(`${header} pass`)}, "suggestion", "exec")`;
      if ((await runCase({ code })).error) invalidHeaders.push(header);
    }

    expect(headers).toContain('if n > 3:');
    expect(invalidHeaders).toEqual([]);
  });

  it('have titles of two to five words', () => {
    expect(rules.filter(({ title }) => !/^\S+(?: \S+){1,4}$/.test(title))).toEqual([]);
  });
});

describe('explainError', () => {
  it.each(['completed', 'stopped', 'replay_failed', 'crashed', 'unavailable'])(
    'returns null for the status %s',
    (status) => {
      expect(explainError({ status, error: null }, 'print(1)')).toBeNull();
    },
  );

  it.each([
    ['exit(input("Press Enter"))', ''],
    ['exit(input("Press Enter"))', 'ok'],
    ['answer = input()\nexit(answer)', ''],
    ['import os\nos._exit(1)', ''],
    ['import argparse\nargparse.ArgumentParser().error("No file")', ''],
  ])('returns null for %j with the answer %j', async (code, answer) => {
    const result = await runCase({ code, stdin: [answer] });

    expect([result.status, explainError(result, code)]).toEqual(['error', null]);
  });

  it.each([
    [
      'Too deep for Snakelet',
      'class Memo:\n  def __init__(self, f): self.f, self.seen = f, {}\n  def __call__(self, n):\n    if n not in self.seen: self.seen[n] = self.f(n)\n    return self.seen[n]\n@Memo\ndef total(n): return n and n + total(n - 1)\ntotal(20_000)',
    ],
    ['Calls that never end', 'class Dog:\n  def __str__(self): return f"{self}"\nprint(Dog())'],
    ['Calls that never end', 'class Dog:\n  def __init__(self, name): Dog(name)\nDog("Rex")'],
    [
      'Property calls itself',
      'class Dog:\n  @property\n  def age(self): pass\n  @age.setter\n  def age(self, value):\n    self.age = value\nDog().age = 1',
    ],
  ])('says "%s" when the stack overflows in %j', async (title, code) => {
    const explanation = await explainProgram(`import sys\nsys.setrecursionlimit(10**5)\n${code}`);

    expect(explanation.title).toBe(title);
  });

  it('falls back to the exception type when no rule applies', async () => {
    expect(await explainProgram('print(1 << -1)')).toMatchObject({
      title: 'A value does not fit',
      line: 1,
      isFallback: true,
    });
  });

  it.each(['where n % 3 = 0', 'for n in 7 range(9): pass'])(
    'falls back for the pseudocode %j',
    async (code) => {
      expect((await explainProgram(code)).title).toBe('Python cannot read this');
    },
  );

  it('falls back for a timeout without an error', () => {
    expect(explainError({ status: 'timeout', error: null }, 'sum(range(10 ** 12))')).toMatchObject({
      title: 'Out of time',
      line: null,
      isFallback: true,
    });
  });

  it('blames the time limit for a correct ten-second countdown', () => {
    const code = 'import time\ncount = 10\nwhile count > 0:\n    time.sleep(1)\n    count -= 1';
    const error = { typeName: 'KeyboardInterrupt', message: '', line: 4, variables: [] };

    expect(explainError({ status: 'timeout', error, hasRecentSleep: true }, code).title).toBe(
      'Pauses count as time',
    );
  });

  it('ignores operators in strings and comments', async () => {
    const explanation = await explainProgram('if text == "a && b"  # => c\n    pass');

    expect(explanation.title).toBe('Missing colon');
  });

  it('reads CRLF line endings', async () => {
    const explanation = await explainProgram('x = 1\r\nif x\r\n    pass\r\n');

    expect(explanation.message).toContain('Write `if x:`.');
  });

  it("keeps the learner's backticks out of the markup", async () => {
    const explanation = await explainProgram('int("a`b")');

    expect(explanation.message).toContain('`"aˋb"`');
  });

  it('shortens a long code span', async () => {
    const explanation = await explainProgram(`if ${'a'.repeat(200)}\n    pass`);

    expect(explanation.message).toContain(`\`if ${'a'.repeat(96)}…\``);
  });

  it('returns the cached explanation for the same result and code', async () => {
    const result = await runCase({ code: 'print(total)' });

    expect(explainError(result, 'print(total)')).toBe(explainError(result, 'print(total)'));
  });

  it('explains the same result again when the code differs', async () => {
    const result = await runCase({ code: 'if a' });
    explainError(result, 'if a');

    expect(explainError(result, 'if b').message).toContain('Write `if b:`.');
  });

  it('falls back when matching throws', () => {
    const error = { typeName: 'NameError', message: '', line: 1, variables: null };

    expect(explainError({ status: 'error', error }, 'x')).toMatchObject({
      title: 'Unknown name',
      isFallback: true,
    });
  });
});

// These call matchRule, because explainError would hide an exception behind its fallback.
describe('matchRule', () => {
  function getMessage(result, code) {
    return matchRule(result, code)?.diagnosis.message ?? '';
  }

  it('gives balanced markup for any error paired with any other source', async () => {
    const runs = await runAllCases();
    const anyResult = fc.constantFrom(...runs.map(({ result }) => result));
    const anyCode = fc.oneof(fc.constantFrom(...runs.map(({ code }) => code)), fc.string());

    fc.assert(
      fc.property(anyResult, anyCode, (result, code) => {
        expect(getMessage(result, code)).toMatch(BALANCED_MARKUP);
      }),
      { numRuns: 5_000 },
    );
  });

  it('gives balanced markup for the real error of a program with a part removed', async () => {
    const finitePrograms = allCases
      .map(({ code }) => code)
      .filter((code) => !/while|for|def|sleep|\*\*/.test(code));

    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...finitePrograms),
        fc.nat(40),
        fc.nat(40),
        async (program, start, length) => {
          const code = program.slice(0, start) + program.slice(start + length);

          expect(getMessage(await python.runner.run(code, []), code)).toMatch(BALANCED_MARKUP);
        },
      ),
      { numRuns: 200 },
    );
  });
});
