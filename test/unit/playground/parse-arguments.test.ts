import { parseArguments } from '@/domain/playground/parse-arguments';

it.each([
  ['', []],
  [' a  b\r\n', ['a', 'b']],
  [`"Ana Lee" 'x y' a\\ b ""`, ['Ana Lee', 'x y', 'a b', '']],
  ['*.csv $HOME #1 a|b', ['*.csv', '$HOME', '#1', 'a|b']],
  ['—name\u00A0“Ana Lee” 1–5', ['--name', 'Ana Lee', '1–5']],
])('splits %j', (commandLine, expectedWords) => {
  expect(parseArguments(commandLine)).toEqual(expectedWords);
});

it.each(['"Ana', "it's", 'a\\'])('returns null for %j', (commandLine) => {
  expect(parseArguments(commandLine)).toBeNull();
});
