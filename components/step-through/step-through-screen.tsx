import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ConsolePane } from '@/components/console/console-pane';
import { PYTHON_STARTING_MESSAGE } from '@/components/console/run-messages';
import { usePythonRun, type PythonRun } from '@/components/console/use-python-run';
import { CloseButton, SearchButton } from '@/components/navigation/header-buttons';
import { AppText } from '@/components/ui/app-text';
import { EmptyState } from '@/components/ui/empty-state';
import { Footer } from '@/components/ui/footer';
import { Header } from '@/components/ui/header';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { useDelayedFlag } from '@/hooks/use-delayed-flag';
import { useRunnerState } from '@/hooks/use-runner-state';
import type { ScreenProps } from '@/types/navigation';

import { NoStepsView } from './no-steps-view';
import { TracePlayer } from './trace-player';

const RECORDING_HINT = 'When the program ends, you can step through it.';

/** Records one run, and then plays the recording. */
export function StepThroughScreen({ route, navigation }: ScreenProps<'StepThrough'>): ReactNode {
  const { code, options, stdin } = route.params;
  const run = usePythonRun();
  const runnerState = useRunnerState();
  const isSlow = useDelayedFlag(run.isActive);
  const { result } = run;
  const isRetrying = result?.status === 'unavailable' && runnerState !== 'failed';
  const shouldRecord = run.phase === 'idle' || isRetrying;

  function startRecording(): void {
    run.start(code, { ...options, shouldTrace: true }, stdin);
  }

  const startPendingRecording = useEffectEvent(startRecording);
  useEffect(() => {
    if (shouldRecord) startPendingRecording();
  }, [shouldRecord]);

  return (
    <GestureHandlerRootView>
      <Screen>
        <Header
          title="Step through"
          leading={<CloseButton label="Close step through" />}
          trailing={<SearchButton />}
        />
        {isSlow && <RecordingView run={run} />}
        {result &&
          (result.trace?.steps.some((step) => step.event === 'line') ? (
            <TracePlayer
              code={code}
              trace={result.trace}
              result={result}
              chunks={run.chunks}
              drawing={run.drawing}
            />
          ) : (
            <NoStepsView
              code={code}
              result={result}
              onRetry={startRecording}
              onClose={navigation.goBack}
            />
          ))}
      </Screen>
    </GestureHandlerRootView>
  );
}

function RecordingView({ run }: { run: PythonRun }): ReactNode {
  const runnerState = useRunnerState();
  if (run.chunks.length === 0 && !run.isInteracting) {
    const title = runnerState === 'starting' ? PYTHON_STARTING_MESSAGE : 'Recording…';
    return (
      <ScreenBody hasBottomInset>
        <EmptyState pose="coding" title={title} message={RECORDING_HINT} />
      </ScreenBody>
    );
  }
  return (
    <>
      <ConsolePane run={run} />
      <Footer>
        <AppText variant="caption" color="textSecondary" isCentered isScaleCapped>
          Recording. {RECORDING_HINT}
        </AppText>
      </Footer>
    </>
  );
}
