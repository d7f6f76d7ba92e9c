import difference from 'lodash/difference';

import { qualifyId } from '@/domain/curriculum';
import { getKeywordName, getQualifiedName, isLibraryEntry } from '@/domain/reference/entry';
import { createIssues, type ContentIssue } from '@/scripts/content/content-issue';
import type { ReferenceSource } from '@/scripts/content/reference-schemas';
import type { ContentFiles } from '@/scripts/content/schemas';
import type { PythonRunner } from '@/types/python';

import { findUnknownNames } from './python-scripts';
import { checkLineWidths } from './shared-rules';

function checkSignature(entry: ReferenceSource): string[] {
  const { name, signature, parameters } = entry;
  if (!isLibraryEntry(entry) || (parameters.length === 0 && !signature?.includes('('))) return [];
  const call = `${name}(${parameters.map(({ label }) => label).join(', ')})`;
  return signature?.endsWith(call) ? [] : [`signature must end with "${call}"`];
}

export function checkReferenceEntries({ reference, lessons }: ContentFiles): ContentIssue[] {
  const entryIds = reference.map(({ id }) => id);
  const stepIds = lessons.flatMap(({ id, steps }) => steps.map((step) => qualifyId(id, step.id)));
  return reference.flatMap((entry) =>
    createIssues(entry, [
      ...checkSignature(entry),
      ...checkLineWidths({ fieldName: 'example.code', code: entry.example.code }),
      ...difference(entry.relatedIds, entryIds).map((id) => `Unknown id "${id}" in relatedIds`),
      ...(entry.stepId && !stepIds.includes(entry.stepId)
        ? [`Unknown stepId "${entry.stepId}"`]
        : []),
    ]),
  );
}

/** An entry covers `<kind>:<name>`, such as `builtin:len`, and its `concepts`. */
export function checkConceptCoverage({ reference, lessons }: ContentFiles): ContentIssue[] {
  const coveredConcepts = reference.flatMap(({ kind, name, concepts }) => [
    `${kind}:${name}`,
    ...concepts,
  ]);
  return lessons.flatMap((lesson) => {
    const concepts = difference(lesson.introducedConcepts, coveredConcepts);
    const messages = concepts.map((concept) => `${concept} has no reference entry`);
    return createIssues(lesson, messages);
  });
}

/** Proves on the interpreter that each entry's object and keyword parameters exist. */
export async function checkLibraryNames(
  runner: PythonRunner,
  reference: ReferenceSource[],
): Promise<ContentIssue[]> {
  const entries = reference.filter(isLibraryEntry);
  if (entries.length === 0) return [];
  const unknownNames = await findUnknownNames(
    runner,
    entries.map((entry) => ({
      qualifiedName: getQualifiedName(entry),
      keywords: entry.parameters.flatMap((parameter) => getKeywordName(parameter) ?? []),
      exampleCode: entry.example.code,
    })),
  );
  return entries.flatMap((entry, index) => {
    const messages = (unknownNames[index] ?? []).map((name) => `Python has no ${name}`);
    return createIssues(entry, messages);
  });
}
