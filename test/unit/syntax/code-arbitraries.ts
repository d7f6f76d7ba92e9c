import * as fc from 'fast-check';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 500 };

const FRAGMENTS = [
  ...'"\'()[]{}:,.#\\=@ \t\n\n\n1é世😀“”’\u00a0',
  ...['"""', "'''", 'f"', 'rb', 't', '    ', 'if ', 'else', 'return', 'def ', 'for ', 'total'],
];

/** Mostly unfinished Python, dense in the characters that change the lexer's state. */
export const codeArbitrary = fc
  .array(fc.constantFrom(...FRAGMENTS), { maxLength: 40, size: 'max' })
  .map((fragments) => fragments.join(''));

export function assertProperty(...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), PROPERTY_OPTIONS);
}
