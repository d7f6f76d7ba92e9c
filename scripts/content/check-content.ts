import { parseArgs } from 'node:util';

import sortBy from 'lodash/sortBy';

import { resolveArgumentPath } from '@/scripts/resolve-argument-path';

import { formatIssue } from './content-issue';
import { countLessonItems } from './count-content';
import { CONTENT_DIRECTORY } from './paths';
import { verifyContent } from './verify-content';

async function main(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'one-seed': { type: 'boolean' }, static: { type: 'boolean' } },
  });
  const paths = positionals.map(resolveArgumentPath);
  const selectedPaths = paths.length > 0 ? paths : [CONTENT_DIRECTORY];
  const { selection, issues } = await verifyContent(CONTENT_DIRECTORY, selectedPaths, {
    isSingleSeed: values['one-seed'],
    isStatic: values.static,
  });

  for (const issue of sortBy(issues, 'filePath')) console.error(formatIssue(issue));
  const totals = Object.entries({
    ...countLessonItems(selection.lessons),
    examples: selection.examples.length,
    drillItems: selection.drills.flatMap(({ items }) => items).length,
    challenges: selection.challenges.length,
    referenceEntries: selection.reference.length,
    issues: issues.length,
  });
  console.log(totals.map(([name, count]) => `${name}: ${count}`).join(', '));
  if (issues.length > 0) process.exitCode = 1;
}

void main();
