import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { strFromU8, unzipSync } from 'fflate';
import { parse } from 'yaml';

import { CLOSING_BRACKETS, isClosingBracket } from '@/domain/editor/brackets';
import { getStateAfterLineBreak, scanLine } from '@/domain/syntax/scan-line';
import { CONTENT_DIRECTORY } from '@/scripts/content/paths';

const PROGRAM_KEY = /code|solution/i;
const PYTHON_FENCE = /^```python\n([^]*?)^```/gm;

function findPrograms(value, key = '') {
  if (typeof value === 'string') {
    if (PROGRAM_KEY.test(key)) return [value];
    return Array.from(value.matchAll(PYTHON_FENCE), ([, code]) => code);
  }
  if (Array.isArray(value)) return value.flatMap((item) => findPrograms(item, key));
  return Object.entries(value ?? {}).flatMap(([childKey, child]) => findPrograms(child, childKey));
}

/** False for the programs that demonstrate a missing or mismatched quote or bracket. */
function hasAllClosers(code) {
  const expectedClosers = [];
  let startState = null;
  for (const line of code.split('\n')) {
    const { tokens, state } = scanLine(line, startState);
    startState = getStateAfterLineBreak(line, state);
    if (startState !== state) return false;
    for (const { text } of tokens.filter((token) => token.kind === 'operator')) {
      if (CLOSING_BRACKETS.has(text)) expectedClosers.push(CLOSING_BRACKETS.get(text));
      if (isClosingBracket(text) && expectedClosers.pop() !== text) return false;
    }
  }
  return startState === null && expectedClosers.length === 0;
}

/** Returns the code fields and `python` fences of every YAML file in the content directory. */
export function loadContentPrograms() {
  const programs = readdirSync(CONTENT_DIRECTORY, { recursive: true })
    .filter((file) => file.endsWith('.yaml'))
    .map((file) => readFileSync(path.join(CONTENT_DIRECTORY, file), 'utf8'))
    .flatMap((source) => findPrograms(parse(source)));
  return [...new Set(programs)].filter(hasAllClosers).map((code) => code.trimEnd());
}

export function loadStandardModule(fileName) {
  const archive = readFileSync(require.resolve('pyodide/python_stdlib.zip'));
  const files = unzipSync(archive, { filter: ({ name }) => name === fileName });
  return strFromU8(files[fileName]).trimEnd();
}
