/** Each module of this course is one project. */
export const PROJECTS_COURSE_ID = 'projects';
