import {
  moveCaretDown,
  moveCaretLeft,
  moveCaretRight,
  moveCaretToInsertionPoint,
  moveCaretUp,
} from '@/domain/editor/caret-moves';

import { applyOperation } from './state-notation';

it.each([
  ['steps left over a joined emoji', moveCaretLeft, 'a👩‍💻|', 'a|👩‍💻'],
  ['steps right over a combining accent', moveCaretRight, '|e\u0301a', 'e\u0301|a'],
  ['collapses a selection to its start', moveCaretLeft, 'a|bc|', 'a|bc'],
  ['stops at the end', moveCaretRight, 'a|', 'a|'],
  ['keeps the column when moving up', moveCaretUp, 'abc\nd|e', 'a|bc\nde'],
  ['stops at the end of a shorter line', moveCaretDown, 'abc|\nd\nefg', 'abc\nd|\nefg'],
  ['stays in a gap in the code', moveCaretToInsertionPoint, 'a\n    |\nb', 'a\n    |\nb'],
  ['otherwise inserts at the end', moveCaretToInsertionPoint, '|a\nb', 'a\nb|'],
])('%s', (_title, operation, before, after) => {
  expect(applyOperation(operation, before)).toBe(after);
});
