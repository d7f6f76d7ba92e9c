import { findProjectProgram, findProjectSnippet } from '@/domain/exercise/project';
import { useIsStored } from '@/hooks/use-is-stored';
import { useOverlay, type OverlayController } from '@/hooks/use-overlay';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { loadLessonContent } from '@/services/curriculum';
import { selectProgressOverview } from '@/store/selectors';
import { replaceSnippetProgram } from '@/store/thunks/exercises';
import { saveSnippet } from '@/store/thunks/snippets';
import type { ExerciseStep } from '@/types/content';

export interface ProjectSnippet {
  title: string;
  /** `conflict`: a snippet of that title holds other code. `unstored`: its write has not succeeded. */
  status: 'missing' | 'conflict' | 'unstored' | 'stored';
  /** The question before `save` in a conflict. Its content is the button that opened it. */
  dialog: OverlayController<'save' | 'continue'>;
  /** Creates the snippet, or replaces its code. */
  save: () => void;
}

/** Null unless `step` finishes a project in which some code has passed. */
export function useProjectSnippet(step: ExerciseStep): ProjectSnippet | null {
  const dispatch = useAppDispatch();
  const dialog = useOverlay<'save' | 'continue'>();
  const progress = useAppSelector(selectProgressOverview);
  const snippets = useAppSelector((state) => state.snippets);
  const program = findProjectProgram(step, { progress, loadLessonContent });
  const snippet = program && findProjectSnippet(snippets, program);
  const isStored = useIsStored(snippet);
  if (!program) return null;

  function getStatus(): ProjectSnippet['status'] {
    if (!snippet) return 'missing';
    if (snippet.code !== program?.code) return 'conflict';
    return isStored ? 'stored' : 'unstored';
  }

  return {
    title: program.title,
    status: getStatus(),
    dialog,
    save: () => dispatch(snippet ? replaceSnippetProgram(snippet, program) : saveSnippet(program)),
  };
}
