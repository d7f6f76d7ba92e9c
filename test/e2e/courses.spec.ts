import { curriculum } from '@/services/curriculum';

import { expect, test } from './support/fixtures';

test('a new learner completes the first module', async ({ app }) => {
  test.slow();
  await app.open('');
  await app.press('Continue', 'Continue', 'Start learning');
  await app.press(/^Python Basics/);
  for (const lesson of curriculum.lessons.filter(({ moduleId }) => moduleId === 'first-programs')) {
    await app.press(new RegExp(`^${lesson.title}, Ready`));
    await app.finishLesson(lesson.id);
    await app.press('Continue');
    const celebrationButton = app.getButton('Keep going');
    await expect(celebrationButton.or(app.getButton('Back'))).toBeVisible();
    if (await celebrationButton.isVisible()) await celebrationButton.click();
  }
  await expect(app.getButton(/^Variables, Ready/)).toBeInViewport();
});

for (const course of curriculum.courses) {
  test(`the first lesson of ${course.title} is open and can be completed`, async ({ app }) => {
    const lesson = curriculum.lessons.find(({ courseId }) => courseId === course.id);
    await app.open();
    await app.openTab('Courses');
    await app.press(new RegExp(`^${course.title}`), /, Ready/);
    await app.finishLesson(lesson.id);
    await expect(app.getHeading('Lesson complete!')).toBeVisible();
    await app.press('Continue');
    await expect(app.getButton(`${lesson.title}, Completed · no mistakes`)).toBeVisible();
  });
}

test('a course opens at the current lesson', async ({ app }) => {
  await app.open('learner=mid-course');
  await app.press(/^Data Structures/);
  await expect(app.getButton(/^Dictionaries, Ready/)).toBeInViewport({ ratio: 1 });
});

test('a course keeps its scroll position behind the preview of a locked lesson', async ({
  app,
}) => {
  await app.open('learner=mid-course');
  await app.press(/^Data Structures/);
  // Until then the list can recycle the located element for another lesson.
  await app.waitUntilSettled();
  await app.press(/^Missing keys, Locked/, 'Close preview');
  await app.waitUntilSettled();
  await expect(app.getButton(/^Missing keys, Locked/)).toBeInViewport();
});

test('a finished course leads to the next one', async ({ app }) => {
  await app.open('learner=mid-course');
  await app.openTab('Courses');
  await app.press(/^Control Flow/, 'Next course');
  await expect(app.getButton(/^Dictionaries, Ready/)).toBeInViewport();
});

test('Home continues the lesson that was last worked on', async ({ app }) => {
  await app.open('learner=mid-course');
  await app.openTab('Courses');
  await app.press(/^Object-Oriented/, /^Objects everywhere/, 'Continue');
  await app.restart();
  await expect(app.getText('Objects everywhere')).toBeVisible();
  await app.press('Continue');
  await expect(app.getProgressBar(/^Step 2 of/)).toBeVisible();
});

test('Home says when every lesson is done', async ({ app }) => {
  await app.open('learner=finished');
  await expect(app.getText('You’ve finished every lesson!')).toBeVisible();
});
