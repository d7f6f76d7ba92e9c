import clamp from 'lodash/clamp';

import { TERMINAL_COLORS } from '@/constants/terminal-colors';
import type { OutputChunk } from '@/types/python';

export interface CharacterStyle {
  /** Decides the text colour when there is no `foreground`. */
  stream: OutputChunk['stream'];
  foreground?: string;
  background?: string;
  isBold?: boolean;
  isDim?: boolean;
  isUnderlined?: boolean;
  isInverse?: boolean;
  isStruckThrough?: boolean;
}

type Attributes = Omit<CharacterStyle, 'stream'>;

const RESET = 0;
const EXTENDED_FOREGROUND = 38;
const EXTENDED_BACKGROUND = 48;
const EXTENDED_UNDERLINE_COLOR = 58;
const RGB_MODE = 2;

const ATTRIBUTES_BY_CODE: Record<number, Attributes> = {
  1: { isBold: true },
  2: { isDim: true },
  4: { isUnderlined: true },
  7: { isInverse: true },
  9: { isStruckThrough: true },
  22: { isBold: false, isDim: false },
  24: { isUnderlined: false },
  27: { isInverse: false },
  29: { isStruckThrough: false },
  39: { foreground: undefined },
  49: { background: undefined },
  ...Object.fromEntries(
    TERMINAL_COLORS.flatMap((color, index): [number, Attributes][] => {
      const foregroundCode = index < 8 ? 30 + index : 90 + (index - 8);
      return [
        [foregroundCode, { foreground: color }],
        [foregroundCode + 10, { background: color }],
      ];
    }),
  ),
};

function formatColor([red = 0, green = 0, blue = 0]: number[]): string {
  const channels = [red, green, blue].map((channel) => clamp(channel, 0, 255).toString(16));
  return `#${channels.map((hex) => hex.padStart(2, '0')).join('')}`.toUpperCase();
}

/** xterm's 256 colours: the 16 named ones, a 6×6×6 cube and 24 greys. */
function getIndexedColor(index: number): string | undefined {
  if (index < 16) return TERMINAL_COLORS[index];
  if (index >= 232) return formatColor(Array(3).fill(8 + (index - 232) * 10));
  const levels = [36, 6, 1].map((divisor) => Math.floor((index - 16) / divisor) % 6);
  return formatColor(levels.map((level) => (level === 0 ? 0 : 55 + level * 40)));
}

/** Applies the parameters of one Select Graphic Rendition sequence, `ESC [ … m`. */
export function applyGraphicRendition(style: CharacterStyle, codes: number[]): CharacterStyle {
  let nextStyle: CharacterStyle = codes.length === 0 ? { stream: style.stream } : { ...style };
  for (let index = 0; index < codes.length; index++) {
    const code = codes[index] ?? RESET;
    if (code === RESET) {
      nextStyle = { stream: style.stream };
    } else if (
      [EXTENDED_FOREGROUND, EXTENDED_BACKGROUND, EXTENDED_UNDERLINE_COLOR].includes(code)
    ) {
      const [mode, ...values] = codes.slice(index + 1, index + 5);
      const color = mode === RGB_MODE ? formatColor(values) : getIndexedColor(values[0] ?? 0);
      if (code === EXTENDED_FOREGROUND) nextStyle.foreground = color;
      if (code === EXTENDED_BACKGROUND) nextStyle.background = color;
      index += mode === RGB_MODE ? 4 : 2;
    } else {
      Object.assign(nextStyle, ATTRIBUTES_BY_CODE[code]);
    }
  }
  return nextStyle;
}
