import fs from 'node:fs';
import path from 'node:path';

import sortBy from 'lodash/sortBy';
import type { z } from 'zod';

import { CHALLENGE_DIFFICULTIES } from '@/constants/challenges';

import type { ContentIssue } from './content-issue';
import {
  CHALLENGE_TOPICS,
  challengeSchema,
  drillSchema,
  type ChallengeSource,
} from './practice-schemas';
import { mergeReadResults, readYamlFile, type ReadResult } from './read-yaml-file';
import { REFERENCE_TOPICS, referenceSchema, type ReferenceSource } from './reference-schemas';
import { resolveBasedOn } from './resolve-based-on';
import {
  courseSchema,
  exampleSchema,
  lessonSchema,
  type ContentSource,
  type CourseSource,
  type ExampleSource,
  type LessonSource,
} from './schemas';

function listDirectory(directory: string): string[] {
  return fs
    .readdirSync(directory)
    .filter((name) => !name.startsWith('.'))
    .sort()
    .map((name) => path.join(directory, name));
}

function readCourses(coursesDirectory: string): ReadResult<CourseSource> {
  const { values, issues } = mergeReadResults(
    listDirectory(coursesDirectory).map((directory) =>
      readYamlFile(path.join(directory, 'course.yaml'), courseSchema, path.basename(directory)),
    ),
  );
  return { values: sortBy(values, 'order'), issues };
}

function getLessonPath(course: CourseSource, lessonId: string): string {
  return path.join(path.dirname(course.filePath), `${lessonId}.yaml`);
}

function readLessons(course: CourseSource): ReadResult<LessonSource>[] {
  return course.modules.flatMap(({ id: moduleId, lessons: lessonIds }) =>
    lessonIds.map((lessonId) => {
      const filePath = getLessonPath(course, lessonId);
      const { values, issues } = readYamlFile(filePath, lessonSchema, lessonId);
      return {
        values: values.map((lesson) => ({ ...lesson, courseId: course.id, moduleId })),
        issues,
      };
    }),
  );
}

function findUnlistedFiles(course: CourseSource): ContentIssue[] {
  const lessonPaths = course.modules.flatMap(({ lessons: lessonIds }) =>
    lessonIds.map((lessonId) => getLessonPath(course, lessonId)),
  );
  return listDirectory(path.dirname(course.filePath))
    .filter((filePath) => filePath !== course.filePath && !lessonPaths.includes(filePath))
    .map((filePath) => ({ filePath, message: 'File is not listed in course.yaml' }));
}

/** Reads a directory whose files are named after their ids. */
function readDirectory<Value extends { id: string }>(
  directory: string,
  schema: z.ZodType<Value>,
): ReadResult<Value & { filePath: string }> {
  return mergeReadResults(
    listDirectory(directory).map((filePath) =>
      readYamlFile(filePath, schema, path.basename(filePath, '.yaml')),
    ),
  );
}

function readChallenges(challengesDirectory: string): ReadResult<ChallengeSource> {
  const { values, issues } = readDirectory(challengesDirectory, challengeSchema);
  const topics = Object.values(CHALLENGE_TOPICS).flat();
  return {
    values: sortBy(values, [
      ({ topic }) => topics.indexOf(topic),
      ({ difficulty }) => CHALLENGE_DIFFICULTIES.indexOf(difficulty),
      ({ solution }) => solution.length,
    ]),
    issues,
  };
}

function readReference(referenceDirectory: string): ReadResult<ReferenceSource> {
  const { values, issues } = readDirectory(referenceDirectory, referenceSchema);
  return { values: sortBy(values, ({ topic }) => REFERENCE_TOPICS.indexOf(topic)), issues };
}

function readExamples(examplesDirectory: string): ReadResult<ExampleSource> {
  const { values, issues } = readDirectory(examplesDirectory, exampleSchema);
  const themes = exampleSchema.shape.theme.options;
  return {
    values: sortBy(values, [({ theme }) => themes.indexOf(theme), ({ code }) => code.length]),
    issues,
  };
}

/** Reads every file under `contentDirectory`. A missing or invalid file is reported and omitted. */
export function readContent(contentDirectory: string): {
  source: ContentSource;
  issues: ContentIssue[];
} {
  const courses = readCourses(path.join(contentDirectory, 'courses'));
  const lessonFiles = mergeReadResults(courses.values.flatMap(readLessons));
  const lessons = resolveBasedOn(lessonFiles.values);
  const examples = readExamples(path.join(contentDirectory, 'examples'));
  const drills = readDirectory(path.join(contentDirectory, 'drills'), drillSchema);
  const challenges = readChallenges(path.join(contentDirectory, 'challenges'));
  const reference = readReference(path.join(contentDirectory, 'reference'));
  return {
    source: {
      courses: courses.values,
      lessons: lessons.values,
      examples: examples.values,
      drills: drills.values,
      challenges: challenges.values,
      reference: reference.values,
    },
    issues: [
      ...courses.issues,
      ...courses.values.flatMap(findUnlistedFiles),
      ...lessonFiles.issues,
      ...lessons.issues,
      ...examples.issues,
      ...drills.issues,
      ...challenges.issues,
      ...reference.issues,
    ],
  };
}
