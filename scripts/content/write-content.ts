import fs from 'node:fs';
import path from 'node:path';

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

export function writeContent(content: CompiledContent, outputDirectory: string): void {
  for (const [courseId, courseContent] of Object.entries(content.courseContents)) {
    writeJsonFile(path.join(outputDirectory, 'courses', `${courseId}.json`), courseContent);
  }
  writeJsonFile(path.join(outputDirectory, 'search.json'), content.searchDocuments);
  writeJsonFile(
    path.join(outputDirectory, 'search-index.json'),
    createSearchIndex(listIndexedFields(content)),
  );
  writeJsonFile(path.join(outputDirectory, 'examples.json'), content.examples);
  writeJsonFile(path.join(outputDirectory, 'drills.json'), content.drillItems);
  writeJsonFile(path.join(outputDirectory, 'challenges.json'), content.challenges);
  writeJsonFile(
    path.join(outputDirectory, 'challenge-summaries.json'),
    content.challenges.map(summarizeChallenge),
  );
  writeJsonFile(path.join(outputDirectory, 'reference.json'), content.reference);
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
