import type { MarkedOutput } from '@/domain/grading/first-difference';

const CONTEXT_LINE_COUNT = 8;
const CONTEXT_LENGTH = 400;

const INVISIBLE_CHARACTERS = /[\x00-\x08\x0b-\x1f\x7f-\x9f]/g;
const NAMED_ESCAPES: Record<string, string> = { '\b': '\\b', '\r': '\\r' };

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

/** Grading compares raw output, so a control character is spelled as in Python, not interpreted. */
function escapeInvisibleCharacters(text: string): string {
  return text.replace(
    INVISIBLE_CHARACTERS,
    (character) =>
      NAMED_ESCAPES[character] ?? `\\x${character.charCodeAt(0).toString(16).padStart(2, '0')}`,
  );
}

/** A bounded window around the marked range. A marked line break is shown as ↵. */
export function createOutputExcerpt({ text, range: [start, end] }: MarkedOutput): OutputExcerpt {
  return {
    before: escapeInvisibleCharacters(takeOutputEnd(text.slice(0, start))),
    marked: escapeInvisibleCharacters(takeOutputStart(text.slice(start, end))).replace(
      /\n/g,
      '↵\n',
    ),
    after: escapeInvisibleCharacters(takeOutputStart(text.slice(end))),
  };
}
