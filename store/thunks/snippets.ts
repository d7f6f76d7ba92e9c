import { normalizeSnippetTitle } from '@/domain/playground/snippet-title';
import { getAttempt } from '@/domain/progress/lesson-progress';
import type { AppThunk } from '@/store/create-store';
import { snippetRenamed, snippetSaved } from '@/store/events';
import { selectSnippetWithCode } from '@/store/selectors';
import { getCurrentTimestamp } from '@/store/slices/clock';
import type { LessonProgress, Program } from '@/types/learner';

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

/**
 * Completing a lesson clears its exercise code, so a project's program is kept as a snippet.
 * Returns its title, or null when the lesson ends no project or `progress` holds no program.
 */
export function saveProjectProgram(
  lessonId: string,
  progress: LessonProgress,
): AppThunk<string | null> {
  return (dispatch, getState, { loadLessonContent }) => {
    const exercises = loadLessonContent(lessonId).steps.filter((step) => step.kind === 'exercise');
    const step = exercises.find((exercise) => exercise.snippetTitle);
    const code = step && getAttempt(progress, step.id).code;
    if (!step?.snippetTitle || !code) return null;

    const savedSnippet = selectSnippetWithCode(getState(), code);
    if (savedSnippet) return savedSnippet.title;
    dispatch(saveSnippet({ title: step.snippetTitle, code, inputFiles: step.inputFiles }));
    return step.snippetTitle;
  };
}
