import { compileContent } from './compile-content';
import { formatIssue } from './content-issue';
import { CONTENT_DIRECTORY, OUTPUT_DIRECTORY } from './paths';
import { readContent } from './read-content';
import { writeContent } from './write-content';

const { source, issues } = readContent(CONTENT_DIRECTORY);

if (issues.length > 0) {
  console.error(issues.map(formatIssue).join('\n'));
  process.exitCode = 1;
} else {
  writeContent(compileContent(source), OUTPUT_DIRECTORY);
  console.log(`Built ${source.lessons.length} lessons and ${source.examples.length} examples.`);
}
