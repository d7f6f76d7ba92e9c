import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { Row } from '@/components/ui/layout';
import { ScreenBody } from '@/components/ui/screen';
import type { Drawing } from '@/domain/drawing/recorder';
import { describeStep } from '@/domain/trace/describe-step';
import { describeFrames } from '@/domain/trace/variable-groups';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { OutputChunk } from '@/types/python';

import { FrameCard } from './frame-card';
import { StepSlider } from './step-slider';
import { TraceCode } from './trace-code';
import { TraceEnding, type Recording } from './trace-ending';
import { TraceOutput } from './trace-output';

interface TracePlayerProps extends Recording {
  chunks: OutputChunk[];
  drawing: Drawing | null;
}

export function TracePlayer({ code, trace, result, chunks, drawing }: TracePlayerProps): ReactNode {
  const { steps } = trace;
  const [stepIndex, setStepIndex] = useState(0);
  const [isOutputExpanded, setIsOutputExpanded] = useState(false);
  const step = steps[stepIndex];
  useAnnouncement(step ? describeStep(step) : null);
  if (!step) throw new Error(`stepIndex ${stepIndex} is outside a trace of ${steps.length} steps`);
  const frames = describeFrames(step, steps.slice(0, stepIndex));
  const isLastStep = stepIndex === steps.length - 1;
  const hasEnding = isLastStep && (trace.isTruncated || result.status !== 'completed');
  const previousStep = steps[stepIndex - 1];
  // The line that raised an uncaught exception stays marked above its explanation.
  const hasUncaughtException =
    step.event === 'end' && result.status === 'error' && previousStep?.event === 'exception';

  return (
    <>
      <TraceCode
        mainCode={code}
        modules={trace.modules}
        step={hasUncaughtException ? previousStep : step}
      />
      {!isOutputExpanded && (
        // The key resets the scroll offset, which brings the ending into view.
        <ScreenBody key={String(hasEnding)}>
          {hasEnding && <TraceEnding code={code} trace={trace} result={result} />}
          {frames.map((frame, index) => (
            <FrameCard key={index} frame={frame} isSuspended={index > 0} />
          ))}
        </ScreenBody>
      )}
      {(chunks.length > 0 || drawing) && (
        <TraceOutput
          chunks={chunks}
          drawing={drawing}
          step={step}
          isExpanded={isOutputExpanded}
          onToggle={() => setIsOutputExpanded(!isOutputExpanded)}
        />
      )}
      <Footer>
        <Row>
          <Button
            label="Back"
            icon="arrow-back"
            isLabelHidden
            isDisabled={stepIndex === 0}
            onPress={() => setStepIndex(stepIndex - 1)}
          />
          <StepSlider stepIndex={stepIndex} stepCount={steps.length} onChange={setStepIndex} />
          <Button
            label="Next"
            tone="primary"
            isDisabled={isLastStep}
            style={styles.nextButton}
            onPress={() => setStepIndex(stepIndex + 1)}
          />
        </Row>
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({ nextButton: { minWidth: '26%' } });
