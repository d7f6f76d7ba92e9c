import { getContrast, mix, readableColor, toHex } from 'color2k';

import type { ColorName, Colors } from '@/constants/colors';
import type { OutputChunk } from '@/types/python';

import type { Segment } from './cells';

const MIN_CONTRAST = 4.5;
const MIX_WEIGHTS = [0.15, 0.3, 0.45, 0.6, 0.8];
const DIM_WEIGHT = 0.35;
/** Block elements are the pixels of a picture, whose colours must stay as the program set them. */
const PICTURE_TEXT = /^[ \u2580-\u259f]*$/;

const STREAM_COLORS: Record<OutputChunk['stream'], ColorName> = {
  stdout: 'consoleText',
  prompt: 'consoleText',
  stdin: 'consoleInput',
  stderr: 'consoleError',
};

export interface SegmentColors {
  color: string;
  backgroundColor?: string;
}

/** Mixes just enough white or black into `color` to make it readable on `backgroundColor`. */
function ensureContrast(color: string, backgroundColor: string): string {
  if (getContrast(color, backgroundColor) >= MIN_CONTRAST) return color;
  const whiteOrBlack = readableColor(backgroundColor);
  for (const weight of MIX_WEIGHTS) {
    const mixedColor = toHex(mix(color, whiteOrBlack, weight));
    if (getContrast(mixedColor, backgroundColor) >= MIN_CONTRAST) return mixedColor;
  }
  return whiteOrBlack;
}

export function getSegmentColors({ text, style }: Segment, colors: Colors): SegmentColors {
  const foreground = style.foreground ?? colors[STREAM_COLORS[style.stream]];
  if (!style.foreground && !style.background && !style.isInverse && !style.isDim) {
    return { color: foreground };
  }
  const background = style.background ?? colors.consoleBackground;
  const [textColor, backgroundColor] = style.isInverse
    ? [background, foreground]
    : [foreground, background];
  const color = style.isDim ? toHex(mix(textColor, backgroundColor, DIM_WEIGHT)) : textColor;
  return {
    color: PICTURE_TEXT.test(text) ? color : ensureContrast(color, backgroundColor),
    backgroundColor,
  };
}
