import { useSyncExternalStore, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { TechnicalDetailsCard } from '@/components/ui/technical-details';
import { findStartFailureCause, type StartFailureCause } from '@/domain/start-failure';
import { useOverlay } from '@/hooks/use-overlay';
import { useServices } from '@/hooks/use-services';
import type { PythonRunner } from '@/types/python';

import { PYTHON_FAILURE_MESSAGE } from './run-messages';

const CAUSE_MESSAGES: Record<StartFailureCause, string> = {
  lockdown_mode:
    'Lockdown Mode is blocking it. In the Settings app, open Privacy & Security › Lockdown Mode › Configure Web Browsing, and switch Snakelet off.',
  outdated_web_view:
    'Android System WebView is too old. Update it and Google Chrome in the Play Store, then open Snakelet again.',
};

/** The notice also appears in a footer, which must leave room for its buttons. */
const MAX_WINDOW_HEIGHT_RATIO = 0.6;

/** `runner` defaults to the one that runs programs. */
export function PythonFailureNotice({ runner }: { runner?: PythonRunner }): ReactNode {
  const services = useServices();
  const pythonRunner = runner ?? services.pythonRunner;
  const { height } = useWindowDimensions();
  const failure = useSyncExternalStore(pythonRunner.subscribe, pythonRunner.getFailure);
  const detailsSheet = useOverlay();
  if (!failure) return null;

  const { reason, environment } = failure;
  const cause = environment && findStartFailureCause(environment);
  return (
    <ScrollView
      nestedScrollEnabled
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      style={{ maxHeight: height * MAX_WINDOW_HEIGHT_RATIO }}
    >
      <Notice tone="error" message={PYTHON_FAILURE_MESSAGE}>
        {cause && <AppText variant="caption">{CAUSE_MESSAGES[cause]}</AppText>}
        <Row isJustified shouldWrap>
          <Chip label="Details" onPress={() => detailsSheet.open()} />
          <Chip label="Retry" onPress={() => pythonRunner.start()} />
        </Row>
      </Notice>
      <Sheet title="Details" isVisible={detailsSheet.isVisible} onClose={detailsSheet.close}>
        <TechnicalDetailsCard
          text={environment ? `${reason}\n\n${environment.userAgent}` : reason}
        />
      </Sheet>
    </ScrollView>
  );
}
