import type { ReactNode } from 'react';

import { CodeCard } from '@/components/markdown/code-card';
import { AppText } from '@/components/ui/app-text';
import { SectionHeader } from '@/components/ui/section-header';
import { findLongSharedPrefix } from '@/domain/exercise/shared-prefix';
import type { ExerciseStep } from '@/types/content';

interface SolutionComparisonProps {
  step: ExerciseStep;
  /** Shown under the reference solution once the exercise has passed. */
  learnerCode: string | null;
}

export function SolutionComparison({ step, learnerCode }: SolutionComparisonProps): ReactNode {
  const { length: omittedLength } = findLongSharedPrefix([
    step.solution,
    step.starterCode,
    learnerCode ?? step.solution,
  ]);
  return (
    <>
      {omittedLength > 0 && (
        <AppText variant="caption" color="textSecondary">
          The start of the program doesn’t change, so it’s left out here.
        </AppText>
      )}
      <SectionHeader title="One way to write it" />
      <CodeCard code={step.solution.slice(omittedLength)} />
      {learnerCode !== null && (
        <>
          <SectionHeader title="Your way" />
          <CodeCard code={learnerCode.slice(omittedLength)} />
        </>
      )}
    </>
  );
}
