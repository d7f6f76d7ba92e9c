import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CodeText } from '@/components/code/code-text';
import { WrappedCode } from '@/components/code/wrapped-code';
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
  /** Set when `spans` is what a program prints, which is not highlighted as code. */
  isOutput: boolean;
  state: ChoiceState;
  /** Without it the choice is disabled. */
  onSelect?: () => void;
}

export function QuizChoice({
  index,
  spans,
  isOutput,
  state,
  onSelect,
}: QuizChoiceProps): ReactNode {
  const { colors } = useTheme();
  const marker = MARKERS[state];
  return (
    <BevelPressable
      role="radio"
      aria-label={joinSpanText(spans)}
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
      <ChoiceText spans={spans} isOutput={isOutput} />
    </BevelPressable>
  );
}

function ChoiceText({ spans, isOutput }: Pick<QuizChoiceProps, 'spans' | 'isOutput'>): ReactNode {
  if (spans.some((span) => span.style !== 'code'))
    return <InlineText spans={spans} style={styles.text} />;
  const text = joinSpanText(spans).trimEnd();
  return isOutput ? (
    <CodeText variant="code" style={styles.text}>
      {text}
    </CodeText>
  ) : (
    <WrappedCode code={text} variant="code" />
  );
}

const styles = StyleSheet.create({
  face: {
    justifyContent: 'flex-start',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 30,
    height: 30,
    borderRadius: 8,
  },
  text: { flex: 1 },
});
