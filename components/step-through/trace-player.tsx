import { useState, type ReactNode } from 'react';

import { ErrorCard } from '@/components/console/error-card';
import { OutputPanel } from '@/components/console/output-panel';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Footer } from '@/components/ui/footer';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { ScreenBody } from '@/components/ui/screen';
import { takeOutputEnd } from '@/domain/console/output-excerpt';
import { formatCount } from '@/domain/format-count';
import { describeFrames } from '@/domain/trace/variable-groups';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { ExecutionTrace, RunResult, TraceStep } from '@/types/python';

import { FrameCard } from './frame-card';
import { StepSlider } from './step-slider';
import { TraceCode } from './trace-code';

interface TracePlayerProps {
  code: string;
  trace: ExecutionTrace;
  result: RunResult;
  transcript: string;
}

function describeStep({ event, line, frames, resultText }: TraceStep): string {
  switch (event) {
    case 'line':
      return `Line ${line} is about to run`;
    case 'return':
      return `${frames[frames.length - 1]?.functionName} returns ${resultText}`;
    case 'exception':
      return `Line ${line} raised ${resultText}`;
    case 'end':
      return 'The program has ended';
  }
}

export function TracePlayer({ code, trace, result, transcript }: TracePlayerProps): ReactNode {
  const { steps } = trace;
  const [stepIndex, setStepIndex] = useState(0);
  const step = steps[stepIndex];
  useAnnouncement(step ? describeStep(step) : null);
  if (!step) throw new Error(`stepIndex ${stepIndex} is outside a trace of ${steps.length} steps`);
  const [currentFrame, ...suspendedFrames] = describeFrames(step, steps[stepIndex - 1]);
  const isLastStep = stepIndex === steps.length - 1;

  return (
    <>
      <TraceCode code={code} step={step} caption={describeStep(step)} />
      <ScreenBody>
        {isLastStep && trace.isTruncated && (
          <Notice
            tone="info"
            message={`The recording stops here, at its limit of ${formatCount(steps.length, 'step')}. The program carried on.`}
          />
        )}
        {isLastStep && <ErrorCard result={result} code={code} />}
        {currentFrame && <FrameCard frame={currentFrame} isSuspended={false} />}
        <Card isFlush role="region" aria-label="Output so far">
          <OutputPanel text={takeOutputEnd(transcript.slice(0, step.outputLength).trimEnd())} />
        </Card>
        {suspendedFrames.map((frame, index) => (
          <FrameCard key={index} frame={frame} isSuspended />
        ))}
      </ScreenBody>
      <Footer>
        <StepSlider stepIndex={stepIndex} stepCount={steps.length} onChange={setStepIndex} />
        <Row>
          <Button
            label="Back"
            isFlexible
            isDisabled={stepIndex === 0}
            onPress={() => setStepIndex(stepIndex - 1)}
          />
          <Button
            label="Next"
            tone="primary"
            isFlexible
            isDisabled={isLastStep}
            onPress={() => setStepIndex(stepIndex + 1)}
          />
        </Row>
      </Footer>
    </>
  );
}
