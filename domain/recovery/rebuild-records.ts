import { createLessonProgress } from '@/domain/progress/lesson-progress';
import { createReviewCard } from '@/domain/review/scheduling';
import { listEvents } from '@/domain/rewards/activity';
import type { RecordAddress } from '@/domain/storage-keys';
import type { Activity, LearnerData, Timestamp } from '@/types/learner';

/** The id of a lesson's or a card's XP event ends with the number of earlier occurrences. */
function countOccurrences(activity: Activity, eventIdPrefix: string): number {
  const occurrenceCounts = listEvents(activity)
    .filter(({ id }) => id.startsWith(eventIdPrefix))
    .map(({ id }) => Number(id.slice(eventIdPrefix.length)) + 1);
  return Math.max(0, ...occurrenceCounts);
}

/**
 * Restores the completion count of each corrupt lesson record and the review count of each corrupt
 * card from the XP events. The lesson stays completed, and the next award has an unused id.
 */
export function rebuildCorruptRecords(
  data: LearnerData,
  corruptAddresses: RecordAddress[],
  now: Timestamp,
): LearnerData {
  const progress = { ...data.progress };
  const cards = { ...data.cards };
  for (const { collection, id } of corruptAddresses) {
    if (collection === 'cards' && !cards[id]) {
      const reviewCount = countOccurrences(data.activity, `review:${id}:`);
      cards[id] = { ...createReviewCard(id, now), reviewCount };
    }
    if (collection === 'progress' && !progress[id]) {
      const completionCount = countOccurrences(data.activity, `lesson:${id}:`);
      const state = completionCount > 0 ? 'completed' : 'available';
      progress[id] = { ...createLessonProgress(), state, completionCount };
    }
  }
  return { ...data, progress, cards };
}
