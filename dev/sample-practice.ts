import { extractLessonId } from '@/domain/curriculum';
import { addCalendarDays } from '@/domain/dates';
import { recordAnswer } from '@/domain/practice/answers';
import { curriculum } from '@/services/curriculum';
import type { LearnerData, Timestamp } from '@/types/learner';

/** One item of each tap format, a choice quiz and an exercise. */
const MISTAKE_IDS = [
  'counting-things/tally-the-votes',
  'counting-things/count-the-letters',
  'counting-things/stuck-at-zero',
  'counting-things/read-a-tally',
  'dictionaries/same-key-twice',
  'dictionaries/restock',
];

/** Adds a correct answer to each quiz of the completed lessons, and yesterday's mistakes. */
export function addSampleAnswers(data: LearnerData, now: Timestamp): LearnerData {
  const quizIds = curriculum.lessons
    .filter(({ id }) => data.progress[id]?.state === 'completed')
    .flatMap(({ steps }) => steps.filter(({ kind }) => kind === 'quiz').map(({ id }) => id));
  const answers: LearnerData['answers'] = {};
  for (const id of [...quizIds, ...MISTAKE_IDS]) {
    const lessonAnswers = (answers[extractLessonId(id)] ??= {});
    lessonAnswers[id] = recordAnswer(
      undefined,
      !MISTAKE_IDS.includes(id),
      addCalendarDays(now, -1),
    );
  }
  return { ...data, answers };
}
