import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { MIN_TOUCH_SIZE, OUTLINE_WIDTH, RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import { playSelectionHaptic } from '@/services/haptics';

import { AppText } from './app-text';
import { Row } from './layout';

interface FilterChipsProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** A row of pills, of which exactly one is selected. */
export function FilterChips<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: FilterChipsProps<Value>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={label} gap="xs" shouldWrap>
      {options.map((option) => (
        <FilterChip
          key={option.label}
          label={option.label}
          isSelected={option.value === selectedValue}
          onPress={() => {
            playSelectionHaptic();
            onSelect(option.value);
          }}
        />
      ))}
    </Row>
  );
}

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function FilterChip({ label, isSelected, onPress }: FilterChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.chip,
        pressed && styles.pressed,
        isSelected && styles.selected,
      ]}
    >
      <AppText variant="captionStrong" color={isSelected ? 'onAccent' : 'text'} isScaleCapped>
        {label}
      </AppText>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 5,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADIUS.pill,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.surfaceSelected },
  selected: { borderColor: colors.onAccent, backgroundColor: colors.primary },
}));
