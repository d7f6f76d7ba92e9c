import findLastIndex from 'lodash/findLastIndex';

import { getCourseLessons, getModuleLessons } from '@/domain/curriculum';
import {
  calculateCompletion,
  findLessonToContinue,
  getLessonState,
  type Completion,
} from '@/domain/progress/unlocking';
import type { CourseModule, CurriculumOutline, Lesson } from '@/types/content';
import type { LearnerData, LessonProgress, LessonState } from '@/types/learner';

import type { PathJoint, PathSegment, PathSide } from './geometry';

interface BaseRow {
  key: string;
  segment: PathSegment;
}

/** Carries the path to the other side before every module but the first. */
export interface ConnectorRowData extends BaseRow {
  type: 'connector';
}

export interface ModuleRowData extends BaseRow {
  type: 'module';
  module: CourseModule;
  completion: Completion;
}

export interface LessonRowData extends BaseRow {
  /** An `openLesson` is available or in progress. */
  type: 'lesson' | 'openLesson';
  lesson: Lesson;
  state: LessonState;
  progress: LessonProgress | undefined;
  /** The lesson to continue. A content update can leave others open too. */
  isCurrent: boolean;
  isLastInCourse: boolean;
}

export interface EndRowData extends BaseRow {
  type: 'end';
  completion: Completion;
}

export type PathRowData = ConnectorRowData | ModuleRowData | LessonRowData | EndRowData;

/** The joint after `lessonCount` lessons of a module, on a wave with a period of four lessons. */
function getWaveJoint(side: PathSide, lessonCount: number): PathJoint {
  switch (lessonCount % 4) {
    case 0:
      return { side, inset: 0, direction: 0 };
    case 1:
      return { side, inset: 0.5, direction: 1 };
    case 2:
      return { side, inset: 1, direction: 0 };
    default:
      return { side, inset: 0.5, direction: -1 };
  }
}

/** The rows of a course. Each segment starts at the exit of the one before it. */
export function listPathRows(
  curriculum: CurriculumOutline,
  progress: LearnerData['progress'],
  courseId: string,
): PathRowData[] {
  const courseLessons = getCourseLessons(curriculum, courseId);
  const currentLesson = findLessonToContinue({ ...curriculum, lessons: courseLessons }, progress);
  const rows: PathRowData[] = [];

  function connectTo(exit: PathJoint): PathSegment {
    return { entry: rows.at(-1)?.segment.exit ?? exit, exit };
  }

  let side: PathSide = 'left';
  for (const module of curriculum.modules.filter((module) => module.courseId === courseId)) {
    const lessons = getModuleLessons(curriculum, module.id);
    side = module.order % 2 === 1 ? 'left' : 'right';
    const startJoint = getWaveJoint(side, 0);
    if (module.order > 1) {
      rows.push({
        type: 'connector',
        key: `connector:${module.id}`,
        segment: connectTo(startJoint),
      });
    }
    rows.push({
      type: 'module',
      key: `module:${module.id}`,
      segment: connectTo(startJoint),
      module,
      completion: calculateCompletion(lessons, progress),
    });
    for (const [index, lesson] of lessons.entries()) {
      const state = getLessonState(curriculum, progress, lesson);
      const exit = getWaveJoint(side, index + 1);
      rows.push({
        type: state === 'available' || state === 'in_progress' ? 'openLesson' : 'lesson',
        key: `lesson:${lesson.id}`,
        // A connector starts vertically.
        segment: connectTo(lesson === lessons.at(-1) ? { ...exit, direction: 0 } : exit),
        lesson,
        state,
        progress: progress[lesson.id],
        isCurrent: lesson === currentLesson,
        isLastInCourse: lesson === courseLessons.at(-1),
      });
    }
  }
  rows.push({
    type: 'end',
    key: 'end',
    segment: connectTo(getWaveJoint(side, 0)),
    completion: calculateCompletion(courseLessons, progress),
  });
  return rows;
}

function hasMarker(row: PathRowData): boolean {
  return row.type !== 'connector' && row.type !== 'module';
}

function findNextMarkerIndex(rows: PathRowData[], rowIndex: number): number {
  return rows.findIndex((row, index) => index > rowIndex && hasMarker(row));
}

/** The row of the cursor: the first marker after every completed lesson. */
export function findCursorIndex(rows: PathRowData[]): number {
  return findNextMarkerIndex(
    rows,
    findLastIndex(rows, (row) => 'lesson' in row && row.state === 'completed'),
  );
}

/** The row of `completedLessonId` if its completion moved the cursor, else the row of the cursor. */
export function findCursorStartIndex(rows: PathRowData[], completedLessonId?: string): number {
  const cursorIndex = findCursorIndex(rows);
  const index = rows.findIndex((row) => 'lesson' in row && row.lesson.id === completedLessonId);
  return index !== -1 && findNextMarkerIndex(rows, index) === cursorIndex ? index : cursorIndex;
}

/**
 * The top row of a view that shows `precedingLessonCount` lessons above the current one, or above the
 * end of a finished course. Undefined when there are fewer, so that the list starts at its header.
 */
export function findScrollIndex(
  rows: PathRowData[],
  precedingLessonCount: number,
): number | undefined {
  const currentIndex = rows.findIndex((row) =>
    'lesson' in row ? row.isCurrent : row.type === 'end',
  );
  return rows
    .slice(0, currentIndex)
    .flatMap((row, index) => ('lesson' in row ? [index] : []))
    .at(-precedingLessonCount);
}
