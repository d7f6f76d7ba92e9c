import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { CodeEditorController } from './use-code-editor';

/** A document can be open twice in the stack. On return, the editor adopts the newer stored text. */
export function useStoredCode(editor: CodeEditorController, storedCode: string): void {
  const isScreenFocused = useIsFocused();
  const adoptStoredCode = useEffectEvent(() => {
    if (storedCode !== editor.code) editor.replaceCode(storedCode);
  });
  useEffect(() => {
    if (isScreenFocused) adoptStoredCode();
  }, [isScreenFocused]);
}
