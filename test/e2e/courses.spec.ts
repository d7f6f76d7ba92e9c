import { curriculum } from '@/services/curriculum';

import { expect, test } from './support/fixtures';

test('a new learner completes the first module', async ({ app }) => {
  test.slow();
  await app.open('');
  await app.press('Continue', 'Continue', 'Start learning');
  await app.press(/^Python Basics/);
  for (const lesson of curriculum.lessons.filter(({ moduleId }) => moduleId === 'first-programs')) {
    await app.press(`Next: ${lesson.title}`);
    await app.finishLesson(lesson.id);
    await app.press('Continue');
  }
  await expect(app.getText('5/5')).toBeVisible();
  await expect(app.getButton('Next: Variables')).toBeVisible();
});

for (const course of curriculum.courses) {
  test(`the first lesson of ${course.title} is open and can be completed`, async ({ app }) => {
    const lesson = curriculum.lessons.find(({ courseId }) => courseId === course.id);
    await app.open();
    await app.openTab('Courses');
    await app.press(new RegExp(`^${course.title}`), /, Ready to start/);
    await app.finishLesson(lesson.id);
    await expect(app.getHeading('Lesson complete!')).toBeVisible();
    await app.press('Continue');
    await expect(app.getButton(`${lesson.title}, Completed`)).toBeVisible();
  });
}

test('Home continues the lesson that was last worked on', async ({ app }) => {
  await app.open('learner=mid-course');
  await app.openTab('Courses');
  await app.press(/^Object-Oriented/, 'Next: Objects everywhere', 'Continue');
  await app.restart();
  await expect(app.getText('Objects everywhere')).toBeVisible();
  await app.press('Continue');
  await expect(app.getProgressBar(/^Step 2 of/)).toBeVisible();
});

test('Home says when every lesson is done', async ({ app }) => {
  await app.open('learner=finished');
  await expect(app.getText('You’ve finished every lesson!')).toBeVisible();
});
