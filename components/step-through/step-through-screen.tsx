import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { ConsolePane } from '@/components/console/console-pane';
import { usePythonRun } from '@/components/console/use-python-run';
import { CloseButton, SearchButton } from '@/components/navigation/header-buttons';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useDelayedFlag } from '@/hooks/use-delayed-flag';
import type { ScreenProps } from '@/types/navigation';

import { TracePlayer } from './trace-player';

/** Records one run, asking for its input, and then plays the recording. */
export function StepThroughScreen({ route, navigation }: ScreenProps<'StepThrough'>): ReactNode {
  const { code, options } = route.params;
  const run = usePythonRun();
  const isSlow = useDelayedFlag(run.isActive);
  const trace = run.result?.trace;
  const hasSteps = trace?.steps.some((step) => step.event === 'line') ?? false;

  const startRecording = useEffectEvent(() => run.start(code, { ...options, shouldTrace: true }));
  useEffect(() => {
    startRecording();
  }, []);

  return (
    <Screen>
      <Header
        title="Step through"
        leading={<CloseButton label="Close step through" />}
        trailing={<SearchButton />}
      />
      {run.result && trace && hasSteps && (
        <TracePlayer
          code={code}
          trace={trace}
          result={run.result}
          transcript={run.chunks.map(({ text }) => text).join('')}
        />
      )}
      {!hasSteps && (isSlow || run.result) && (
        <>
          <ConsolePane run={run} />
          <Footer>
            <AppText variant="caption" color="textSecondary" isCentered isScaleCapped>
              {run.isActive
                ? 'Recording. When the program ends, you can step through it.'
                : 'No steps were recorded, so there is nothing to step through yet.'}
            </AppText>
            {!run.isActive && (
              <Button label="Back to my code" tone="primary" onPress={navigation.goBack} />
            )}
          </Footer>
        </>
      )}
    </Screen>
  );
}
