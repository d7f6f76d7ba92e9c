import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { CelebrationToast } from '@/components/celebration/celebration-toast';
import { ErrorBoundary } from '@/components/status/error-boundary';
import { useServices } from '@/hooks/use-services';
import { useAppSelector } from '@/hooks/use-store';
import { selectSettings } from '@/store/selectors';
import { selectIsDeletionPending } from '@/store/slices/device-status';

import { loadDeferredScreens } from './load-screens';
import { RootNavigator } from './root-navigator';
import { ThemeProvider } from './theme-provider';
import { useAppLifecycle } from './use-app-lifecycle';
import { useClockTimer } from './use-clock-timer';

/** Runs `work` after the frame that shows the current commit, and returns a cancel function. */
function runAfterFrame(work: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frameId = requestAnimationFrame(() => (timer = setTimeout(work, 0)));
  return () => {
    cancelAnimationFrame(frameId);
    clearTimeout(timer);
  };
}

export function LoadedApp({ onFirstFrame }: { onFirstFrame: () => void }): ReactNode {
  const { pythonRunner, PythonHost } = useServices();
  const settings = useAppSelector(selectSettings);
  const isDeletionPending = useAppSelector(selectIsDeletionPending);
  useAppLifecycle();
  useClockTimer();

  useEffect(() => {
    SplashScreen.hide();
    return runAfterFrame(() => {
      onFirstFrame();
      pythonRunner.start();
      loadDeferredScreens();
    });
  }, [onFirstFrame, pythonRunner]);

  return (
    <ThemeProvider settings={settings}>
      <ErrorBoundary>
        {/* The welcome screen confirms "Delete all data", so it waits for storage. */}
        <RootNavigator isOnboarded={settings.onboarded || isDeletionPending} />
        <CelebrationToast />
      </ErrorBoundary>
      <PythonHost />
    </ThemeProvider>
  );
}
