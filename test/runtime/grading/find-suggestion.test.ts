import { findSuggestion } from '@/domain/grading/find-suggestion';
import { getStep } from '@/test/support/bundled-lessons';
import { setUpPython } from '@/test/support/real-python';

const python = setUpPython();

/** `cases` maps stdin to the expected output. The third case is hidden. */
function createStep(solution, cases) {
  const tests = Object.entries(cases).map(([stdin, expectedStdout], index) => ({
    stdin,
    expectedStdout,
    hidden: index === 2,
  }));
  return { solution, tests };
}

describe('expected concepts', () => {
  const message = [{ text: 'Try again.' }];

  function reviewCode(concepts, code) {
    const step = createStep('print(8)', { '': '8' });
    return findSuggestion(
      python.runner,
      { ...step, expectedConcepts: { ...concepts, message } },
      code,
    );
  }

  it.each([
    [{ anyOf: ['syntax:list-comprehension'] }, 'for a in b: c.append(a)'],
    [{ anyOf: ['syntax:for'] }, '# for a in b: c\n"for a in b: c"'],
    [{ noneOf: ['syntax:power'] }, 'print(2 ** folds)'],
    [{ anyOf: ['syntax:for'], noneOf: ['builtin:pow'] }, 'for a in b: pow(2, a)'],
  ])('gives the message of %j for %j', async (concepts, code) => {
    expect(await reviewCode(concepts, code)).toEqual(message);
  });

  it.each([
    [{ anyOf: ['syntax:for', 'syntax:while'] }, 'while True: pass'],
    [{ noneOf: ['syntax:power'] }, 'print("2 ** folds")'],
  ])('is satisfied for %j by %j', async (concepts, code) => {
    expect(await reviewCode(concepts, code)).toBeNull();
  });

  it('asks for nested loops when stock-codes is solved with itertools.product', async () => {
    const step = getStep('nested-loops/stock-codes');
    const code =
      'from itertools import product\nfor a, b in product(input(), input()): print(a + b)';
    expect(await findSuggestion(python.runner, step, code)).toContainEqual({
      text: ' loop inside another?',
    });
  });

  it.each([
    ['quotes, escapes and emoji', `print('''"\\\\''', "\\0 🐍")`],
    ['a module that prints on import', 'import this\nif False: this.a().strip()'],
    ['50,000 characters', 'a = "é"\n'.repeat(6_250)],
  ])('analyses code with %s', async (_, code) => {
    expect(await reviewCode({ anyOf: ['syntax:for'] }, code)).toEqual(message);
  });
});

describe('literal output', () => {
  const greeting = createStep('print("Hello", 2)', { '': 'Hello 2' });
  const product = createStep('print("Seats:", 23 * 18)', { '': 'Seats: 414' });
  const variable = createStep('name = "Yoga"\nprint(name)', { '': 'Yoga' });
  const square = createStep('print(int(input()) ** 2)', { 3: '9', 4: '16', 5: '25' });
  const grade = createStep('n = int(input())\nprint("CBA"[(n >= 50) + (n >= 70)])', {
    10: 'C',
    50: 'B',
    70: 'A',
  });
  const isAdult = createStep('print(int(input()) >= 18)', { 17: 'False', 18: 'True', 40: 'True' });

  it.each([
    ['print("Seats: 414")', product],
    ['seats = 414\nprint("Seats:", seats)', product],
    ['print("Yoga")', variable],
    ['print({"3": 9, "4": 16}.get(input(), 25))', square],
  ])('is found in %j', async (code, step) => {
    expect(await findSuggestion(python.runner, step, code)).toEqual([
      { text: expect.stringMatching(/^The output is right/) },
    ]);
  });

  it.each([
    ['print("Hello 2")', greeting],
    ['text = "Hello 2"\nprint(text)', greeting],
    ['print("Seats:", 18 * 23)  # 414', product],
    ['"Gives 414"\nprint("Seats:", 18 * 23)', product],
    ['sport = "Yoga"\nprint(sport)', variable],
    ['n = int(input())\nprint("A" if n >= 70 else "B" if n >= 50 else "C")', grade],
    ['print("True" if int(input()) > 17 else "False")', isAdult],
  ])('is not found in %j', async (code, step) => {
    expect(await findSuggestion(python.runner, step, code)).toBeNull();
  });
});
