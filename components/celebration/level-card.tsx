import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { PixelIcon } from '@/components/ui/pixel-icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { useAppSelector } from '@/hooks/use-store';
import { useTheme } from '@/hooks/use-theme';
import { selectLevelProgress } from '@/store/selectors';

export function LevelCard(): ReactNode {
  const { colors } = useTheme();
  const { level, remainingXp, fraction } = useAppSelector(selectLevelProgress);
  return (
    <Card>
      <Row>
        <PixelIcon name="star" size={48} />
        <Column gap="sm" isFlexible>
          <Row gap="none" isJustified shouldWrap>
            <AppText variant="strong">{`Level ${level}`}</AppText>
            <AppText
              variant="caption"
              color="textSecondary"
            >{`${remainingXp} XP to level ${level + 1}`}</AppText>
          </Row>
          <ProgressBar
            label={`Progress to level ${level + 1}`}
            fraction={fraction}
            accentColor={colors.reward}
          />
        </Column>
      </Row>
    </Card>
  );
}
