import { extractLessonId, getById } from '@/domain/curriculum';
import type { ExerciseStep, LessonContent } from '@/types/content';
import type { LearnerData, Program, Snippet, StepAttempt } from '@/types/learner';

interface ProjectContext {
  progress: LearnerData['progress'];
  loadLessonContent: (lessonId: string) => LessonContent;
}

/** Two versions of the program that a project's exercise extends. */
export interface ProjectBase {
  learnerCode: string;
  referenceCode: string;
}

function findBaseStep(step: ExerciseStep, context: ProjectContext): ExerciseStep | null {
  if (step.basedOn === undefined) return null;
  const { steps } = context.loadLessonContent(extractLessonId(step.basedOn));
  return getById(
    steps.filter((candidate) => candidate.kind === 'exercise'),
    step.basedOn,
  );
}

function findPassedCode(step: ExerciseStep, { progress }: ProjectContext): string | undefined {
  return progress[extractLessonId(step.id)]?.passedCode[step.id];
}

/** An earlier exercise without passing code contributes its part of the reference solution. */
export function findProjectBase(step: ExerciseStep, context: ProjectContext): ProjectBase | null {
  const baseStep = findBaseStep(step, context);
  if (!baseStep) return null;
  const learnerCode =
    findPassedCode(baseStep, context) ??
    applyLearnerBase(baseStep, findProjectBase(baseStep, context)).solution;
  return { learnerCode: learnerCode.trimEnd(), referenceCode: baseStep.solution };
}

/** Makes the starter code and the solution of `step` extend the learner's program. */
export function applyLearnerBase(step: ExerciseStep, base: ProjectBase | null): ExerciseStep {
  if (!base) return step;
  const { learnerCode, referenceCode } = base;
  return {
    ...step,
    starterCode: learnerCode + step.starterCode.slice(referenceCode.length),
    solution: learnerCode + step.solution.slice(referenceCode.length),
    caretOffset: step.caretOffset + learnerCode.length - referenceCode.length,
  };
}

/** A solution that extends the learner's program can fail the tests because of their earlier code. */
export function isSolution(step: ExerciseStep, code: string): boolean {
  return code.trimEnd() === step.solution.trimEnd();
}

/**
 * Swaps the code of the two versions. A version that has no code yet takes over what the learner
 * wrote for this exercise, provided that it follows an unedited base.
 */
export function switchProjectBase(attempt: StepAttempt, base: ProjectBase): StepAttempt {
  const [oldBase, newBase] = attempt.isUsingReference
    ? [base.referenceCode, base.learnerCode]
    : [base.learnerCode, base.referenceCode];
  const rebasedCode = attempt.code?.startsWith(`${oldBase}\n`)
    ? newBase + attempt.code.slice(oldBase.length)
    : null;
  return {
    ...attempt,
    isUsingReference: !attempt.isUsingReference,
    code: attempt.inactiveCode ?? rebasedCode,
    inactiveCode: attempt.code,
  };
}

function findLastPassedCode(step: ExerciseStep | null, context: ProjectContext): string | null {
  if (!step) return null;
  return findPassedCode(step, context) ?? findLastPassedCode(findBaseStep(step, context), context);
}

/** The last code that passed in the project that `step` finishes, if it finishes one. */
export function findProjectProgram(step: ExerciseStep, context: ProjectContext): Program | null {
  if (step.snippetTitle === undefined) return null;
  const code = findLastPassedCode(step, context);
  return code === null ? null : { title: step.snippetTitle, code, inputFiles: step.inputFiles };
}

/** The snippet that holds `program`, else the one that has its title. */
export function findProjectSnippet(
  snippets: LearnerData['snippets'],
  program: Program,
): Snippet | undefined {
  const candidates = Object.values(snippets);
  return (
    candidates.find(({ code }) => code === program.code) ??
    candidates.find(({ title }) => title === program.title)
  );
}
