import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/layout';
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
        <IconTile accentColor={colors.reward} size={44}>
          <AppText aria-hidden variant="heading" color="onAccent" allowFontScaling={false}>
            {level}
          </AppText>
        </IconTile>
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
