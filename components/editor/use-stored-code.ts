import { useEffect, useEffectEvent } from 'react';

import { useIsScreenFocused } from '@/hooks/use-is-screen-focused';

import type { CodeEditorController } from './use-code-editor';

/** A document can be open twice in the stack. On return, the editor adopts the newer stored text. */
export function useStoredCode(editor: CodeEditorController, storedCode: string): void {
  // `useIsFocused` turns true one render before the screen's selectors update `storedCode`.
  const isScreenFocused = useIsScreenFocused();
  const adoptStoredCode = useEffectEvent(() => {
    if (storedCode !== editor.code) editor.replaceCode(storedCode);
  });
  useEffect(() => {
    if (isScreenFocused) adoptStoredCode();
  }, [isScreenFocused]);
}
