import mapValues from 'lodash/mapValues';

import type { Draft, LearnerData, Program } from '@/types/learner';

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

/** Code that was typed over an example is no longer that example, so it gets no title. */
export function getSuggestedTitle(draft: Draft): string {
  return draft.snippetId === null && hasUnsavedCode(draft) ? '' : draft.title;
}

/** After its snippet is replaced from elsewhere, a draft shows `program` unless it has edits. */
export function followSnippet(draft: Draft, program: Program): Draft {
  return hasUnsavedCode(draft)
    ? { ...draft, title: program.title, baselineCode: program.code }
    : createDraft(program, draft.snippetId);
}

/** Without its snippet, a draft holds the only copy of the code, so it counts as unsaved. */
export function detachSnippet(draft: Draft): Draft {
  return { ...draft, snippetId: null, baselineCode: '' };
}

/** A snippet is missing at launch when its record is corrupt or its deletion was interrupted. */
export function detachMissingSnippets(
  drafts: LearnerData['drafts'],
  snippets: LearnerData['snippets'],
): LearnerData['drafts'] {
  return mapValues(drafts, (draft) =>
    draft.snippetId === null || snippets[draft.snippetId] ? draft : detachSnippet(draft),
  );
}
