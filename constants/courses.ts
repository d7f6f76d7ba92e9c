import type { IconName } from '@/types/icon';

import { ACCENT_COLORS } from './colors';

/** Each module of this course is one project. */
export const PROJECTS_COURSE_ID = 'projects';

interface CourseAppearance {
  icon: IconName;
  accentColor: string;
}

/** Keyed by course id. */
export const COURSE_APPEARANCES: Record<string, CourseAppearance> = {
  basics: { icon: 'sparkles', accentColor: ACCENT_COLORS.blue },
  'control-flow': { icon: 'git-branch', accentColor: ACCENT_COLORS.green },
  'data-structures': { icon: 'layers', accentColor: ACCENT_COLORS.orange },
  'object-oriented': { icon: 'cube', accentColor: ACCENT_COLORS.purple },
  'files-errors-modules': { icon: 'document-text', accentColor: ACCENT_COLORS.coral },
  [PROJECTS_COURSE_ID]: { icon: 'rocket', accentColor: ACCENT_COLORS.cyan },
};
