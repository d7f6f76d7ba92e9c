import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ReminderSetting } from '@/components/settings/reminder-setting';
import { ThemeSetting } from '@/components/settings/theme-setting';
import { AppText } from '@/components/ui/app-text';
import { BevelPressable } from '@/components/ui/bevel-pressable';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/layout';
import { ListGroup } from '@/components/ui/list-group';
import { ACCENT_COLORS } from '@/constants/colors';
import { DAILY_GOALS } from '@/constants/rewards';
import { CARD_PADDING, SPACING } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { curriculum } from '@/services/curriculum';
import { playSelectionHaptic } from '@/services/haptics';
import { selectSettings } from '@/store/selectors';
import { changeDailyGoal } from '@/store/thunks/rewards';

const FEATURES = [
  {
    icon: 'book',
    accentColor: ACCENT_COLORS.blue,
    title: `${curriculum.lessons.length} short lessons`,
    description: 'From your first line to whole projects',
  },
  {
    icon: 'terminal',
    accentColor: ACCENT_COLORS.green,
    title: 'Real Python in your pocket',
    description: 'Run your own code, even with no signal',
  },
  {
    icon: 'shield-checkmark',
    accentColor: ACCENT_COLORS.orange,
    title: 'Completely private',
    description: 'No account, no ads, nothing collected',
  },
] as const;

function Description({ title, description }: { title: string; description: string }): ReactNode {
  return (
    <Column gap="none" isFlexible>
      <AppText variant="strong">{title}</AppText>
      <AppText variant="caption" color="textSecondary">
        {description}
      </AppText>
    </Column>
  );
}

export function FeatureList(): ReactNode {
  return (
    <Card>
      {FEATURES.map(({ icon, accentColor, title, description }) => (
        <Row key={title}>
          <IconTile icon={icon} accentColor={accentColor} size={44} />
          <Description title={title} description={description} />
        </Row>
      ))}
    </Card>
  );
}

export function GoalOptions(): ReactNode {
  const dispatch = useAppDispatch();
  const { dailyGoalXp } = useAppSelector(selectSettings);
  return (
    <Column role="radiogroup" aria-label="Daily goal">
      {DAILY_GOALS.map(({ xp, title, description }) => {
        const isSelected = xp === dailyGoalXp;
        return (
          <BevelPressable
            key={xp}
            role="radio"
            aria-label={`${title}, ${xp} XP`}
            aria-checked={isSelected}
            tone={isSelected ? 'selected' : 'neutral'}
            faceStyle={styles.option}
            onPress={() => {
              playSelectionHaptic();
              dispatch(changeDailyGoal(xp));
            }}
          >
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={26}
              color="link"
            />
            <Description title={title} description={description} />
            <AppText variant="strong">{`${xp} XP`}</AppText>
          </BevelPressable>
        );
      })}
    </Column>
  );
}

export function Preferences(): ReactNode {
  return (
    <ListGroup>
      <ThemeSetting />
      <ReminderSetting />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  option: { gap: SPACING.md, paddingHorizontal: CARD_PADDING, paddingVertical: 10 },
});
