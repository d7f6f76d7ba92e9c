import { extractLessonId } from '@/domain/curriculum';
import { findProjectProgram, findProjectSnippet } from '@/domain/exercise/project';
import type { AppThunk } from '@/store/create-store';
import { exercisePassed } from '@/store/slices/progress';
import type { ExerciseStep } from '@/types/content';
import type { Program, Snippet } from '@/types/learner';

import { answerStep } from './lessons';
import { saveSnippet } from './snippets';

/** Keeps the files and arguments of `snippet`, which the learner may have changed. */
export function replaceSnippetProgram(snippet: Snippet, program: Program): AppThunk {
  const { id, files, argumentText } = snippet;
  return saveSnippet({ ...program, files, argumentText }, { snippetId: id });
}

/**
 * A project's unedited snippet follows the learner's revisions of the code that passed.
 * A replay or the reference version is another program, which replaces it only after a question.
 */
export function gradeExercise(step: ExerciseStep, isPassed: boolean, code: string): AppThunk {
  return (dispatch, getState, { loadLessonContent }) => {
    const { progress, snippets } = getState();
    dispatch(answerStep(step, isPassed));
    if (!isPassed) return;
    dispatch(exercisePassed({ stepId: step.id, code }));

    const oldProgram = findProjectProgram(step, { progress, loadLessonContent });
    const oldAttempt = progress[extractLessonId(step.id)]?.attempts[step.id];
    const isRevision = oldAttempt?.passed && !oldAttempt.isUsingReference;
    if (!oldProgram || !isRevision) return;
    const uneditedSnippet = Object.values(snippets).find(
      (snippet) => snippet.title === oldProgram.title && snippet.code === oldProgram.code,
    );
    if (uneditedSnippet) dispatch(replaceSnippetProgram(uneditedSnippet, { ...oldProgram, code }));
  };
}

/**
 * Creates the snippet of the project that the lesson finishes, unless it exists.
 * Returns the title of the snippet that holds the program, or null when none does.
 */
export function saveProjectProgram(lessonId: string): AppThunk<string | null> {
  return (dispatch, getState, { loadLessonContent }) => {
    const { progress, snippets } = getState();
    const [program] = loadLessonContent(lessonId)
      .steps.filter((step) => step.kind === 'exercise')
      .flatMap((step) => findProjectProgram(step, { progress, loadLessonContent }) ?? []);
    if (!program) return null;

    const snippet = findProjectSnippet(snippets, program);
    if (snippet) return snippet.code === program.code ? snippet.title : null;
    dispatch(saveSnippet(program));
    return program.title;
  };
}
