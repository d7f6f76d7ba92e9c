import partition from 'lodash/partition';
import type { ReactNode } from 'react';

import { PictureView } from '@/components/drawing/picture-view';
import { InputFileChips } from '@/components/files/file-chips';
import { CodeCard } from '@/components/markdown/code-card';
import { Markdown } from '@/components/markdown/markdown';
import { AppText } from '@/components/ui/app-text';
import { Column, Row } from '@/components/ui/layout';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useReferenceLinks } from '@/hooks/use-reference-links';
import type { Step } from '@/types/content';

const KIND_LABELS = { text: 'Learn', code: 'Example', quiz: 'Quiz', exercise: 'Exercise' };

interface StepContentProps {
  step: Step;
  /** Defaults to the name of the step's kind. */
  label?: string;
  badge?: ReactNode;
  /** Shown after the body and before the mascot's tip. */
  children?: ReactNode;
}

/** The read-only part of any step, as siblings for the parent to space. */
export function StepContent({
  step,
  label = KIND_LABELS[step.kind],
  badge,
  children,
}: StepContentProps): ReactNode {
  const [tips, blocks] = partition(step.body, (block) => block.kind === 'tip');
  const resolveCodeLink = useReferenceLinks(step.id);
  useAnnouncement(`${label}: ${step.title}`);
  return (
    <>
      <Column gap="xs">
        <Row isJustified>
          <AppText variant="label" color="textSecondary">
            {label}
          </AppText>
          {badge}
        </Row>
        <AppText role="heading" variant={step.kind === 'exercise' ? 'title' : 'display'}>
          {step.title}
        </AppText>
      </Column>
      <Markdown blocks={blocks} resolveCodeLink={resolveCodeLink} />
      <InputFileChips inputFiles={step.inputFiles} />
      {step.kind === 'code' && (
        <CodeCard
          code={step.code}
          output={step.expectedOutput}
          errorText={step.expectedError}
          hasLineNumbers
        />
      )}
      {step.picture && <PictureView picture={step.picture} />}
      {children}
      <Markdown blocks={tips} resolveCodeLink={resolveCodeLink} />
    </>
  );
}
