import groupBy from 'lodash/groupBy';

import { joinSpanText } from '@/domain/inline-spans';
import { GAP } from '@/domain/quiz/quiz-program';
import { createIssues, type ContentIssue } from '@/scripts/content/content-issue';
import type { LessonSource } from '@/scripts/content/schemas';
import type { PythonRunner } from '@/types/python';

import { listCodeSamples, type CodeSample, type ContentPart } from './content-parts';
import { findConcepts } from './python-scripts';

function fillQuizGap({ step }: ContentPart): CodeSample[] {
  if (step?.kind !== 'quiz' || step.format !== 'choice' || !step.code?.includes(GAP)) return [];
  const answer = joinSpanText(step.choices[step.correctIndex] ?? []);
  return [{ fieldName: 'code with the correct choice', code: step.code.split(GAP).join(answer) }];
}

async function checkFileConcepts(
  runner: PythonRunner,
  parts: ContentPart[],
  allLessons: LessonSource[],
): Promise<ContentIssue[]> {
  const samples = parts.flatMap((part) =>
    [...listCodeSamples(part), ...fillQuizGap(part)].map((sample) => ({ ...sample, part })),
  );
  const conceptLists = await findConcepts(
    runner,
    samples.map(({ code, part }) => ({
      code,
      filePaths: Object.keys(part.step?.inputFiles ?? {}),
    })),
  );

  function checkConcept(part: ContentPart, fieldName: string, concept: string): string[] {
    const firstLesson = allLessons.find((lesson) => lesson.introducedConcepts.includes(concept));
    if (!firstLesson) return [`${fieldName} uses ${concept}, which no lesson introduces`];
    const lastKnownIndex = allLessons.findLastIndex(({ id }) => part.lessonIds.includes(id));
    return allLessons.indexOf(firstLesson) > lastKnownIndex
      ? [`${fieldName} uses ${concept} before lesson "${firstLesson.id}" introduces it`]
      : [];
  }

  return samples.flatMap(({ part, fieldName }, index) => {
    // A `module:` concept introduces all of that module's names.
    const concepts = (conceptLists[index] ?? []).filter((name) => !name.startsWith('library:'));
    const messages = concepts.flatMap((concept) => checkConcept(part, fieldName, concept));
    return createIssues(part, messages);
  });
}

/** Checks `parts` for concepts that are used before they are taught. */
export async function checkConceptOrder(
  runner: PythonRunner,
  parts: ContentPart[],
  allLessons: LessonSource[],
): Promise<ContentIssue[]> {
  const issues: ContentIssue[] = [];
  for (const fileParts of Object.values(groupBy(parts, 'filePath'))) {
    issues.push(...(await checkFileConcepts(runner, fileParts, allLessons)));
  }
  return issues;
}
