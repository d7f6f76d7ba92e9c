import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { CONTENT_COLUMN, SPACING } from '@/constants/theme';

interface RunControlsProps {
  isRunning: boolean;
  onStep: () => void;
  onStop: () => void;
  onRun: () => void;
}

export function RunControls({ isRunning, onStep, onStop, onRun }: RunControlsProps): ReactNode {
  return (
    <Row gap="sm" style={styles.controls}>
      <Button label="Step" icon="footsteps" isCompact isFlexible onPress={onStep} />
      <Button
        label="Stop"
        icon="stop"
        isCompact
        isFlexible
        isDisabled={!isRunning}
        onPress={onStop}
      />
      <Button
        label="Run"
        icon="play"
        tone="success"
        isCompact
        style={styles.runButton}
        onPress={onRun}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  runButton: { flexGrow: 3 },
});
