import { useState } from 'react';

import type { CodeEditorController } from '@/components/editor/use-code-editor';
import type { ExerciseStep } from '@/types/content';

export interface CodeReplacement {
  /** Replaces the editor's text. `message` tells the learner what happened, beside Undo. */
  replaceCode: (code: string, message: string) => void;
  /** Set from a replacement of the learner's own text until the next edit. */
  undoOffer: { message: string; undo: () => void } | null;
}

interface Replacement {
  oldCode: string;
  newCode: string;
  message: string;
}

export function useCodeReplacement(
  editor: CodeEditorController,
  step: ExerciseStep,
): CodeReplacement {
  const [latest, setLatest] = useState<Replacement | null>(null);
  const undoable = latest?.newCode === editor.code ? latest : null;

  function replaceCode(newCode: string, message: string): void {
    // After several replacements in a row, Undo restores the text from before the first.
    const oldCode = undoable?.oldCode ?? editor.code;
    const isTextLost = oldCode !== step.starterCode && oldCode !== newCode;
    setLatest(isTextLost ? { oldCode, newCode, message } : null);
    editor.replaceCode(newCode, step.caretOffset);
  }

  return {
    replaceCode,
    undoOffer: undoable && {
      message: undoable.message,
      undo: () => replaceCode(undoable.oldCode, undoable.message),
    },
  };
}
