import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { stringify } from 'yaml';

import { createCourse, createExample, createLesson } from './content-fixtures';
import { createReferenceEntry } from './reference-fixtures';

/** Gives each test a temporary content directory that holds one valid course and lesson. */
export function setUpContentDirectory() {
  let directory;

  function getPath(relativePath = '') {
    return path.join(directory, relativePath);
  }

  function writeFile(relativePath, document) {
    fs.mkdirSync(path.dirname(getPath(relativePath)), { recursive: true });
    const text = typeof document === 'string' ? document : stringify(document);
    fs.writeFileSync(getPath(relativePath), text);
  }

  beforeEach(() => {
    directory = fs.mkdtempSync(path.join(os.tmpdir(), 'snakelet-content-'));
    writeFile('courses/basics/course.yaml', createCourse());
    writeFile('courses/basics/first.yaml', createLesson());
    writeFile('examples/dice.yaml', createExample());
    writeFile('reference/print.yaml', createReferenceEntry());
    for (const name of ['drills', 'challenges']) fs.mkdirSync(getPath(name));
  });
  afterEach(() => fs.rmSync(directory, { recursive: true }));

  return { getPath, writeFile };
}
