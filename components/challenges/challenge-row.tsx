import type { ReactNode } from 'react';

import { LevelMeter } from '@/components/ui/level-meter';
import { ListRow } from '@/components/ui/list-row';
import { PixelIcon } from '@/components/ui/pixel-icon';
import { CHALLENGE_DIFFICULTIES } from '@/constants/challenges';
import type { ChallengeStatus } from '@/domain/practice/challenges';

import { describeChallenge } from './describe-challenge';

interface ChallengeRowProps {
  challenge: ChallengeStatus;
  onOpen: (challengeId: string) => void;
}

export function ChallengeRow({ challenge, onOpen }: ChallengeRowProps): ReactNode {
  const description = describeChallenge(challenge);
  return (
    <ListRow
      label={`${challenge.title}, ${description}`}
      title={challenge.title}
      subtitle={description}
      leading={<PixelIcon name="gem" size={32} isLocked={challenge.state !== 'solved'} />}
      trailing={
        <LevelMeter
          level={CHALLENGE_DIFFICULTIES.indexOf(challenge.difficulty) + 1}
          maxLevel={CHALLENGE_DIFFICULTIES.length}
          color="reward"
        />
      }
      onPress={() => onOpen(challenge.id)}
    />
  );
}
