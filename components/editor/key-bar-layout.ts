import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import {
  moveCaretDown,
  moveCaretLeft,
  moveCaretRight,
  moveCaretUp,
} from '@/domain/editor/caret-moves';
import type { EditorAction } from '@/domain/editor/editor-reducer';
import type { EditOperation } from '@/domain/editor/editor-state';
import { indentLines, outdentLines } from '@/domain/editor/indentation';
import { typeCharacter } from '@/domain/editor/typing';
import type { IconName } from '@/types/icon';

import type { IndentDirection } from './indent-icon';

export const BAR_PADDING = 6;
export const CHIP_GAP = SPACING.xs;
export const CHIP_TEXT_VARIANT = 'code';
/** The touch target, which includes the visible gap between two keys. */
export const KEY_WIDTH = MIN_TOUCH_SIZE;

export interface KeyDefinition {
  /** The accessible name. */
  label: string;
  symbol?: string;
  icon?: IconName;
  indentDirection?: IndentDirection;
  /** Whether holding the key repeats it. */
  isRepeatable?: boolean;
  action: EditorAction;
}

function requestOperation(operation: EditOperation): EditorAction {
  return { type: 'operationRequested', operation };
}

function defineSymbolKey(symbol: string, label: string): KeyDefinition {
  return { label, symbol, action: requestOperation((state) => typeCharacter(state, symbol)) };
}

function defineArrowKey(icon: IconName, label: string, operation: EditOperation): KeyDefinition {
  return { label, icon, isRepeatable: true, action: requestOperation(operation) };
}

/** The order is fixed, so that a key is always in the same position. */
export const KEYS: readonly KeyDefinition[] = [
  { label: 'Undo', icon: 'arrow-undo', action: { type: 'undoRequested' } },
  defineArrowKey('arrow-back', 'Move left', moveCaretLeft),
  defineArrowKey('arrow-forward', 'Move right', moveCaretRight),
  defineSymbolKey('(', 'Opening round bracket'),
  defineSymbolKey('"', 'Double quote'),
  defineSymbolKey('[', 'Opening square bracket'),
  defineSymbolKey('=', 'Equals'),
  defineSymbolKey(':', 'Colon'),
  defineSymbolKey(')', 'Closing round bracket'),
  defineSymbolKey('_', 'Underscore'),
  { label: 'Indent', indentDirection: 'indent', action: requestOperation(indentLines) },
  { label: 'Outdent', indentDirection: 'outdent', action: requestOperation(outdentLines) },
  defineSymbolKey('{', 'Opening curly bracket'),
  defineSymbolKey('}', 'Closing curly bracket'),
  defineSymbolKey(']', 'Closing square bracket'),
  defineSymbolKey('.', 'Dot'),
  defineSymbolKey(',', 'Comma'),
  defineSymbolKey('+', 'Plus'),
  defineSymbolKey('-', 'Minus'),
  defineSymbolKey('*', 'Asterisk'),
  defineSymbolKey('/', 'Slash'),
  defineSymbolKey('%', 'Per cent'),
  defineSymbolKey('<', 'Less than'),
  defineSymbolKey('>', 'Greater than'),
  defineSymbolKey('!', 'Exclamation mark'),
  defineSymbolKey('#', 'Hash'),
  defineSymbolKey("'", 'Single quote'),
  defineSymbolKey('\\', 'Backslash'),
  defineSymbolKey('|', 'Vertical bar'),
  defineSymbolKey('&', 'Ampersand'),
  defineSymbolKey('^', 'Circumflex'),
  defineSymbolKey('@', 'At sign'),
  defineArrowKey('arrow-up', 'Move up', moveCaretUp),
  defineArrowKey('arrow-down', 'Move down', moveCaretDown),
  { label: 'Redo', icon: 'arrow-redo', action: { type: 'redoRequested' } },
];
