import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { BevelPressable } from '@/components/ui/bevel-pressable';
import { Icon } from '@/components/ui/icon';
import { InlineText } from '@/components/ui/inline-text';
import { SPACING } from '@/constants/theme';
import { joinSpanText } from '@/domain/inline-spans';
import { useTheme } from '@/hooks/use-theme';
import type { InlineSpan } from '@/types/content';

const CHOICE_LETTERS = 'ABCD';
const MARKERS = {
  neutral: { color: 'track', icon: null },
  selected: { color: 'primary', icon: 'radio-button-on' },
  correct: { color: 'success', icon: 'checkmark' },
  incorrect: { color: 'danger', icon: 'close' },
} as const;

export type ChoiceState = keyof typeof MARKERS;

interface QuizChoiceProps {
  index: number;
  spans: InlineSpan[];
  state: ChoiceState;
  /** Without it the choice is disabled. */
  onSelect?: () => void;
}

export function QuizChoice({ index, spans, state, onSelect }: QuizChoiceProps): ReactNode {
  const { colors } = useTheme();
  const marker = MARKERS[state];
  const text = joinSpanText(spans);
  const isCode = spans.every((span) => span.style === 'code');
  return (
    <BevelPressable
      role="radio"
      aria-label={text}
      aria-checked={state !== 'neutral'}
      tone={state}
      disabled={!onSelect}
      onPress={onSelect}
      faceStyle={styles.face}
    >
      <View style={[styles.marker, { backgroundColor: colors[marker.color] }]}>
        {marker.icon ? (
          <Icon name={marker.icon} color="onAccent" />
        ) : (
          <AppText variant="strong" isScaleCapped>
            {CHOICE_LETTERS[index]}
          </AppText>
        )}
      </View>
      {isCode ? (
        <AppText variant="code" style={styles.text}>
          {text.trimEnd()}
        </AppText>
      ) : (
        <InlineText spans={spans} style={styles.text} />
      )}
    </BevelPressable>
  );
}

const styles = StyleSheet.create({
  face: { gap: SPACING.md, paddingHorizontal: SPACING.md, paddingVertical: 10 },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 30,
    height: 30,
    borderRadius: 8,
  },
  text: { flex: 1 },
});
