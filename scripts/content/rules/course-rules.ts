import { PROJECTS_COURSE_ID } from '@/constants/courses';
import { joinSpanText } from '@/domain/inline-spans';
import { createIssues, type ContentIssue } from '@/scripts/content/content-issue';
import type { QuizSource } from '@/scripts/content/quiz-schemas';
import type { CourseSource, LessonSource } from '@/scripts/content/schemas';

// A random guess among three or four choices is right 25% to 33% of the time.
const MAX_GUESS_SUCCESS_PERCENT = 40;
const MIN_QUIZ_SAMPLE_SIZE = 15;

/** The length of the correct choice minus that of each wrong choice. */
function getLengthDifferences({ choices, correctIndex }: QuizSource<'choice'>): number[] {
  const correctLength = joinSpanText(choices[correctIndex] ?? []).length;
  return choices
    .filter((_, index) => index !== correctIndex)
    .map((choice) => correctLength - joinSpanText(choice).length);
}

const GUESS_STRATEGIES: { name: string; isCorrect: (quiz: QuizSource<'choice'>) => boolean }[] = [
  ...[0, 1, 2, 3].map((index) => ({
    name: `at index ${index}`,
    isCorrect: (quiz: QuizSource<'choice'>) => quiz.correctIndex === index,
  })),
  { name: 'the longest', isCorrect: (quiz) => Math.min(...getLengthDifferences(quiz)) > 0 },
  { name: 'the shortest', isCorrect: (quiz) => Math.max(...getLengthDifferences(quiz)) < 0 },
];

function checkAnswerBias(lessons: LessonSource[]): string[] {
  const quizzes = lessons
    .flatMap((lesson) => lesson.steps)
    .filter((step) => step.kind === 'quiz' && step.format === 'choice');
  if (quizzes.length < MIN_QUIZ_SAMPLE_SIZE) return [];

  return GUESS_STRATEGIES.flatMap(({ name, isCorrect }) => {
    const successCount = quizzes.filter(isCorrect).length;
    if (successCount * 100 <= quizzes.length * MAX_GUESS_SUCCESS_PERCENT) return [];
    return `The correct choice is ${name} in ${successCount} of ${quizzes.length} quizzes; the maximum is ${MAX_GUESS_SUCCESS_PERCENT}%`;
  });
}

function checkProjectFields(course: CourseSource, lesson: LessonSource): string[] {
  const isProject = course.id === PROJECTS_COURSE_ID;
  const isLastLesson = course.modules.some(({ lessons }) => lessons.at(-1) === lesson.id);
  const exercises = lesson.steps.filter((step) => step.kind === 'exercise');
  const finalExercise = isProject && isLastLesson ? exercises.at(-1) : undefined;

  return exercises.flatMap((exercise) => {
    const { id, basedOn, snippetTitle, requirements } = exercise;
    if (basedOn && !isProject) return `Step "${id}" has basedOn outside a project`;
    if (exercise === finalExercise) {
      return snippetTitle ? [] : `Step "${id}" ends a project and needs a snippetTitle`;
    }
    return snippetTitle && !requirements
      ? `Step "${id}" has a snippetTitle, but has no requirements and does not end a project`
      : [];
  });
}

export function checkCourse(course: CourseSource, allLessons: LessonSource[]): ContentIssue[] {
  const lessons = allLessons.filter((lesson) => lesson.courseId === course.id);
  return [
    ...createIssues(course, checkAnswerBias(lessons)),
    ...lessons.flatMap((lesson) => createIssues(lesson, checkProjectFields(course, lesson))),
  ];
}
