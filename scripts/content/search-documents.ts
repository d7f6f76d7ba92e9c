import { qualifyId } from '@/domain/curriculum';
import { joinSpanText } from '@/domain/inline-spans';
import type { MarkdownBlock, SearchDocument, SearchTarget } from '@/types/content';

import type { ChallengeSource } from './practice-schemas';
import type { ContentSource, LessonSource, StepSource } from './schemas';

function getBlockText(block: MarkdownBlock): string {
  switch (block.kind) {
    case 'paragraph':
    case 'tip':
      return joinSpanText(block.spans);
    case 'list':
      return block.items.map(joinSpanText).join(' ');
    case 'code':
      return `${block.code} ${block.output ?? ''}`;
    case 'output':
      return block.text;
  }
}

function getPlainText(blocks: MarkdownBlock[], code = ''): string {
  return [...blocks.map(getBlockText), code].join(' ').replace(/\s+/g, ' ').trim();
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
    text: getPlainText(step.body, getSearchableCode(step)),
  }));
  const cardDocuments = lesson.cards.map((card): SearchDocument => ({
    kind: 'card',
    target: createStepTarget(lesson.id, card.stepId),
    title: getPlainText(card.front),
    text: getPlainText(card.back),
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
    text: `${topic}: ${getPlainText(body)}`,
  };
}

export function createSearchDocuments({ lessons, challenges }: ContentSource): SearchDocument[] {
  return [...lessons.flatMap(createLessonDocuments), ...challenges.map(createChallengeDocument)];
}
