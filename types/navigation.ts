import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { MajorMilestone, Milestone } from './achievement';
import type { Program } from './learner';
import type { RunOptions } from './python';

export interface LessonSummary {
  lessonId: string;
  isReplay: boolean;
  earnedXp: number;
  /** From 0 to 1. */
  firstTryShare: number;
  newCardCount: number;
  milestones: Milestone[];
}

export type TabParams = {
  Home: undefined;
  Courses: undefined;
  Playground: undefined;
  Review: undefined;
  Profile: undefined;
};

export type StackParams = {
  Onboarding: { slideIndex: number };
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** `completedLessonId` names a lesson that has just been completed for the first time. */
  CourseDetail: { courseId: string; completedLessonId?: string };
  /** Without `stepId` the lesson resumes at its current step. */
  Lesson: { lessonId: string; stepId?: string };
  LessonComplete: LessonSummary & { savedProjectTitle: string | null };
  Celebration: { milestones: MajorMilestone[] };
  TryIt: { stepId: string; program: Program };
  /** Without `stdin` the run asks the learner for its input. */
  StepThrough: { code: string; options: Omit<RunOptions, 'onEvent'>; stdin?: string[] };
  /** Without `moduleId` it draws from every completed lesson. */
  Drill: { moduleId?: string } | undefined;
  Mistakes: undefined;
  MistakeSession: { itemIds: string[] };
  CardPractice: { cardIds: string[] };
  Skills: undefined;
  Placement: undefined;
  Challenges: undefined;
  Challenge: { challengeId: string };
  Reference: undefined;
  ReferenceTopic: { topic: string };
  ReferenceEntry: { entryId: string };
  Search: undefined;
  Settings: undefined;
  Privacy: undefined;
  Licenses: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;
