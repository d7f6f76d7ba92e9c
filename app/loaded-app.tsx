import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { CelebrationToast } from '@/components/celebration/celebration-toast';
import { ErrorBoundary } from '@/components/status/error-boundary';
import { StorageBanner } from '@/components/status/storage-banner';
import { useServices } from '@/hooks/use-services';
import { useAppSelector } from '@/hooks/use-store';
import { selectSettings } from '@/store/selectors';

import { RootNavigator } from './root-navigator';
import { ThemeProvider } from './theme-provider';
import { useAppLifecycle } from './use-app-lifecycle';
import { useClockTimer } from './use-clock-timer';

export function LoadedApp(): ReactNode {
  const { pythonRunner, PythonHost } = useServices();
  const settings = useAppSelector(selectSettings);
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
        <StorageBanner>
          <RootNavigator isOnboarded={settings.onboarded} />
        </StorageBanner>
        <CelebrationToast />
      </ErrorBoundary>
      <PythonHost />
    </ThemeProvider>
  );
}
