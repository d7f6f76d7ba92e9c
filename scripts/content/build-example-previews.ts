import path from 'node:path';

import pick from 'lodash/pick';

import { createDrawingPreview, createTextPreview } from './example-preview';
import { runCachedPrograms } from './run-cached-programs';
import type { ExampleSource } from './schemas';
import { writeJsonFile } from './write-content';

/** Writes example-previews.json: each example's drawing, or the start of its output. */
export async function buildExamplePreviews(
  examples: ExampleSource[],
  outputDirectory: string,
): Promise<void> {
  const runs = await runCachedPrograms(examples, (example) =>
    pick(example, 'code', 'stdin', 'inputFiles', 'argumentText'),
  );
  const previews = runs.map(({ item: example, result: { error, chunks, commands } }) => {
    if (error) throw new Error(`${example.filePath}: ${error}`);
    const preview =
      commands.length > 0 ? createDrawingPreview(commands) : createTextPreview(chunks);
    return [example.id, preview];
  });
  writeJsonFile(path.join(outputDirectory, 'example-previews.json'), Object.fromEntries(previews));
}
