import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OutputPanel } from '@/components/console/output-panel';
import { LineOrderBoard } from '@/components/step/line-order-board';
import { Card } from '@/components/ui/card';
import type { OrderLinesQuiz } from '@/types/content';

import type { QuestionProps } from './question-props';

export function OrderLinesQuestion({
  quiz,
  selection,
  state,
  answerRef,
  onChange,
}: QuestionProps<OrderLinesQuiz>): ReactNode {
  const { leadingLines, tiles, trailingLines } = quiz;
  return (
    <>
      <Card isFlush>
        <OutputPanel label="Should print" text={quiz.expectedOutput} />
      </Card>
      <View ref={answerRef} collapsable={false}>
        <LineOrderBoard
          puzzle={{ leadingLines, shuffledLines: tiles, trailingLines }}
          orderedIndexes={selection.filter((index) => index !== null)}
          tone={state === 'selected' ? 'neutral' : state}
          onChange={onChange}
        />
      </View>
    </>
  );
}
