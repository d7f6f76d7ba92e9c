import { useState } from 'react';

import { findSuggestion } from '@/domain/grading/find-suggestion';
import { useServices } from '@/hooks/use-services';
import type { ExerciseStep, InlineSpan } from '@/types/content';

/** An invitation to pass again, with what the exercise teaches. */
export interface Suggestion {
  message: InlineSpan[];
  /** The latest code that passed. */
  code: string;
  /** `code` does what `message` asks. */
  isFollowed: boolean;
}

interface SuggestionController {
  suggestion: Suggestion | null;
  reviewPassedCode: (code: string) => Promise<void>;
}

export function useSuggestion(step: ExerciseStep): SuggestionController {
  const { pythonRunner } = useServices();
  const [suggestion, setSuggestion] = useState<Suggestion | null>(null);

  // Not a `useRunnerTask`: stopping so short a run on unmount would restart the interpreter.
  async function reviewPassedCode(code: string): Promise<void> {
    const message = await findSuggestion(pythonRunner, step, code);
    if (message) setSuggestion({ message, code, isFollowed: false });
    else if (suggestion) setSuggestion({ ...suggestion, code, isFollowed: true });
  }

  return { suggestion, reviewPassedCode };
}
