import { buildExamplePreviews } from './build-example-previews';
import { addPictures } from './build-pictures';
import { compileContent } from './compile-content';
import { formatIssue } from './content-issue';
import { evaluateDiagrams } from './diagram/evaluate-diagrams';
import { listDiagramFences } from './diagram/list-diagram-fences';
import { CONTENT_DIRECTORY, OUTPUT_DIRECTORY } from './paths';
import { readContent } from './read-content';
import { writeContent } from './write-content';

async function buildContent(): Promise<void> {
  const { source, issues } = readContent(CONTENT_DIRECTORY);
  issues.push(...(await evaluateDiagrams(listDiagramFences(source))));
  if (issues.length > 0) throw new Error(issues.map(formatIssue).join('\n'));
  const content = compileContent(source);
  await addPictures(content);
  writeContent(content, OUTPUT_DIRECTORY);
  await buildExamplePreviews(source.examples, OUTPUT_DIRECTORY);
  console.log(`Built ${source.lessons.length} lessons and ${source.examples.length} examples.`);
}

buildContent().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
