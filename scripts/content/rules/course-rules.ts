import path from 'node:path';

import { PROJECTS_COURSE_ID } from '@/constants/courses';
import { createIssues, type ContentIssue } from '@/scripts/content/content-issue';
import type { CourseSource, LessonSource } from '@/scripts/content/schemas';

import { checkAnswerBias } from './answer-bias';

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

function checkCourse(course: CourseSource, allLessons: LessonSource[]): ContentIssue[] {
  const lessons = allLessons.filter((lesson) => lesson.courseId === course.id);
  return [
    ...createIssues(course, checkAnswerBias(lessons)),
    ...lessons.flatMap((lesson) => createIssues(lesson, checkProjectFields(course, lesson))),
  ];
}

/** The answer bias of the whole curriculum is reported against the directory of the courses. */
export function checkCourses(courses: CourseSource[], lessons: LessonSource[]): ContentIssue[] {
  const filePath = path.join(courses[0]?.filePath ?? '', '../..');
  return [
    ...courses.flatMap((course) => checkCourse(course, lessons)),
    ...createIssues({ filePath }, checkAnswerBias(lessons)),
  ];
}
