import takeRightWhile from 'lodash/takeRightWhile';
import { Fragment, useState, type ReactNode } from 'react';

import { StepHeader } from '@/components/step/step-header';
import type { StepHost } from '@/components/step/step-host';

import { loadPracticeItem, type PracticeItem } from './load-practice-item';

/** The first try at one item of a session. */
export interface ItemResult {
  itemId: string;
  isCorrect: boolean;
  xp: number;
}

export interface SessionItemProps<Step = PracticeItem['step']> {
  step: Step;
  host: StepHost;
  /** Undefined until the first try. */
  result: ItemResult | undefined;
  /** The correct first tries since the last incorrect one, including `result`. */
  consecutiveCorrectCount: number;
  onResult: (result: ItemResult) => void;
}

interface PracticeSessionProps {
  /** Such as "Drill". */
  name: string;
  itemIds: string[];
  renderItem: (props: SessionItemProps) => ReactNode;
  renderSummary: (results: ItemResult[]) => ReactNode;
}

/** Pages through `itemIds` and collects their results. A skipped item has no result. */
export function PracticeSession({
  name,
  itemIds,
  renderItem,
  renderSummary,
}: PracticeSessionProps): ReactNode {
  const [itemIndex, setItemIndex] = useState(0);
  const [results, setResults] = useState<ItemResult[]>([]);
  const itemId = itemIds[itemIndex];
  if (itemId === undefined) return renderSummary(results);

  const { step, moduleTitle } = loadPracticeItem(itemId);
  const result = results.find((candidate) => candidate.itemId === itemId);
  const host: StepHost = {
    header: (
      <StepHeader
        closeLabel={`Close ${name.toLowerCase()}`}
        stepIndex={itemIndex}
        stepCount={itemIds.length}
        finishedCount={result ? itemIndex + 1 : itemIndex}
        previousFinishedCount={itemIndex}
      />
    ),
    label: `${name} · ${moduleTitle}`,
    continueLabel: itemIndex === itemIds.length - 1 ? 'Finish' : 'Continue',
    onContinue: () => setItemIndex(itemIndex + 1),
  };
  return (
    <Fragment key={itemId}>
      {renderItem({
        step,
        host,
        result,
        consecutiveCorrectCount: takeRightWhile(results, 'isCorrect').length,
        onResult: (newResult) => setResults([...results, newResult]),
      })}
    </Fragment>
  );
}
