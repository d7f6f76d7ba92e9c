import truncate from 'lodash/truncate';
import uniq from 'lodash/uniq';

import { formatCount } from '@/domain/format-count';
import { formatList } from '@/domain/format-list';

import { getColorName } from './color-name';
import type { DrawingElement } from './figures';
import type { Mark } from './marks';
import { listMarks, type Frame } from './scene';

const MAX_SAMPLED_MARKS = 200;
const MAX_QUOTED_LENGTH = 200;

const NOUNS_BY_KIND: Record<Mark['kind'], string> = {
  line: 'line',
  fill: 'filled shape',
  dot: 'dot',
  stamp: 'stamp',
  text: 'label',
};

function getMainColor(element: DrawingElement): string {
  if (element.type === 'text') return element.color;
  return element.fill === 'none' ? element.stroke : element.fill;
}

function listCounts(marks: Mark[], turtleCount: number): string[] {
  const counts = new Map<string, number>();
  for (const { kind, commandIndexes } of marks) {
    const noun = NOUNS_BY_KIND[kind];
    counts.set(noun, (counts.get(noun) ?? 0) + commandIndexes.length);
  }
  if (turtleCount > 0) counts.set('turtle', turtleCount);
  return [...counts].map(([noun, count]) => formatCount(count, noun));
}

/** The text alternative of a picture. */
export function describeFrame(frame: Frame): string {
  const marks = listMarks(frame);
  const counts = listCounts(marks, frame.turtles.length);
  const backgroundName = getColorName(frame.background);
  if (counts.length === 0) return `An empty ${backgroundName} drawing.`;

  const colors = [
    ...marks.slice(0, MAX_SAMPLED_MARKS),
    ...frame.turtles.slice(0, MAX_SAMPLED_MARKS),
  ]
    .flatMap((figure) => figure.elements.map(getMainColor))
    .filter((color) => color !== 'none');
  const colorNames = formatList(uniq(uniq(colors).map(getColorName)));
  const text = marks
    .filter((mark) => mark.kind === 'text')
    .flatMap((mark) => mark.elements.map((element) => ('text' in element ? element.text : '')))
    .join(' ');
  return [
    `A drawing of ${formatList(counts)}${colorNames && ` in ${colorNames}`}, on ${backgroundName}.`,
    text && ` It says: ${truncate(text, { length: MAX_QUOTED_LENGTH })}`,
  ].join('');
}
