import type { ReactNode } from 'react';

import { ReminderSetting } from '@/components/settings/reminder-setting';
import { ThemeSetting } from '@/components/settings/theme-setting';
import { FeatureList, type Feature } from '@/components/ui/feature-list';
import { ListGroup } from '@/components/ui/list-group';
import type { MascotPose } from '@/components/ui/mascot';
import { FIRST_COURSE_ID, PROJECTS_COURSE_ID } from '@/constants/courses';
import { curriculum } from '@/services/curriculum';
import type { Settings } from '@/types/learner';

import { GoalOptions } from './goal-options';

interface Slide {
  /** Selects the scene. */
  courseId: string;
  pose: MascotPose;
  title: string;
  message: string;
  /** A first glimpse of Python, which follows the learner's choice on the slide. */
  createExample: (settings: Settings) => { code: string; output: string };
  content: ReactNode;
}

const FEATURES: Feature[] = [
  {
    icon: 'book',
    title: `${curriculum.lessons.length} short lessons`,
    description: 'From one line to whole projects',
  },
  {
    icon: 'robot',
    title: 'Real Python, offline',
    description: 'Run code, even with no signal',
  },
  { icon: 'lock', title: 'Completely private', description: 'No account, ads or tracking' },
];

export const SLIDES: [Slide, ...Slide[]] = [
  {
    courseId: FIRST_COURSE_ID,
    pose: 'happy',
    title: 'Learn Python from zero',
    message: 'Five minutes a day is enough.',
    createExample: () => ({ code: `print("Hi, I'm Snakelet!")`, output: "Hi, I'm Snakelet!" }),
    content: <FeatureList features={FEATURES} />,
  },
  {
    courseId: 'data-structures',
    pose: 'idle',
    title: 'Pick a daily goal',
    message: 'You can change this later.',
    createExample: ({ dailyGoalXp }) => ({
      code: `print(${dailyGoalXp} * 7, "XP a week")`,
      output: `${dailyGoalXp * 7} XP a week`,
    }),
    content: <GoalOptions />,
  },
  {
    courseId: PROJECTS_COURSE_ID,
    pose: 'coding',
    title: 'Make it yours',
    message: 'Choose a look and a daily nudge.',
    createExample: ({ theme }) => ({
      code: `look = "${theme}"\nprint(look.upper())`,
      output: theme.toUpperCase(),
    }),
    content: (
      <ListGroup>
        <ThemeSetting />
        <ReminderSetting />
      </ListGroup>
    ),
  },
];
