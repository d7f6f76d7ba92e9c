import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CodeCard } from '@/components/markdown/code-card';
import { BEVEL_TONES } from '@/components/ui/bevel-pressable';
import { OUTLINE_WIDTH, RADIUS } from '@/constants/theme';
import { GAP } from '@/domain/quiz/quiz-program';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

import { GapCode } from './gap-code';
import type { ChoiceState } from './quiz-choice';

interface ChoiceCodeProps {
  code: string;
  /** The text of the selected choice. */
  filler?: string;
  state?: ChoiceState;
}

/** The code of a multiple-choice quiz. If it has a gap, `filler` appears there. */
export function ChoiceCode({ code, filler, state = 'neutral' }: ChoiceCodeProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  if (!code.includes(GAP)) return <CodeCard code={code} hasLineNumbers />;

  const { face, bevel } = BEVEL_TONES[state];
  const filledStyle = { backgroundColor: colors[face], borderColor: colors[bevel] };
  return (
    <GapCode
      code={code}
      fillers={[filler]}
      renderGap={(_gapIndex, fillerText) =>
        fillerText ? (
          <View style={[styles.gap, filledStyle]}>{fillerText}</View>
        ) : (
          <View accessible role="img" aria-label="Gap" style={[styles.gap, styles.emptyGap]} />
        )
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  gap: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: 32,
    marginVertical: 2,
    paddingHorizontal: 6,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADIUS.sm + OUTLINE_WIDTH,
  },
  emptyGap: { width: 56, borderStyle: 'dashed', borderColor: colors.textSecondary },
}));
