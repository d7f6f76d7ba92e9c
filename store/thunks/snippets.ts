import { normalizeSnippetTitle } from '@/domain/playground/snippet-title';
import type { AppThunk } from '@/store/create-store';
import { snippetRenamed, snippetSaved } from '@/store/events';
import { getCurrentTimestamp } from '@/store/slices/clock';
import type { Program } from '@/types/learner';

interface SaveTarget {
  /** The snippet to overwrite. Without one, a new snippet is created. */
  snippetId?: string | null;
  draftId?: string;
}

export function saveSnippet(
  { title, code, inputFiles }: Program,
  { snippetId, draftId }: SaveTarget = {},
): AppThunk {
  return (dispatch, _getState, { generateId }) => {
    dispatch(
      snippetSaved({
        snippetId: snippetId ?? generateId(),
        program: { title: normalizeSnippetTitle(title), code, inputFiles },
        draftId: draftId ?? null,
        now: getCurrentTimestamp(),
      }),
    );
  };
}

export function renameSnippet(snippetId: string, typedTitle: string): AppThunk {
  return (dispatch) => {
    const title = normalizeSnippetTitle(typedTitle);
    dispatch(snippetRenamed({ snippetId, title, now: getCurrentTimestamp() }));
  };
}
