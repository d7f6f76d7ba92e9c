import { useState, type ReactNode } from 'react';

import { ExerciseView } from '@/components/exercise/exercise-view';
import { BackButton, SearchButton } from '@/components/navigation/header-buttons';
import { usePracticeExercise } from '@/components/practice/use-practice-exercise';
import type { StepHost } from '@/components/step/step-host';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { DIFFICULTY_NAMES } from '@/constants/challenges';
import { calculateExerciseXp, createChallengeAward } from '@/domain/rewards/awards';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppDispatch } from '@/hooks/use-store';
import { loadChallenge } from '@/services/curriculum';
import { grantRewards } from '@/store/thunks/rewards';
import type { Challenge } from '@/types/challenge';
import type { ScreenProps } from '@/types/navigation';

import { DiscussionView } from './discussion-view';
import { LessonLinks } from './lesson-links';

export function ChallengeScreen({ route }: ScreenProps<'Challenge'>): ReactNode {
  const [isDiscussionVisible, setIsDiscussionVisible] = useState(false);
  const challenge = loadChallenge(route.params.challengeId);
  const host: StepHost = {
    header: <Header title="Challenge" leading={<BackButton />} trailing={<SearchButton />} />,
    label: `${challenge.topic} · ${DIFFICULTY_NAMES[challenge.difficulty]}`,
    continueLabel: 'Continue',
    onContinue: () => setIsDiscussionVisible(true),
  };
  return (
    <Screen>
      {isDiscussionVisible ? (
        <>
          {host.header}
          <DiscussionView challenge={challenge} onShowCode={() => setIsDiscussionVisible(false)} />
        </>
      ) : (
        <ChallengeExercise challenge={challenge} host={host} />
      )}
    </Screen>
  );
}

function ChallengeExercise({
  challenge,
  host,
}: {
  challenge: Challenge;
  host: StepHost;
}): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const exercise = usePracticeExercise({
    step: challenge,
    calculateXp: calculateExerciseXp,
    onSolved: (attempt) => dispatch(grantRewards(createChallengeAward(challenge.id, attempt))),
  });
  return (
    <ExerciseView
      exercise={exercise}
      host={host}
      onSkip={navigation.goBack}
      editorHeader={<LessonLinks lessonIds={challenge.lessonIds} />}
    />
  );
}
