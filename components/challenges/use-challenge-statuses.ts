import { listChallengeStatuses, type ChallengeStatus } from '@/domain/practice/challenges';
import { useIsScreenFocused } from '@/hooks/use-is-screen-focused';
import { useAppSelector } from '@/hooks/use-store';
import { loadChallengeSummaries } from '@/services/curriculum';
import { selectProgressOverview } from '@/store/selectors';

/** Stale while the screen is unfocused, so that typing in a challenge does not re-render it. */
export function useChallengeStatuses(): ChallengeStatus[] {
  const isFocused = useIsScreenFocused();
  const progress = useAppSelector(selectProgressOverview);
  const practice = useAppSelector(
    (state) => state.practice,
    (previous, next) => previous === next || !isFocused,
  );
  return listChallengeStatuses(loadChallengeSummaries(), { progress, practice });
}
