import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { CelebrationToast } from '@/components/celebration/celebration-toast';
import { ErrorBoundary } from '@/components/status/error-boundary';
import { useServices } from '@/hooks/use-services';
import { useAppSelector } from '@/hooks/use-store';
import { selectSettings } from '@/store/selectors';
import { selectIsDeletionPending } from '@/store/slices/device-status';

import { RootNavigator } from './root-navigator';
import { ThemeProvider } from './theme-provider';
import { useAppLifecycle } from './use-app-lifecycle';
import { useClockTimer } from './use-clock-timer';

export function LoadedApp(): ReactNode {
  const { pythonRunner, PythonHost } = useServices();
  const settings = useAppSelector(selectSettings);
  const isDeletionPending = useAppSelector(selectIsDeletionPending);
  useAppLifecycle();
  useClockTimer();

  // Effects run after the first screen has rendered, so Python's start-up does not delay it.
  useEffect(() => {
    SplashScreen.hide();
    pythonRunner.start();
  }, [pythonRunner]);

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
