import type { Ref } from 'react';

import type { EditorState, TextRange } from '@/domain/editor/editor-state';
import type { TextRun } from '@/domain/syntax/text-runs';

export interface CodeInputHandle {
  focus: () => void;
  blur: () => void;
}

/** A multiline input that applies no editing rule of its own. */
export interface CodeInputProps {
  ref: Ref<CodeInputHandle>;
  state: EditorState;
  /** Increases whenever the input must replace its own text and selection with `state`. */
  revision: number;
  /** `state.text`, split by colour. */
  runs: readonly TextRun[];
  width: number;
  height: number;
  accessibilityLabel: string;
  placeholder?: string;
  onChange: (inputState: EditorState) => void;
  onChangeSelection: (selection: TextRange) => void;
  onChangeFocus: (isFocused: boolean) => void;
  /** Set only while the input is smaller than its text, and so scrolls itself. */
  onChangeOffset?: (offset: number) => void;
}
