import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import type { ColorName } from '@/constants/colors';
import { useDelayedFlag } from '@/hooks/use-delayed-flag';
import type { IconName } from '@/types/icon';
import type { PythonError } from '@/types/python';

import type { PythonRun } from './use-python-run';

interface StatusAppearance {
  text: string;
  icon: IconName;
  color: ColorName;
}

function describeError(error: PythonError | null): string {
  if (error?.module) return `Error in ${error.module.path}`;
  return error?.line ? `Error on line ${error.line}` : 'Error';
}

function getStatusAppearance({ phase, result }: PythonRun): StatusAppearance | null {
  if (phase === 'running') return { text: 'Running', icon: 'play', color: 'consoleSecondary' };
  if (phase === 'awaitingInput') {
    return { text: 'Waiting for you', icon: 'chatbubble-ellipses', color: 'reward' };
  }
  switch (result?.status) {
    case 'completed':
      return { text: 'Finished', icon: 'checkmark-circle', color: 'consoleText' };
    case 'timeout':
      return { text: 'Time limit', icon: 'timer', color: 'consoleError' };
    case 'output_limit':
      return { text: 'Output limit', icon: 'stop-circle', color: 'consoleError' };
    case 'error':
      if (result.error?.typeName === 'SystemExit') {
        return { text: 'Exited', icon: 'stop-circle', color: 'consoleSecondary' };
      }
      return { text: describeError(result.error), icon: 'alert-circle', color: 'consoleError' };
    default:
      return null;
  }
}

export function RunStatus({ run }: { run: PythonRun }): ReactNode {
  const isRunning = run.phase === 'running';
  const isSlow = useDelayedFlag(isRunning);
  const appearance = isRunning && !isSlow ? null : getStatusAppearance(run);
  return (
    appearance && (
      <Row gap="xs" style={styles.shrinkable}>
        <Icon name={appearance.icon} size={14} color={appearance.color} />
        <AppText
          variant="label"
          color={appearance.color}
          numberOfLines={1}
          isScaleCapped
          style={styles.shrinkable}
        >
          {appearance.text}
        </AppText>
      </Row>
    )
  );
}

const styles = StyleSheet.create({ shrinkable: { flexShrink: 1 } });
