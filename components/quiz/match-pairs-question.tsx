import isEqual from 'lodash/isEqual';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CodeText } from '@/components/code/code-text';
import { WrappedCode } from '@/components/code/wrapped-code';
import { CodeCard } from '@/components/markdown/code-card';
import { BevelPressable } from '@/components/ui/bevel-pressable';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Mascot } from '@/components/ui/mascot';
import { SPACING } from '@/constants/theme';
import { shuffleUnsolved } from '@/domain/quiz/selection';
import { useDelayedFlag } from '@/hooks/use-delayed-flag';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import type { MatchPairsQuiz } from '@/types/content';

import type { QuestionProps } from './question-props';
import type { ChoiceState } from './quiz-choice';

/** Longer texts need the small font to fit half of a 320 pt window. */
const MAX_REGULAR_TEXT_LENGTH = 13;
const MAX_LINES_WITH_MASCOT = 1;

type Side = 'expression' | 'result';

/** A tap on one tile of each side, in either order, proposes a pair. */
export function MatchPairsQuestion({
  quiz,
  selection,
  state,
  answerRef,
  onChange,
}: QuestionProps<MatchPairsQuiz>): ReactNode {
  const isShortWindow = useIsShortWindow();
  const hasFreeSpace =
    !isShortWindow && (quiz.code ?? '').split('\n').length <= MAX_LINES_WITH_MASCOT;
  const pairIndexes = [...quiz.pairs.keys()];
  const [shuffledOrder] = useState(() =>
    shuffleUnsolved(pairIndexes, (order) => isEqual(order, pairIndexes)),
  );
  // A finished board is read row by row, so each result moves beside its expression.
  const resultOrder = state === 'correct' ? pairIndexes : shuffledOrder;
  const [firstTile, setFirstTile] = useState<Partial<Record<Side, number>>>({});
  const canDismissFeedback = useDelayedFlag(state === 'incorrect');
  const matches = pairIndexes.map((index) => (selection[index] === index ? index : null));
  const hasLongText = quiz.pairs.some(
    ({ expression, result }) =>
      Math.max(expression.length, result.length) > MAX_REGULAR_TEXT_LENGTH,
  );

  function selectTile(side: Side, pairIndex: number): void {
    // The second tap of a double tap would dismiss the feedback on a wrong pair.
    if (state === 'incorrect' && !canDismissFeedback) return;
    const tiles = { ...firstTile, [side]: pairIndex };
    const { expression, result } = tiles;
    const isPair = expression !== undefined && result !== undefined;
    setFirstTile(isPair ? {} : tiles);
    onChange?.(matches.map((match, index) => (isPair && index === expression ? result : match)));
  }

  function getTileState(side: Side, pairIndex: number): ChoiceState {
    if (matches.includes(pairIndex)) return 'correct';
    if (firstTile[side] === pairIndex) return 'selected';
    const isProposed =
      side === 'result' ? selection.includes(pairIndex) : typeof selection[pairIndex] === 'number';
    return isProposed ? 'incorrect' : 'neutral';
  }

  function renderTile(side: Side, pairIndex: number): ReactNode {
    const text = quiz.pairs[pairIndex]?.[side] ?? '';
    const tileState = getTileState(side, pairIndex);
    const isMatched = tileState === 'correct';
    const variant = hasLongText ? 'codeSmall' : 'code';
    return (
      <BevelPressable
        key={pairIndex}
        role="radio"
        aria-label={isMatched ? `${text}, matched` : text}
        aria-checked={tileState !== 'neutral'}
        tone={tileState}
        disabled={!onChange || isMatched}
        onPress={() => selectTile(side, pairIndex)}
        style={[styles.tile, isShortWindow && styles.shortTile]}
        faceStyle={styles.tileFace}
      >
        {side === 'expression' ? (
          <WrappedCode code={text} variant={variant} />
        ) : (
          <CodeText variant={variant} style={styles.result}>
            {text}
          </CodeText>
        )}
        {isMatched && (
          <View style={styles.matchIcon}>
            <Icon name="checkmark" size={14} color="successText" />
          </View>
        )}
      </BevelPressable>
    );
  }

  return (
    <>
      {quiz.code !== undefined && <CodeCard code={quiz.code} />}
      {hasFreeSpace && state === 'selected' && (
        <View style={styles.mascot}>
          <Mascot pose="thinking" size={96} />
        </View>
      )}
      <View ref={answerRef} collapsable={false} style={styles.board}>
        <Column role="radiogroup" aria-label="Code" gap="sm" style={styles.side}>
          {pairIndexes.map((pairIndex) => renderTile('expression', pairIndex))}
        </Column>
        <Column role="radiogroup" aria-label="Results" gap="sm" style={styles.side}>
          {resultOrder.map((pairIndex) => renderTile('result', pairIndex))}
        </Column>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  mascot: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  board: { flexDirection: 'row', gap: SPACING.sm, marginTop: 'auto' },
  side: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
  tile: { flexGrow: 1, minHeight: 60 },
  shortTile: { minHeight: 48 },
  tileFace: { paddingHorizontal: 6 },
  result: { flexShrink: 1 },
  matchIcon: { position: 'absolute', top: 0, right: 2 },
});
