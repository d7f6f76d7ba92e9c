import uniq from 'lodash/uniq';

import { formatCount } from '@/domain/format-count';
import type { PictureDifference, PictureMarkKind } from '@/types/drawing';

import { getColorName } from './color-name';

const MAX_DESCRIBED_COUNT = 3;

const NOUNS_BY_KIND: Record<PictureMarkKind, string> = {
  line: 'lines',
  dot: 'dots',
  fill: 'filled areas',
  text: 'words',
};

function describeColor({ kind, expected, actual }: PictureDifference & { type: 'color' }): string {
  const [expectedName, actualName] = [getColorName(expected), getColorName(actual)];
  const subject = kind === 'background' ? 'The background' : `Some ${NOUNS_BY_KIND[kind]}`;
  return expectedName === actualName
    ? `${subject} should be another shade of ${expectedName}.`
    : `${subject} should be ${expectedName}, not ${actualName}.`;
}

function describeTranslation(x: number, y: number): string {
  const offsets = [
    x !== 0 && `${formatCount(Math.abs(x), 'step')} too far ${x > 0 ? 'right' : 'left'}`,
    y !== 0 && `${formatCount(Math.abs(y), 'step')} too ${y > 0 ? 'low' : 'high'}`,
  ];
  return `The shape is right, but it is ${offsets.filter(Boolean).join(' and ')}.`;
}

/** Marks that are both missing and extra are in the wrong position. */
function describePresence(
  { type, kind, color }: PictureDifference & { type: 'missing' | 'extra' },
  differences: PictureDifference[],
): string {
  const marks = `${getColorName(color)} ${NOUNS_BY_KIND[kind]}`;
  const oppositeType = type === 'missing' ? 'extra' : 'missing';
  const hasOpposite = differences.some(
    (other) => other.type === oppositeType && other.kind === kind && other.color === color,
  );
  if (hasOpposite) return `Some of your ${marks} are not where the target has them.`;
  return type === 'missing'
    ? `Some of the target’s ${marks} are missing or incomplete.`
    : `Your drawing has ${marks} where the target has none.`;
}

function describeDifference(
  difference: PictureDifference,
  differences: PictureDifference[],
): string {
  switch (difference.type) {
    case 'missing':
    case 'extra':
      return describePresence(difference, differences);
    case 'thin':
    case 'thick': {
      const subject = `Some ${getColorName(difference.color)} ${NOUNS_BY_KIND[difference.kind]}`;
      const dotSize = difference.type === 'thin' ? 'small' : 'big';
      return `${subject} are too ${difference.kind === 'dot' ? dotSize : difference.type}.`;
    }
    case 'color':
      return describeColor(difference);
    case 'order':
      return 'The parts overlap in a different order. Draw what is at the back first.';
    case 'reflection':
      return difference.isVertical
        ? 'Your drawing is the target flipped top to bottom. Check which way you turn.'
        : 'Your drawing is the target flipped left to right. Check which way you turn.';
    case 'translation':
      return describeTranslation(difference.x, difference.y);
    case 'scale':
      return `The shape is right, but it is too ${difference.isLarger ? 'big' : 'small'}.`;
  }
}

/** Tells the learner the first few ways in which their picture differs from the target. */
export function describeDifferences(differences: PictureDifference[]): string {
  const sentences = differences.map((difference) => describeDifference(difference, differences));
  return uniq(sentences).slice(0, MAX_DESCRIBED_COUNT).join(' ');
}
