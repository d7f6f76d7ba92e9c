import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { DoubleTapGuard } from '@/components/ui/double-tap-guard';
import { Row } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import type { OverlayController } from '@/hooks/use-overlay';

import { HintPager } from './hint-pager';
import { LinePuzzleFooter, LinePuzzlePage } from './line-puzzle-page';
import { SolutionComparison } from './solution-comparison';
import type { Exercise } from './use-exercise';
import { useLinePuzzle } from './use-line-puzzle';

const PAGE_TITLES = { hints: 'Hints', puzzle: 'Order the lines', solution: 'Solution' };
export type HelpPage = keyof typeof PAGE_TITLES;

interface HelpSheetProps {
  sheet: OverlayController<HelpPage>;
  exercise: Exercise;
}

/** Hints, and after the last one the line puzzle and the solution. */
export function HelpSheet({ sheet, exercise }: HelpSheetProps): ReactNode {
  const { step, attempt, passedCode } = exercise;
  const page = sheet.content ?? 'hints';
  const puzzle = useLinePuzzle(exercise, sheet.close);

  function submitSolution(): void {
    sheet.close();
    exercise.replaceCode(step.solution, 'The solution replaced your code.');
    exercise.checkCode(step.solution);
  }

  const footers: Record<HelpPage, ReactNode> = {
    hints: <HintActions sheet={sheet} exercise={exercise} hasPuzzle={puzzle !== null} />,
    puzzle: puzzle && <LinePuzzleFooter controller={puzzle} />,
    solution: !attempt.passed && (
      <DoubleTapGuard gap="sm">
        <Button label="I’ll type it myself" isCompact onPress={sheet.close} />
        <Button label="Use this solution" tone="primary" onPress={submitSolution} />
      </DoubleTapGuard>
    ),
  };

  return (
    <Sheet
      title={PAGE_TITLES[page]}
      isVisible={sheet.isVisible}
      onClose={sheet.close}
      footer={footers[page]}
    >
      {page === 'hints' && (
        <HintPager key={attempt.hintsUsed} hints={step.hints} revealedCount={attempt.hintsUsed} />
      )}
      {page === 'puzzle' && puzzle && <LinePuzzlePage controller={puzzle} />}
      {page === 'solution' && (
        <SolutionComparison step={step} learnerCode={attempt.passed ? passedCode : null} />
      )}
    </Sheet>
  );
}

function HintActions({
  sheet,
  exercise,
  hasPuzzle,
}: HelpSheetProps & { hasPuzzle: boolean }): ReactNode {
  const { step, attempt, nextHintCostXp, xpWithSolution } = exercise;

  function revealSolution(page: HelpPage): void {
    exercise.revealSolution();
    sheet.open(page);
  }

  return (
    <DoubleTapGuard key={attempt.hintsUsed} gap="sm">
      {attempt.hintsUsed < step.hints.length ? (
        <Button
          label={nextHintCostXp > 0 ? `Next hint (−${nextHintCostXp} XP)` : 'Next hint'}
          isCompact
          onPress={() => exercise.revealHint(attempt.hintsUsed + 1)}
        />
      ) : (
        <>
          <AppText variant="caption" color="textSecondary" isCentered isScaleCapped>
            {xpWithSolution === 0
              ? 'Still stuck?'
              : `Still stuck? You can get more help and earn ${xpWithSolution} XP.`}
          </AppText>
          <Row gap="sm" shouldWrap>
            {hasPuzzle && (
              <Button
                label="Order the lines"
                isCompact
                isFlexible
                onPress={() => revealSolution('puzzle')}
              />
            )}
            <Button
              label="Show solution"
              isCompact
              isFlexible
              onPress={() => revealSolution('solution')}
            />
          </Row>
        </>
      )}
      <Button label="Back to my code" tone="primary" onPress={sheet.close} />
    </DoubleTapGuard>
  );
}
