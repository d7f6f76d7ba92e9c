import { getErrorLine } from '@/components/console/error-line';
import { explainError } from '@/domain/errors/explain-error';

import { setUpRunner } from './runner-fixture';

const { runCode } = setUpRunner();

const MAIN_CODE = 'import tax\nprice = 5\ntax.add_tax(price)';
const runWithModule = (source, options = {}) =>
  runCode(MAIN_CODE, { inputFiles: { 'tax.py': source }, ...options });

describe('an error in a module', () => {
  const SOURCE = 'RATE = 2\n\n\ndef add_tax(amount):\n    return amuont * RATE';

  it('has the location and the variables of that module', async () => {
    expect((await runWithModule(SOURCE)).error).toMatchObject({
      line: 5,
      columnRange: [11, 17],
      functionName: 'add_tax',
      module: { path: 'tax.py', source: SOURCE, mainLine: 3 },
      variables: [{ name: 'amount' }, { name: 'RATE' }, { name: 'add_tax' }],
    });
  });

  it('marks the failing line in the module and the call in main.py', async () => {
    const result = await runWithModule(`\uFEFF${SOURCE.replaceAll('\n', '\r\n')}`);
    expect(getErrorLine(result, MAIN_CODE, SOURCE, 'tax.py')).toBe(5);
    expect(getErrorLine(result, MAIN_CODE, MAIN_CODE)).toBe(3);
  });

  it('marks no line in a module that was edited since', async () => {
    expect(
      getErrorLine(await runWithModule(SOURCE), MAIN_CODE, `\n${SOURCE}`, 'tax.py'),
    ).toBeNull();
  });

  it.each([SOURCE, 'RATE = 2\nif RATE = 2:\n    pass'])(
    'is explained as it would be in main.py: %j',
    async (source) => {
      const code = `${source}\nadd_tax(5)`;
      const expectedExplanation = explainError(await runCode(code), code);
      expect(explainError(await runWithModule(source), MAIN_CODE)).toEqual(expectedExplanation);
    },
  );

  it('names a file in a package by its relative path', async () => {
    const { error } = await runCode('import shop.tax', { inputFiles: { 'shop/tax.py': '1 +' } });
    expect(error).toMatchObject({ line: 1, module: { path: 'shop/tax.py', mainLine: 1 } });
  });
});

describe('a trace', () => {
  const SOURCE = 'RATE = 2\ndef add_tax(amount):\n    return amount * RATE';
  let trace;

  beforeAll(async () => {
    ({ trace } = await runWithModule(SOURCE, { shouldTrace: true }));
  });

  it('follows an import and a call into a module', () => {
    const locations = trace.steps
      .filter(({ event }) => event === 'line')
      .map(({ line, frames }) => `${frames.at(-1).modulePath ?? 'main.py'}:${line}`);
    expect(locations.join(' ')).toBe('main.py:1 tax.py:1 tax.py:2 main.py:2 main.py:3 tax.py:3');
  });

  it("shows a module's variables beneath a call into it", () => {
    expect(trace.steps.find(({ event }) => event === 'return').frames).toMatchObject([
      { functionName: null, variables: [{ name: 'price' }] },
      {
        functionName: null,
        isClassBody: false,
        variables: [{ name: 'RATE' }, { name: 'add_tax' }],
      },
      { functionName: 'add_tax', variables: [{ name: 'amount' }] },
    ]);
  });

  it('holds the source of each module once', () => {
    expect(trace.modules).toEqual([{ path: 'tax.py', source: SOURCE }]);
  });
});
