import type { Draft, Program } from '@/types/learner';

import { DEFAULT_SNIPPET_TITLE } from './snippet-title';

export const PLAYGROUND_DRAFT_ID = 'playground';

export const BLANK_PROGRAM: Program = { title: DEFAULT_SNIPPET_TITLE, code: '' };

export function createDraft(
  { title, code, inputFiles }: Program,
  snippetId: string | null = null,
): Draft {
  return { title, code, inputFiles, snippetId, baselineCode: code };
}

/** True when replacing the draft would lose text that exists nowhere else. */
export function hasUnsavedCode(draft: Draft): boolean {
  return draft.code !== draft.baselineCode && draft.code.trim() !== '';
}
