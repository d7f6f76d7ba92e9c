import type { ContentIssue } from '@/scripts/content/content-issue';
import type { ContentFiles, StepSource } from '@/scripts/content/schemas';
import type { MarkdownBlock } from '@/types/content';

export interface DiagramFence extends Omit<ContentIssue, 'message'> {
  block: Extract<MarkdownBlock, { kind: 'diagram' }>;
  /** What runs when the fence has no `code` of its own. */
  defaultProgram: { code: string; stdin?: string; expectedError?: string };
  inputFiles?: Record<string, string>;
}

type FieldFence = Omit<DiagramFence, 'filePath'>;

function getStepProgram(step?: StepSource): DiagramFence['defaultProgram'] | undefined {
  if (step?.kind === 'code') {
    return { code: step.code, stdin: step.stdin, expectedError: step.expectedError };
  }
  if (step?.kind === 'quiz' && step.format === 'choice' && step.code !== undefined) {
    return { code: step.code, stdin: step.stdin };
  }
  return undefined;
}

function listFieldFences(
  blocks: MarkdownBlock[],
  location: string,
  step?: StepSource,
): FieldFence[] {
  return blocks.flatMap((block, index) => {
    if (block.kind !== 'diagram') return [];
    const codeFence =
      blocks.slice(0, index).findLast((other) => other.kind === 'code') ??
      blocks.find((other) => other.kind === 'code');
    const defaultProgram = getStepProgram(step) ?? { code: codeFence?.code ?? '' };
    return [{ block, location, defaultProgram, inputFiles: step?.inputFiles }];
  });
}

function listStepFences(step: StepSource): FieldFence[] {
  const fields = [step.body, ...(step.kind === 'exercise' ? step.hints : [])];
  return fields.flatMap((blocks) => listFieldFences(blocks, `step "${step.id}"`, step));
}

function addFilePath(filePath: string, fences: FieldFence[]): DiagramFence[] {
  return fences.map((fence) => ({ ...fence, filePath }));
}

/** The `diagram` fences of every Markdown field. */
export function listDiagramFences({ lessons, drills, challenges }: ContentFiles): DiagramFence[] {
  return [
    ...lessons.flatMap(({ filePath, steps, cards }) =>
      addFilePath(filePath, [
        ...steps.flatMap(listStepFences),
        ...cards.flatMap(({ id, front, back }) =>
          listFieldFences([...front, ...back], `card "${id}"`),
        ),
      ]),
    ),
    ...drills.flatMap(({ filePath, items }) =>
      addFilePath(filePath, items.flatMap(listStepFences)),
    ),
    ...challenges.flatMap((challenge) =>
      addFilePath(challenge.filePath, [
        ...listStepFences(challenge),
        ...listFieldFences(Object.values(challenge.discussion).flat(), 'discussion'),
      ]),
    ),
  ];
}
