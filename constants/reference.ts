import type { ReferenceKind } from '@/types/reference';

import type { PixelIconName } from './pixel-icons';

/** In the order of a topic's sections. */
export const KIND_SECTION_TITLES: Record<ReferenceKind, string> = {
  keyword: 'Keywords',
  syntax: 'Syntax',
  operator: 'Operators',
  builtin: 'Built in',
  module: 'Modules',
  class: 'Classes',
  function: 'Functions',
  method: 'Methods',
  attribute: 'Attributes',
  exception: 'Exceptions',
  term: 'Terms',
};

export const TOPIC_ICONS: Record<string, PixelIconName> = {
  'Input and output': 'egg',
  'Variables and types': 'apple',
  Numbers: 'star',
  Strings: 'book',
  Conditions: 'signpost',
  Loops: 'dumbbell',
  Functions: 'bolt',
  'Lists and tuples': 'cards',
  Dictionaries: 'chest',
  Sets: 'gem',
  Classes: 'robot',
  Errors: 'bug',
  Files: 'folder',
  'Data formats': 'briefcase',
  Modules: 'rocket',
  Randomness: 'dice',
  'Dates and times': 'flag',
  Patterns: 'bulb',
  Algorithms: 'mountain',
  Testing: 'target',
  Drawing: 'turtle',
};
