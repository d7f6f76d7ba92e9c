import type { ErrorRule } from '@/domain/errors/rule';
import { matchMessage } from '@/domain/errors/rule-builders';
import { describeType, formatValue } from '@/domain/errors/values';

const JSON_ADVICE: [RegExp, string][] = [
  [/^Expecting property name/, 'Keys need double quotes, not single ones.'],
  [/trailing comma/, 'Remove the comma after the last item.'],
  [/^Expecting '.' delimiter/, 'A comma, a colon or a closing bracket is missing there.'],
  [/^Extra data/, 'It must hold a single value, so put several in one list.'],
  [
    /^Expecting value: line 1 column 1 /,
    'It may be empty, already read, or a file name instead of the contents.',
  ],
  [/./, 'Text needs double quotes, and JSON writes `true`, `false` and `null` in small letters.'],
];

export const LIBRARY_RULES: ErrorRule[] = [
  {
    title: 'Text is not JSON',
    entryId: 'json-json-decode-error',
    typePattern: /^JSONDecodeError$/,
    pattern: /line (\d+) column (\d+)/,
    explain: ({ error }, line, column) =>
      `The JSON text goes wrong on its line ${line}, at character ${column}. ${JSON_ADVICE.find(([pattern]) => pattern.test(error.message))?.[1]}`,
  },
  {
    title: 'JSON cannot store this',
    entryId: 'json-dump',
    pattern:
      /^(?:Object of type (?=\w+ is not JSON)|keys must be str, int, float, bool or None, not )(\w+)/,
    explain: (_, typeName) =>
      typeName === 'TextIOWrapper'
        ? 'The data comes first and the file second: `json.dump(data, file)`.'
        : `JSON has no way to store ${describeType(typeName)} here. Convert it to text, a list or a dictionary first.`,
  },
  {
    title: 'Pattern cannot be read',
    entryId: 'pattern-syntax',
    typePattern: /^PatternError$/,
    explain: ({ error }) =>
      /^unknown extension \?(?:<\w|p)/.test(error.message)
        ? 'A named group needs a capital `P` after the question mark. Write it as `(?P<name>…)`.'
        : `This regular expression has a mistake: ${error.message}. Check its brackets, and put \`\\\` before a symbol such as \`(\`, \`[\`, \`*\`, \`+\` or \`?\` to match the symbol itself.`,
  },
  {
    title: 'No such group',
    entryId: 're-match-group',
    pattern: /^no such group/,
    explain: ({ marked }) =>
      marked &&
      `\`${marked}\` asks for a group that the pattern does not have. Each pair of round brackets in the pattern makes one group, counted from \`1\`.`,
  },
  {
    title: 'Date format differs',
    entryId: 'datetime-datetime-strptime',
    pattern:
      /^time data (.+) does not match format (.+)|^Invalid isoformat string: (.+)|^unconverted data remains|is a bad directive/,
    explain: (_, text, format, isoText) => {
      if (isoText)
        return `\`${formatValue(isoText)}\` is not in the form \`"2025-03-09"\`. Write it that way, or describe its layout to \`strptime()\`.`;
      return `${text ? `\`${formatValue(text)}\` does not fit \`${formatValue(format)}\`` : 'The text does not fit the date format'}. The order and separators must match, with \`%d\` for the day, \`%m\` for the month and \`%Y\` for a four-digit year.`;
    },
  },
  {
    title: 'No such date',
    entryId: 'datetime-date',
    typePattern: /^ValueError$/,
    pattern: /^(day|month|year|hour|minute|second) (?:-?\d+ )?(?:must be in|is out of range)/,
    explain: (_, part) =>
      `The ${part} given here does not exist on the ${/^(?:day|month|year)$/.test(part) ? 'calendar' : 'clock'}. Check its value, and the order: year, month, day, hour, minute.`,
  },
  {
    title: 'Time zones mixed',
    entryId: 'datetime-timezone',
    pattern: /offset-naive and offset-aware/,
    explain:
      'One of these times has a time zone and the other has none. Give both a time zone, or neither.',
  },
  {
    title: 'Database refused the SQL',
    entryId: 'sqlite3',
    typePattern: /^(?:Operational|Programming|Integrity)Error$/,
    explain: matchMessage(
      [
        /^no such table: (.+)/,
        'The database has no table called `$1`. Check its spelling, and run `CREATE TABLE` first.',
      ],
      [
        /^(?:no such column: |table \S+ has no column named )(\S+).*/,
        'The table has no column called `$1`. Check its spelling; if it is a value, pass it with a `?` placeholder.',
      ],
      [
        /^table (\S+) already exists/,
        'The table `$1` already exists. Write `CREATE TABLE IF NOT EXISTS`.',
      ],
      [
        /^near "(.+)": syntax error/,
        'The database cannot read your SQL at `$1`. Check the spelling and commas there and just before it.',
      ],
      [
        /^(?:incomplete input|unrecognized token).*/,
        'Your SQL stops too early. Check for a missing bracket, quote or value.',
      ],
      [
        /^Incorrect number of bindings.* uses (\d+), and there (?:are|is) (\d+).*/,
        'The SQL needs one value for each `?`: it has $1, but got $2. Pass a tuple, with a comma if there is only one value: `(name,)`.',
      ],
      [
        /^parameters are of unsupported type/,
        'The values for the `?` placeholders must be in a tuple. A single value needs a comma: `(value,)`.',
      ],
      [
        /^(?:table \S+ has \d+ columns but|\d+ values for \d+ columns).*/,
        'This `INSERT` has a different number of values and columns. Give one value for each column.',
      ],
      [
        /^UNIQUE constraint failed: (.+)/,
        '`$1` must be different in every row, and this value is already there. Update that row, or use another value.',
      ],
      [/^NOT NULL constraint failed: (.+)/, '`$1` must have a value in every row. Give it one.'],
      [
        /^Cannot operate on a closed.*/,
        'The database was already closed. Move `.close()` after the last query.',
      ],
    ),
  },
  {
    title: 'Column missing from header',
    entryId: 'csv-dict-writer',
    pattern: /^dict contains fields not in fieldnames: (.+)/,
    explain: (_, names) =>
      `This row has ${names.replace(/'/g, '`')}, but \`fieldnames\` does not. Make the keys and the \`fieldnames\` match.`,
  },
  {
    title: 'Items must be numbers',
    entryId: 'type-conversion',
    pattern: /^can't convert type '(\w+)' to numerator/,
    explain: ({ argument }, typeName) =>
      `An item ${argument ? `of \`${argument}\`` : 'here'} is ${describeType(typeName)}, but this calculation needs numbers. Convert each item with \`float()\` first.`,
  },
  {
    title: 'No items left',
    entryId: 'stop-iteration',
    explain: ({ error, callee, argument }) =>
      (error.typeName === 'StopIteration' || error.message === 'generator raised StopIteration') &&
      `\`next()\` asked for an item, but there were none left: an iterator gives each item only once. Use a \`for\` loop, or add a default: \`next(${callee === 'next' ? argument : 'items'}, None)\`.`,
  },
  {
    title: 'Changed during a loop',
    entryId: 'mutable',
    pattern: /(?:changed(?: size)?|mutated) during iteration/,
    explain: ({ marked }) =>
      marked &&
      `The loop adds or removes items while it goes through \`${marked}\`. Loop over a copy instead: \`list(${marked})\`.`,
  },
  {
    title: 'Number too large',
    entryId: 'overflow-error',
    explain: ({ error }) => {
      if (error.message.startsWith('Exceeds the limit'))
        return 'This number has thousands of digits, which is more than Python will convert. Check the calculation that makes it so large.';
      return (
        error.typeName === 'OverflowError' &&
        'A number here is too large for Python to work with in this way. Check for a huge power, or a loop that keeps multiplying.'
      );
    },
  },
  {
    title: 'Out of memory',
    entryId: 'limits',
    typePattern: /^MemoryError$/,
    explain:
      'This line needs more memory than a program can have here. Look for a huge list, range or text, or a loop that keeps adding to one.',
  },
];
