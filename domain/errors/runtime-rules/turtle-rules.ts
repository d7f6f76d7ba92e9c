import type { ErrorRule } from '@/domain/errors/rule';

export const TURTLE_RULES: ErrorRule[] = [
  {
    title: 'Drawing limit reached',
    entryId: 'turtle',
    typePattern: /^DrawingLimitError$/,
    pattern: /up to (.+)/,
    explain: (_, limit) =>
      `A drawing can have up to ${limit}, so the program stopped here. What it drew is in the Drawing tab. ${
        limit.endsWith('steps')
          ? 'Check that your loop ends, or repeat it fewer times.'
          : 'Each turtle, fill, stamp, label and change of colour starts a new shape, so use fewer of those.'
      }`,
  },
  {
    title: 'Unknown colour',
    entryId: 'turtle-color',
    pattern: /^bad color string: (.+)/,
    explain: (_, name) =>
      `The turtle has no colour called \`${name}\`. Check the spelling, or use a code such as \`"#ff8800"\`.`,
  },
  {
    title: 'Colour numbers out of range',
    entryId: 'turtle-color',
    pattern: /^bad color sequence/,
    explain:
      'The red, green and blue numbers go from 0 to 1. To use 0 to 255 instead, call `turtle.colormode(255)` first, and stay within that range.',
  },
  {
    title: 'Not a colour',
    entryId: 'turtle-color',
    pattern: /^bad color arguments/,
    explain:
      'Give a colour as a name in quotes, such as `"red"`, or as three numbers for red, green and blue.',
  },
  {
    title: 'Unknown shape',
    entryId: 'turtle-shape',
    pattern: /^There is no shape named/,
    explain:
      'The shapes are `"turtle"`, `"arrow"`, `"circle"`, `"square"`, `"triangle"` and `"classic"`, in small letters.',
  },
  {
    title: 'The turtle needs a number',
    entryId: 'turtle-forward',
    pattern: /^the turtle needs a number, not '(\w+)'/,
    explain: (_, typeName) =>
      typeName === 'str'
        ? 'The turtle was given text where it needs a number. Leave out the quotes, or convert an answer from `input()` with `int()` or `float()`.'
        : `The turtle was given a value of type \`${typeName}\` where it needs a number. Print the value to see what it holds.`,
  },
  {
    title: 'The turtle needs a position',
    entryId: 'turtle-goto',
    pattern: /^the turtle needs a position/,
    explain: 'A position is two numbers, across and then up, as in `goto(100, 50)`.',
  },
];
