import { parseToHsla } from 'color2k';
import truncate from 'lodash/truncate';
import uniq from 'lodash/uniq';

import { formatCount } from '@/domain/format-count';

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

/** Each name covers the hues below its limit. Red also covers those above the last. */
const HUE_LIMITS = {
  red: 15,
  orange: 45,
  yellow: 70,
  green: 165,
  turquoise: 190,
  blue: 255,
  purple: 310,
  pink: 352,
};

function getColorName(color: string): string {
  const [hue, saturation, lightness] = parseToHsla(color);
  if (lightness < 0.1) return 'black';
  if (lightness > 0.95) return 'white';
  if (saturation < 0.15) return 'grey';
  if (hue < HUE_LIMITS.orange && lightness < 0.45 && saturation < 0.8) return 'brown';
  return Object.entries(HUE_LIMITS).find(([, limit]) => hue < limit)?.[0] ?? 'red';
}

function getMainColor(element: DrawingElement): string {
  if (element.type === 'text') return element.color;
  return element.fill === 'none' ? element.stroke : element.fill;
}

function joinWords(words: string[]): string {
  return words.join(', ').replace(/, ([^,]*)$/, ' and $1');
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
  const colorNames = joinWords(uniq(uniq(colors).map(getColorName)));
  const text = marks
    .filter((mark) => mark.kind === 'text')
    .flatMap((mark) => mark.elements.map((element) => ('text' in element ? element.text : '')))
    .join(' ');
  return [
    `A drawing of ${joinWords(counts)}${colorNames && ` in ${colorNames}`}, on ${backgroundName}.`,
    text && ` It says: ${truncate(text, { length: MAX_QUOTED_LENGTH })}`,
  ].join('');
}
