import { toLocalDate } from '@/domain/dates';
import type { Timestamp } from '@/types/learner';

const IDLE_TIMEOUT_MS = 30 * 60_000;

/** A review session lasts for the day of its first grade, and past midnight while it is in use. */
export function isReviewSessionExpired(
  results: { gradedAt: Timestamp }[],
  now: Timestamp,
): boolean {
  const [firstResult] = results;
  if (!firstResult || toLocalDate(firstResult.gradedAt) === toLocalDate(now)) return false;
  return results.every(
    ({ gradedAt }) => Math.abs(Date.parse(now) - Date.parse(gradedAt)) > IDLE_TIMEOUT_MS,
  );
}
