/** The width of one column of IBM Plex Mono, in em. */
export const CHARACTER_WIDTH_RATIO = 0.6;

const TAB_COLUMN_COUNT = 4;

const ZERO_WIDTH = /[\u0300-\u036f\u200b-\u200f\u20d0-\u20ff\ufe00-\ufe0f\ufeff]/;
const DOUBLE_WIDTH =
  /[\u1100-\u115f\u231a-\u23ff\u2600-\u27bf\u2b00-\u2bff\u2e80-\udbff\uf900-\ufaff\uff00-\uff60]/;
const IRREGULAR_WIDTH = /[^ -\u02ff]/;
/** Skin tones and joined emoji, which merge into the glyph before them. */
const EMOJI_CONTINUATION = /\ud83c[\udffb-\udfff]|\u200d(?:[\ud800-\udbff].|[\u2600-\u27bf])/g;

function getCharacterColumnCount(character: string): number {
  if (character === '\t') return TAB_COLUMN_COUNT;
  if (ZERO_WIDTH.test(character)) return 0;
  return DOUBLE_WIDTH.test(character) ? 2 : 1;
}

/** Estimates the width of `text` in monospace columns. CJK characters and emoji take two. */
export function countColumns(text: string): number {
  if (!IRREGULAR_WIDTH.test(text)) return text.length;
  return Array.from(text.replace(EMOJI_CONTINUATION, '')).reduce(
    (columnCount, character) => columnCount + getCharacterColumnCount(character),
    0,
  );
}

export function countWidestLineColumns(text: string): number {
  return text.split('\n').reduce((widest, line) => Math.max(widest, countColumns(line)), 0);
}
