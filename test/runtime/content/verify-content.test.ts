import path from 'node:path';

import { verifyContent } from '@/scripts/content/verify-content';
import { setUpContentDirectory } from '@/test/support/content-directory';
import { createCodeStep, createCourse, createLesson } from '@/test/support/content-fixtures';

const { getPath, writeFile } = setUpContentDirectory();

async function findFailedFiles(selectedPath, options = {}) {
  writeFile('courses/basics/course.yaml', createCourse(['first', 'absent', 'short']));
  writeFile('courses/basics/short.yaml', createLesson({ id: 'short', cards: [] }));
  const { issues } = await verifyContent(getPath(), [getPath(selectedPath)], options);
  return issues.map(({ filePath }) => path.basename(filePath));
}

it('reports every faulty file under a selected directory', async () => {
  expect(await findFailedFiles('courses/basics', { isStatic: true })).toEqual([
    'absent.yaml',
    'short.yaml',
  ]);
});

it('passes a selected file although others are missing or faulty', async () => {
  expect(await findFailedFiles('courses/basics/first.yaml')).toEqual([]);
});

it('reports a path that selects nothing', async () => {
  expect(await findFailedFiles('courses/basic', { isStatic: true })).toEqual(['basic']);
});

it('runs each program under two hash seeds', async () => {
  const steps = [createCodeStep({ code: 'print(set("abcdefgh"))' })];
  writeFile('courses/basics/first.yaml', createLesson({ steps }));

  const { issues } = await verifyContent(getPath(), [getPath()]);

  // Identical issues are merged, so two remain only if the set's order differed.
  expect(issues.filter(({ message }) => message.startsWith('expectedOutput'))).toHaveLength(2);
});
