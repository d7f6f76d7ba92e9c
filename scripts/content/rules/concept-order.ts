import { joinSpanText } from '@/domain/inline-spans';
import { createIssues, type ContentIssue } from '@/scripts/content/content-issue';
import type { LessonSource } from '@/scripts/content/schemas';
import type { PythonRunner } from '@/types/python';

import { findConcepts } from './find-concepts';
import { listCodeSamples, listLessonParts, type CodeSample, type LessonPart } from './lesson-parts';

const GAP = '____';

function fillQuizGap({ step }: LessonPart): CodeSample[] {
  if (step?.kind !== 'quiz' || !step.code?.includes(GAP)) return [];
  const answer = joinSpanText(step.choices[step.correctIndex] ?? []);
  return [{ fieldName: 'code with the correct choice', code: step.code.split(GAP).join(answer) }];
}

async function checkLessonConcepts(
  runner: PythonRunner,
  lesson: LessonSource,
  allLessons: LessonSource[],
): Promise<ContentIssue[]> {
  const samples = listLessonParts(lesson).flatMap((part) =>
    [...listCodeSamples(part), ...fillQuizGap(part)].map((sample) => ({ ...sample, part })),
  );
  const conceptLists = await findConcepts(
    runner,
    samples.map(({ code, part }) => ({
      code,
      filePaths: Object.keys(part.step?.inputFiles ?? {}),
    })),
  );

  function checkConcept(fieldName: string, concept: string): string[] {
    const firstLesson = allLessons.find((other) => other.introducedConcepts.includes(concept));
    if (!firstLesson) return [`${fieldName} uses ${concept}, which no lesson introduces`];
    return allLessons.indexOf(firstLesson) > allLessons.indexOf(lesson)
      ? [`${fieldName} uses ${concept} before lesson "${firstLesson.id}" introduces it`]
      : [];
  }

  return samples.flatMap(({ part, fieldName }, index) => {
    const concepts = conceptLists[index] ?? [];
    const messages = concepts.flatMap((concept) => checkConcept(fieldName, concept));
    return createIssues(part, messages);
  });
}

/** Checks `lessons`, a subset of `allLessons`, for concepts that are used before they are taught. */
export async function checkConceptOrder(
  runner: PythonRunner,
  lessons: LessonSource[],
  allLessons: LessonSource[],
): Promise<ContentIssue[]> {
  const issues: ContentIssue[] = [];
  for (const lesson of lessons) {
    issues.push(...(await checkLessonConcepts(runner, lesson, allLessons)));
  }
  return issues;
}
