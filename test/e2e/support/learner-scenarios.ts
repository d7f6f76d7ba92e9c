// States that none of the preview's sample learners reaches in a few actions.
import { createSampleLearner, replaceStoredLearner } from '@/dev/sample-learners';
import { getCourseLessons } from '@/domain/curriculum';
import { addCalendarDays } from '@/domain/dates';
import { createReviewCard } from '@/domain/review/scheduling';
import { recordAward } from '@/domain/rewards/activity';
import { curriculum } from '@/services/curriculum';
import { MemoryStorage } from '@/test/support/memory-storage';

async function openLearner(app, learner) {
  const storage = new MemoryStorage();
  await replaceStoredLearner(storage, learner);
  await app.open('learner=new');
  await app.page.evaluate((entries) => Object.assign(localStorage, entries), storage.getEntries());
  await app.restart();
}

async function gradeFirstCard(app, learner) {
  await openLearner(app, learner);
  await app.openTab('Review');
  await app.gradeCards('Good');
  await app.openTab('Home');
}

export function earnThreeDayStreak(app) {
  return gradeFirstCard(app, createSampleLearner(2, new Date().toISOString()));
}

/** The sample learner has 22 XP, so the card earns the 100th. */
export function earnSecondLevel(app) {
  const now = new Date().toISOString();
  const learner = createSampleLearner(1, now);
  const activity = recordAward(
    learner.activity,
    { id: 'earlier', amount: 77, source: 'lesson' },
    addCalendarDays(now, -1),
  );
  return gradeFirstCard(app, { ...learner, activity });
}

/** Ends on the Lesson complete screen. */
export async function finishFirstCourse(app) {
  const lessons = getCourseLessons(curriculum, 'basics');
  await openLearner(app, createSampleLearner(lessons.length - 1, new Date().toISOString()));
  await app.press('Continue');
  await app.finishLesson(lessons.at(-1).id);
}

export async function revealLongCard(app) {
  const cardId = 'cleaning-up-text/title-or-capitalize';
  const now = new Date().toISOString();
  const learner = createSampleLearner(curriculum.lessons.length, now);
  learner.cards[cardId] = createReviewCard(cardId, addCalendarDays(now, -7));
  await openLearner(app, learner);
  await app.openTab('Review');
  await app.press('Show answer');
}
