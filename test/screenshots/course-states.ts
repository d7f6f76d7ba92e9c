import { navigateFromTab, type ScreenState } from './screen-state';

const openCurrentCourse = navigateFromTab('Courses', /^Data Structures/);

function startCurrentLesson(app) {
  return app.press('Continue', 'Continue', 'Close lesson');
}

export const COURSE_STATES: Record<string, ScreenState> = {
  'home-new': { query: 'learner=onboarded' },
  home: {},
  'home-lesson-started': { performActions: startCurrentLesson },
  'home-goal-met': {
    query: 'learner=onboarded',
    performActions: (app) => app.finishFirstLesson().then(() => app.press('Continue', 'Back')),
  },
  'home-finished': { query: 'learner=finished' },
  courses: { performActions: navigateFromTab('Courses') },
  'course-detail': { performActions: openCurrentCourse },
  'course-detail-unstarted': { performActions: navigateFromTab('Courses', /^Object-Oriented/) },
  'course-detail-long-titles': { performActions: navigateFromTab('Courses', /^Real Projects/) },
  'course-detail-finished': { performActions: navigateFromTab('Courses', /^Control Flow/) },
  'course-detail-two-open': { query: 'learner=content-update', performActions: openCurrentCourse },
};
