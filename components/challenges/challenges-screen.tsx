import groupBy from 'lodash/groupBy';
import { useState, type ReactNode } from 'react';

import { CelebrationLauncher } from '@/components/celebration/celebration-launcher';
import { BackButton, SearchButton } from '@/components/navigation/header-buttons';
import { FilterChips } from '@/components/ui/filter-chips';
import { GroupedList, type ListSection } from '@/components/ui/grouped-list';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { TRACK_NAMES } from '@/constants/challenges';
import {
  countSolvedChallenges,
  recommendChallenge,
  type ChallengeStatus,
} from '@/domain/practice/challenges';
import { curriculum } from '@/services/curriculum';
import type { ChallengeTrack } from '@/types/challenge';
import type { ScreenProps } from '@/types/navigation';

import { ChallengeRow } from './challenge-row';
import { AllSolvedCard, RecommendationCard } from './recommendation-card';
import { useChallengeStatuses } from './use-challenge-statuses';

const TRACK_OPTIONS: { value: ChallengeTrack | null; label: string }[] = [
  { value: null, label: 'All' },
  { value: 'everyday', label: TRACK_NAMES.everyday },
  { value: 'work', label: TRACK_NAMES.work },
  { value: 'interview', label: TRACK_NAMES.interview },
];

function groupByTopic(challenges: ChallengeStatus[]): ListSection<ChallengeStatus>[] {
  return Object.entries(groupBy(challenges, 'topic')).map(([title, items]) => ({
    title,
    detail: `${countSolvedChallenges(items)}/${items.length}`,
    items,
  }));
}

export function ChallengesScreen({ navigation }: ScreenProps<'Challenges'>): ReactNode {
  const [track, setTrack] = useState<ChallengeTrack | null>(null);
  const challenges = useChallengeStatuses().filter(
    (challenge) => track === null || challenge.track === track,
  );
  const recommendation = recommendChallenge(curriculum, challenges);

  function openChallenge(challengeId: string): void {
    navigation.navigate('Challenge', { challengeId });
  }

  return (
    <Screen>
      <Header title="Challenges" leading={<BackButton />} trailing={<SearchButton />} />
      <GroupedList
        header={
          <>
            {recommendation ? (
              <RecommendationCard challenge={recommendation} onOpen={openChallenge} />
            ) : (
              <AllSolvedCard track={track} />
            )}
            <FilterChips
              label="Track"
              options={TRACK_OPTIONS}
              selectedValue={track}
              onSelect={setTrack}
            />
          </>
        }
        sections={groupByTopic(challenges)}
        renderItem={(challenge) => <ChallengeRow challenge={challenge} onOpen={openChallenge} />}
      />
      <CelebrationLauncher />
    </Screen>
  );
}
