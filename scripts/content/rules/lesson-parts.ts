import type { ContentIssue } from '@/scripts/content/content-issue';
import type { LessonSource, StepSource } from '@/scripts/content/schemas';
import type { MarkdownBlock } from '@/types/content';

/** A step or a card. */
export interface LessonPart extends Omit<ContentIssue, 'message'> {
  /** Absent for a card. */
  step?: StepSource;
  /** The python fences of its Markdown fields. */
  fences: Extract<MarkdownBlock, { kind: 'code' }>[];
}

export interface CodeSample {
  fieldName: string;
  code: string;
}

export function listLessonParts({ filePath, steps, cards }: LessonSource): LessonPart[] {
  function createPart(location: string, blocks: MarkdownBlock[][]): LessonPart {
    return { filePath, location, fences: blocks.flat().filter((block) => block.kind === 'code') };
  }

  return [
    ...steps.map((step) => {
      const hints = step.kind === 'exercise' ? step.hints : [];
      return { ...createPart(`step "${step.id}"`, [step.body, ...hints]), step };
    }),
    ...cards.map((card) => createPart(`card "${card.id}"`, [card.front, card.back])),
  ];
}

/** The code that a learner reads or writes, apart from the code of test cases. */
export function listCodeSamples({ step, fences }: LessonPart): CodeSample[] {
  const samples = fences.map(({ code }) => ({ fieldName: 'python fence', code }));
  if (step?.kind === 'exercise') {
    samples.push({ fieldName: 'starterCode', code: step.starterCode });
    samples.push({ fieldName: 'solution', code: step.solution });
  } else if (step?.kind === 'code' || step?.kind === 'quiz') {
    samples.push({ fieldName: 'code', code: step.code ?? '' });
  }
  for (const [fileName, code] of Object.entries(step?.inputFiles ?? {})) {
    if (fileName.endsWith('.py')) samples.push({ fieldName: fileName, code });
  }
  return samples;
}
