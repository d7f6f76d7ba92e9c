import fs from 'node:fs';
import path from 'node:path';

import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';

import { createSearchIndex } from '@/domain/search/search-index';

import type { CompiledContent } from './compile-content';
import { summarizeChallenge } from './compile-practice';
import { listReferenceWords, summarizeEntry } from './reference-tables';
import { listIndexedFields } from './search-fields';

/** Replaces the file by a rename, so that a running bundler or test never reads partial JSON. */
export function writeJsonFile(filePath: string, value: unknown): void {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(temporaryPath, JSON.stringify(value));
  fs.renameSync(temporaryPath, filePath);
}

/** Hermes stores a string in two bytes per character if any of them is outside ASCII. */
function stringifyAsAscii(value: unknown): string {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Writes each record as JSON text, so that the app parses only those that it opens. */
function writeRecordTable(filePath: string, recordsById: Record<string, unknown>): void {
  writeJsonFile(filePath, mapValues(recordsById, stringifyAsAscii));
}

export function writeContent(content: CompiledContent, outputDirectory: string): void {
  for (const [courseId, courseContent] of Object.entries(content.courseContents)) {
    writeRecordTable(path.join(outputDirectory, 'courses', `${courseId}.json`), courseContent);
  }
  writeJsonFile(path.join(outputDirectory, 'search.json'), content.searchDocuments);
  writeJsonFile(
    path.join(outputDirectory, 'search-index.json'),
    createSearchIndex(listIndexedFields(content)),
  );
  writeJsonFile(path.join(outputDirectory, 'examples.json'), content.examples);
  const drillItemsById = keyBy(content.drillItems, 'id');
  writeRecordTable(path.join(outputDirectory, 'drills.json'), drillItemsById);
  writeJsonFile(
    path.join(outputDirectory, 'drill-formats.json'),
    mapValues(drillItemsById, 'format'),
  );
  writeRecordTable(path.join(outputDirectory, 'challenges.json'), keyBy(content.challenges, 'id'));
  writeJsonFile(
    path.join(outputDirectory, 'challenge-summaries.json'),
    content.challenges.map(summarizeChallenge),
  );
  writeRecordTable(path.join(outputDirectory, 'reference.json'), keyBy(content.reference, 'id'));
  const lessonIds = content.outline.lessons.map(({ id }) => id);
  writeJsonFile(
    path.join(outputDirectory, 'reference-summaries.json'),
    content.reference.map((entry) => summarizeEntry(entry, lessonIds)),
  );
  writeJsonFile(
    path.join(outputDirectory, 'reference-words.json'),
    listReferenceWords(content.reference),
  );
  // Written last, so that it never lists a new lesson whose content is not there yet.
  writeJsonFile(path.join(outputDirectory, 'outline.json'), content.outline);
}
