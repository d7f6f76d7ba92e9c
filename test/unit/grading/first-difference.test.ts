import * as fc from 'fast-check';

import { findFirstDifference } from '@/domain/grading/first-difference';

function markRange({ text, range: [start, end] }) {
  return `${text.slice(0, start)}«${text.slice(start, end)}»${text.slice(end)}`;
}

function removeMarks(text) {
  return text.replace(/[«»]/g, '');
}

it('returns null for outputs that differ in trailing whitespace only', () => {
  expect(findFirstDifference('a\nb', 'a \nb\n')).toBeNull();
});

it.each([
  ["{'Ana': «2», 'Bo': 1}", "{'Ana': «1», 'Bo': 1}"],
  ['«42»', '«2121»'],
  ['Total: «3.50»', 'Total: «3.5»'],
  ['Total: «3»', 'Total: «3.0»'],
  ['a\n«Hello» Ana\nb', 'a\n«hello» Ana\nc'],
  ['Hi«,» Ana', 'Hi«» Ana'],
  ['a« »b', 'a«  »b'],
  ['1«\n2\n3»', '1«»'],
  ['«Done»', '«»'],
  ['«café» open', '«cafe» open'],
  ['Hi «😀»!', 'Hi «😁»!'],
])('marks %j against %j', (markedExpected, markedActual) => {
  const { expected, actual } = findFirstDifference(
    removeMarks(markedExpected),
    removeMarks(markedActual),
  );
  expect([markRange(expected), markRange(actual)]).toEqual([markedExpected, markedActual]);
});

it('finds a difference at the end of 1,000,000 characters', () => {
  const prefix = 'word '.repeat(200_000);
  expect(findFirstDifference(`${prefix}yes`, `${prefix}no`).actual.range).toEqual([
    1_000_000, 1_000_002,
  ]);
});

it('bounds the range when 1,000,000 characters differ', () => {
  expect(findFirstDifference('yes', 'no '.repeat(333_334)).actual.range).toEqual([0, 200]);
});

it('marks different text after an equal prefix', () => {
  const output = fc.string({ unit: fc.constantFrom(...'ab1. \n') });
  const property = fc.property(output, output, (left, right) => {
    const difference = findFirstDifference(left, right);
    fc.pre(difference !== null);
    const [expectedPrefix, expectedMark] = markRange(difference.expected).split(/[«»]/);
    const [actualPrefix, actualMark] = markRange(difference.actual).split(/[«»]/);
    expect(actualPrefix).toBe(expectedPrefix);
    expect(actualMark).not.toBe(expectedMark);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
