import type { MarkedOutput } from '@/domain/grading/first-difference';

const CONTEXT_LINE_COUNT = 8;
const CONTEXT_LENGTH = 400;

export interface OutputExcerpt {
  before: string;
  marked: string;
  after: string;
}

function takeOutputStart(text: string): string {
  const start = text.slice(0, CONTEXT_LENGTH).split('\n').slice(0, CONTEXT_LINE_COUNT).join('\n');
  return start === text ? text : `${start}…`;
}

function takeOutputEnd(text: string): string {
  const end = text.slice(-CONTEXT_LENGTH).split('\n').slice(-CONTEXT_LINE_COUNT).join('\n');
  return end === text ? text : `…${end}`;
}

/** A bounded window around the marked range. A marked line break is shown as ↵. */
export function createOutputExcerpt({ text, range: [start, end] }: MarkedOutput): OutputExcerpt {
  return {
    before: takeOutputEnd(text.slice(0, start)),
    marked: takeOutputStart(text.slice(start, end)).replace(/\n/g, '↵\n'),
    after: takeOutputStart(text.slice(end)),
  };
}
