import type { ColorName } from '@/constants/colors';
import type { Highlight } from '@/domain/syntax/text-runs';

export const HIGHLIGHT_COLORS: Record<Highlight, ColorName> = {
  plain: 'codeText',
  keyword: 'codeKeyword',
  builtin: 'codeBuiltin',
  number: 'codeNumber',
  string: 'codeString',
  comment: 'codeComment',
};
