import type { Draft, Program } from '@/types/learner';

export const PLAYGROUND_DRAFT_ID = 'playground';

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
