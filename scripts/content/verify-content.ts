import uniqBy from 'lodash/uniqBy';

import { launchHeadlessRunner } from '@/scripts/runtime/headless-runner';

import { formatIssue, type ContentIssue } from './content-issue';
import { evaluateDiagrams } from './diagram/evaluate-diagrams';
import { listDiagramFences } from './diagram/list-diagram-fences';
import { isWithinPath } from './paths';
import { readContent } from './read-content';
import { checkConceptOrder } from './rules/concept-order';
import { listContentParts } from './rules/content-parts';
import { checkDynamicRules } from './rules/dynamic-rules';
import { checkStaticRules } from './rules/static-rules';
import type { ContentFiles, LessonSource } from './schemas';

// Output that depends on the order of a set of strings is likely to differ between two seeds.
const HASH_SEEDS = [1, 2];

function filterFiles(
  { lessons, examples, drills, challenges, reference }: ContentFiles,
  predicate: (file: { filePath: string }, index: number) => boolean,
): ContentFiles {
  return {
    lessons: lessons.filter(predicate),
    examples: examples.filter(predicate),
    drills: drills.filter(predicate),
    challenges: challenges.filter(predicate),
    reference: reference.filter(predicate),
  };
}

/** The interpreters divide the concept check between them, and with `isSingleSeed` the programs. */
async function checkOnInterpreter(
  hashSeed: number,
  selection: ContentFiles,
  allLessons: LessonSource[],
  isSingleSeed: boolean,
): Promise<ContentIssue[]> {
  const partition = filterFiles(
    selection,
    (_, index) => HASH_SEEDS[index % HASH_SEEDS.length] === hashSeed,
  );
  const { runner, close } = await launchHeadlessRunner({ hashSeed });
  try {
    return [
      ...(await checkDynamicRules(runner, isSingleSeed ? partition : selection)),
      ...(await checkConceptOrder(runner, listContentParts(partition), allLessons)),
    ];
  } finally {
    await close();
  }
}

/** Applies every rule to the files at or under `selectedPaths`, which are absolute. */
export async function verifyContent(
  contentDirectory: string,
  selectedPaths: string[],
  { isSingleSeed = false, isStatic = false } = {},
): Promise<{ selection: ContentFiles; issues: ContentIssue[] }> {
  function isSelected({ filePath }: { filePath: string }): boolean {
    return selectedPaths.some((selectedPath) => isWithinPath(filePath, selectedPath));
  }

  const { source, issues: readIssues } = readContent(contentDirectory);
  const knownFiles = [...Object.values({ ...source }).flat(), ...readIssues];
  const pathIssues = selectedPaths
    .filter((selected) => !knownFiles.some(({ filePath }) => isWithinPath(filePath, selected)))
    .map((filePath) => ({ filePath, message: 'Path matches no content file' }));

  const selection = filterFiles(source, isSelected);
  const hashSeeds = isStatic ? [] : HASH_SEEDS;
  const diagramIssues = await evaluateDiagrams(listDiagramFences(selection));
  const runIssues = await Promise.all(
    hashSeeds.map((hashSeed) =>
      checkOnInterpreter(hashSeed, selection, source.lessons, isSingleSeed),
    ),
  );
  const issues = [
    ...pathIssues,
    ...readIssues,
    ...diagramIssues,
    ...checkStaticRules(source),
    ...runIssues.flat(),
  ];
  return { selection, issues: uniqBy(issues.filter(isSelected), formatIssue) };
}
