import { getCourseLessons } from '@/domain/curriculum';
import { estimateDayCount } from '@/domain/rewards/course-duration';
import { curriculum } from '@/test/fixtures/curriculum';

it.each([
  [10, 8],
  [50, 2],
])('spreads three lessons of 25 XP at %i XP a day over %i days', (dailyGoalXp, dayCount) => {
  expect(estimateDayCount(getCourseLessons(curriculum, 'basics'), dailyGoalXp)).toBe(dayCount);
});
