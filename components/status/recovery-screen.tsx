import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { TechnicalDetails } from '@/components/ui/technical-details';

const FAILURES = {
  render_error: {
    title: 'Something went wrong',
    message: 'That was Snakelet’s fault, not yours. Your progress and code are safe.',
  },
  storage_unavailable: {
    title: 'Your data couldn’t be opened',
    message: 'Nothing has been deleted. Check that the phone has free space, then try again.',
  },
  newer_format: {
    title: 'Please update Snakelet',
    message:
      'Your data was saved by a newer version of the app. It’s untouched, and will open once you update.',
  },
};

export interface AppFailure {
  kind: keyof typeof FAILURES;
  error: unknown;
}

/** On Hermes, a stack starts with the error's name and message. */
function formatError(error: unknown): string {
  return error instanceof Error && error.stack ? error.stack : String(error);
}

export function RecoveryScreen({
  failure,
  onRetry,
}: {
  failure: AppFailure;
  onRetry: () => void;
}): ReactNode {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <Screen>
      <Header title="Snakelet" />
      <ScreenBody hasBottomInset>
        <EmptyState pose="worried" {...FAILURES[failure.kind]}>
          <Button label="Try again" tone="primary" onPress={onRetry} />
          <TechnicalDetails text={formatError(failure.error)} />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
