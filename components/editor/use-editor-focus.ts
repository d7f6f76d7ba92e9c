import { useRef, useState, type RefObject } from 'react';
import useLatestCallback from 'use-latest-callback';

import { QUICK_WORK_TIMEOUT_MS } from '@/hooks/use-delayed-flag';
import type { CodeInputHandle } from '@/services/code-input';

export interface EditorFocus {
  isFocused: boolean;
  focus: () => void;
  blur: () => void;
  /**
   * Closes the keyboard at once, but keeps `isFocused` until `finishBlur` or a short timeout. The
   * screen then changes its layout once, in the render that shows a quick run's result.
   */
  startBlur: () => void;
  /** Does nothing unless a blur is pending. */
  finishBlur: () => void;

  // The remaining members are for CodeEditor.
  inputRef: RefObject<CodeInputHandle | null>;
  reportInputFocus: (isInputFocused: boolean) => void;
}

export function useEditorFocus(onChangeFocus?: (isFocused: boolean) => void): EditorFocus {
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<CodeInputHandle>(null);
  const isInputFocusedRef = useRef(false);
  const blurTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  function applyFocus(shouldFocus: boolean): void {
    clearTimeout(blurTimerRef.current);
    blurTimerRef.current = undefined;
    setIsFocused(shouldFocus);
    onChangeFocus?.(shouldFocus);
  }

  const reportInputFocus = useLatestCallback((isInputFocused: boolean): void => {
    if (isInputFocused === isInputFocusedRef.current) return;
    isInputFocusedRef.current = isInputFocused;
    if (isInputFocused || !blurTimerRef.current) applyFocus(isInputFocused);
  });

  function blur(): void {
    inputRef.current?.blur();
  }

  function finishBlur(): void {
    if (blurTimerRef.current) applyFocus(false);
  }

  function startBlur(): void {
    if (!isInputFocusedRef.current || blurTimerRef.current) return;
    blurTimerRef.current = setTimeout(finishBlur, QUICK_WORK_TIMEOUT_MS);
    blur();
  }

  return {
    isFocused,
    focus: () => inputRef.current?.focus(),
    blur,
    startBlur,
    finishBlur,
    inputRef,
    reportInputFocus,
  };
}
