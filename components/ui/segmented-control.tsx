import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import { playSelectionHaptic } from '@/services/haptics';

import { AppText } from './app-text';
import { Row } from './layout';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  /** Shown above `label`. */
  image?: ReactNode;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: SegmentOption<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} gap="xs" style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onSelect(option.value);
            }}
            style={({ pressed }) => [
              styles.segment,
              pressed && styles.pressed,
              isSelected && styles.selected,
            ]}
          >
            {option.image}
            <AppText variant="strong" color={isSelected ? 'onAccent' : 'text'} isScaleCapped>
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { padding: SPACING.sm },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.sm,
    borderRadius: 8,
  },
  pressed: { backgroundColor: colors.surfaceSelected },
  selected: { backgroundColor: colors.primary },
}));
