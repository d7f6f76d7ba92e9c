import uniq from 'lodash/uniq';

import type { CodeSample } from './content-parts';

const MAX_COLUMN_COUNT = 60;

export function checkUniqueness(fieldName: string, values: (string | number)[]): string[] {
  const duplicates = values.filter((value, index) => values.indexOf(value) !== index);
  return uniq(duplicates).map((value) => `Duplicate ${fieldName} ${JSON.stringify(value)}`);
}

export function checkLineWidths({ fieldName, code }: CodeSample): string[] {
  return code.split('\n').flatMap((line, index) => {
    const columnCount = [...line].length;
    if (columnCount <= MAX_COLUMN_COUNT) return [];
    return `${fieldName} line ${index + 1} has ${columnCount} columns; the maximum is ${MAX_COLUMN_COUNT}`;
  });
}
