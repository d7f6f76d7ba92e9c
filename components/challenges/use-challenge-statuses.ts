import { listChallengeStatuses, type ChallengeStatus } from '@/domain/practice/challenges';
import { useAppSelector } from '@/hooks/use-store';
import { loadChallengeSummaries } from '@/services/curriculum';
import { selectProgressOverview } from '@/store/selectors';

export function useChallengeStatuses(): ChallengeStatus[] {
  const progress = useAppSelector(selectProgressOverview);
  const practice = useAppSelector((state) => state.practice);
  return listChallengeStatuses(loadChallengeSummaries(), { progress, practice });
}
