import { qualifyId } from '@/domain/curriculum';
import { listTaskBlocks } from '@/domain/grading/requirements';
import { getEntryTitle, hasCodeTitle } from '@/domain/reference/entry';
import type { InlineSpan, MarkdownBlock } from '@/types/content';
import type { ReferenceEntry } from '@/types/reference';
import type { SearchDocument, SearchTarget } from '@/types/search';

import type { ChallengeSource } from './practice-schemas';
import type { ContentSource, LessonSource, StepSource } from './schemas';

function quoteCode(code: string): string {
  return code.trim() === '' ? '' : `\`${code.trim()}\``;
}

function formatSpans(spans: InlineSpan[]): string {
  return spans.map(({ text, style }) => (style === 'code' ? quoteCode(text) : text)).join('');
}

function getBlockText(block: MarkdownBlock): string {
  switch (block.kind) {
    case 'paragraph':
    case 'tip':
      return formatSpans(block.spans);
    case 'list':
      return block.items.map(formatSpans).join(' ');
    case 'code':
      return quoteCode(`${block.code} ${block.output ?? ''}`);
    case 'output':
      return quoteCode(block.text);
    case 'diagram':
      return block.diagram?.caption ?? '';
  }
}

function formatBlocks(blocks: MarkdownBlock[], code = ''): string {
  return [...blocks.map(getBlockText), quoteCode(code)].join(' ').replace(/\s+/g, ' ').trim();
}

function getSearchableCode(step: StepSource): string | undefined {
  switch (step.kind) {
    case 'text':
      return undefined;
    case 'code':
      return `${step.code} ${step.expectedError ?? ''}`;
    case 'quiz':
      // The lines of an `order-lines` quiz are its answer.
      return step.format === 'order-lines' ? undefined : step.code;
    case 'exercise':
      // With `basedOn`, the starter code contains an earlier exercise's solution.
      return step.basedOn === undefined ? step.starterCode : undefined;
  }
}

function createStepTarget(lessonId: string, localStepId: string): SearchTarget {
  return { type: 'step', lessonId, stepId: qualifyId(lessonId, localStepId) };
}

function createLessonDocuments(lesson: LessonSource): SearchDocument[] {
  const stepDocuments = lesson.steps.map((step): SearchDocument => ({
    kind: step.kind,
    target: createStepTarget(lesson.id, step.id),
    title: step.title,
    text: formatBlocks(listTaskBlocks(step), getSearchableCode(step)),
  }));
  const cardDocuments = lesson.cards.map((card): SearchDocument => ({
    kind: 'card',
    target: createStepTarget(lesson.id, card.stepId),
    title: formatBlocks(card.front),
    text: formatBlocks(card.back),
  }));
  const lessonDocument: SearchDocument = {
    kind: 'lesson',
    target: createStepTarget(lesson.id, lesson.steps[0]?.id ?? ''),
    title: lesson.title,
    text: '',
  };
  return [lessonDocument, ...stepDocuments, ...cardDocuments];
}

function createChallengeDocument({ id, title, topic, body }: ChallengeSource): SearchDocument {
  return {
    kind: 'challenge',
    target: { type: 'challenge', challengeId: id },
    title,
    text: `${topic}: ${formatBlocks(body)}`,
  };
}

function createEntryDocument(entry: ReferenceEntry): SearchDocument {
  const title = getEntryTitle(entry);
  return {
    kind: 'reference',
    target: { type: 'reference', entryId: entry.id, teachingStepId: entry.stepId },
    title: hasCodeTitle(entry) ? quoteCode(title) : title,
    text: formatSpans(entry.summary),
  };
}

export function createSearchDocuments({
  lessons,
  challenges,
  reference,
}: ContentSource): SearchDocument[] {
  return [
    ...lessons.flatMap(createLessonDocuments),
    ...challenges.map(createChallengeDocument),
    ...reference.map(createEntryDocument),
  ];
}
