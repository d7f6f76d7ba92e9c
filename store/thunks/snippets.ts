import { convertInputFiles } from '@/domain/files/program-files';
import { extractProgram } from '@/domain/playground/drafts';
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

/** Returns the snippet's id. */
export function saveSnippet(
  program: Program,
  { snippetId, draftId }: SaveTarget = {},
): AppThunk<string> {
  return (dispatch, _getState, { generateId, fileStore }) => {
    const id = snippetId ?? generateId();
    const title = normalizeSnippetTitle(program.title);
    dispatch(
      snippetSaved({
        snippetId: id,
        program: convertInputFiles({ ...extractProgram(program), title }, fileStore.createFile),
        draftId: draftId ?? null,
        now: getCurrentTimestamp(),
      }),
    );
    return id;
  };
}

export function renameSnippet(snippetId: string, typedTitle: string): AppThunk {
  return (dispatch) => {
    const title = normalizeSnippetTitle(typedTitle);
    dispatch(snippetRenamed({ snippetId, title, now: getCurrentTimestamp() }));
  };
}
