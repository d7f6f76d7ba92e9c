import { typeProgram } from './type-program';

it.each([
  ['English', 'print(“It’s”)', 'print("It\'s")'],
  ['English, which opens a quote after a space', 'input(“Name: “)', 'input("Name: ")'],
  ['English, around guillemets', 'print(“«Bonjour»”)', 'print("«Bonjour»")'],
  ['German', 'print(„a“, ‚b‘)', 'print("a", \'b\')'],
  ['French', 'print(«a»)', 'print("a")'],
])('straightens the smart quotes of a keyboard in %s', (_title, keys, expected) => {
  expect(typeProgram(keys)).toBe(expected);
});

it('keeps typographic quotes again once the keyboard sends a straight one', () => {
  expect(typeProgram('print(“a”, "“b”")')).toBe('print("a", "“b”")');
});
