export const FIRST_COURSE_ID = 'basics';

/** Each module of this course is one project. */
export const PROJECTS_COURSE_ID = 'projects';
