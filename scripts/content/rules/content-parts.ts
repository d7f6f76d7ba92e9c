import { applyCorrection, assembleArrangement } from '@/domain/quiz/quiz-program';
import type { ContentIssue } from '@/scripts/content/content-issue';
import type { ChallengeSource, DrillSource } from '@/scripts/content/practice-schemas';
import type { QuizSource } from '@/scripts/content/quiz-schemas';
import type { ContentFiles, LessonSource, StepSource } from '@/scripts/content/schemas';
import type { MarkdownBlock } from '@/types/content';

/** A step, a card, a drill item or a challenge. */
export interface ContentPart extends Omit<ContentIssue, 'message'> {
  /** Its code may use the concepts that are taught up to the latest of these lessons. */
  lessonIds: string[];
  /** Absent for a card. */
  step?: StepSource;
  /** The python fences of its Markdown fields. */
  fences: Extract<MarkdownBlock, { kind: 'code' }>[];
}

export interface CodeSample {
  fieldName: string;
  code: string;
}

export function listFences(blocks: MarkdownBlock[]): ContentPart['fences'] {
  return blocks.filter((block) => block.kind === 'code');
}

function getStepFields(step: StepSource): Pick<ContentPart, 'step' | 'fences'> {
  const hints = step.kind === 'exercise' ? step.hints : [];
  return { step, fences: listFences([step.body, ...hints].flat()) };
}

export function listLessonParts({ id, filePath, steps, cards }: LessonSource): ContentPart[] {
  return [
    ...steps.map((step) => ({ location: `step "${step.id}"`, ...getStepFields(step) })),
    ...cards.map((card) => ({
      location: `card "${card.id}"`,
      fences: listFences([...card.front, ...card.back]),
    })),
  ].map((part) => ({ ...part, filePath, lessonIds: [id] }));
}

export function listDrillParts({ id, filePath, items }: DrillSource): ContentPart[] {
  return items.map((item) => ({
    filePath,
    location: `item "${item.id}"`,
    lessonIds: [id],
    ...getStepFields(item),
  }));
}

export function createChallengePart(challenge: ChallengeSource): ContentPart {
  const { filePath, lessonIds } = challenge;
  return { filePath, lessonIds, ...getStepFields(challenge) };
}

export function listContentParts({ lessons, drills, challenges }: ContentFiles): ContentPart[] {
  return [
    ...lessons.flatMap(listLessonParts),
    ...drills.flatMap(listDrillParts),
    ...challenges.map(createChallengePart),
  ];
}

function listQuizPrograms(quiz: QuizSource): string[] {
  switch (quiz.format) {
    case 'choice':
      return [quiz.code ?? ''];
    case 'fill-gaps':
    case 'order-lines':
      return [assembleArrangement(quiz, quiz.answers[0] ?? [])];
    case 'select-line':
      return [quiz.code, ...quiz.corrections.map((edit) => applyCorrection(quiz.code, edit))];
    case 'match-pairs':
      return [[quiz.code ?? '', ...quiz.pairs.map(({ expression }) => expression)].join('\n')];
  }
}

/** The code that a learner reads or writes, apart from the code of test cases. */
export function listCodeSamples({ step, fences }: ContentPart): CodeSample[] {
  const samples = fences.map(({ code }) => ({ fieldName: 'python fence', code }));
  if (step?.kind === 'exercise') {
    samples.push({ fieldName: 'starterCode', code: step.starterCode });
    samples.push({ fieldName: 'solution', code: step.solution });
  } else if (step?.kind === 'code') {
    samples.push({ fieldName: 'code', code: step.code });
  } else if (step?.kind === 'quiz') {
    samples.push(...listQuizPrograms(step).map((code) => ({ fieldName: 'code', code })));
  }
  for (const [fileName, code] of Object.entries(step?.inputFiles ?? {})) {
    if (fileName.endsWith('.py')) samples.push({ fieldName: fileName, code });
  }
  return samples;
}
