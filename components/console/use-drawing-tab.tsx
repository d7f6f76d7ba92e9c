import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { DrawingComparison } from '@/components/drawing/drawing-comparison';
import { DrawingSheet } from '@/components/drawing/drawing-sheet';
import { DrawingView } from '@/components/drawing/drawing-view';
import { useAnimationControls } from '@/components/drawing/use-animation-controls';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { joinRows } from '@/domain/console/terminal';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useOverlay } from '@/hooks/use-overlay';
import type { StoredPicture } from '@/types/drawing';

import type { ConsoleAction, ConsoleTab } from './console-tabs';
import { InputPrompt } from './input-prompt';
import { STOP_MESSAGES } from './run-messages';
import { isDrawingLimit } from './select-run-tab';
import type { PythonRun } from './use-python-run';

/** Null until the run has used turtle. */
export function useDrawingTab(run: PythonRun, target?: StoredPicture): ConsoleTab | null {
  const controls = useAnimationControls(run.drawing);
  const sheet = useOverlay();
  if (!controls) return null;
  const fullScreenAction: ConsoleAction = {
    label: 'Full screen',
    icon: 'expand',
    onPress: sheet.open,
  };
  const drawingView = target ? (
    <DrawingComparison target={target} controls={controls} isInConsole />
  ) : (
    <DrawingView key={controls.viewKey} {...controls.playback} />
  );
  return {
    id: 'drawing',
    label: 'Drawing',
    actions: controls.action ? [controls.action, fullScreenAction] : [fullScreenAction],
    // The prompt is the second child, as in the Output tab, so a change of tab keeps its focus.
    content: (
      <>
        <Column gap="none" isFlexible style={styles.content}>
          {!sheet.isVisible && drawingView}
          <OutputLink run={run} />
          <DrawingSheet controls={controls} isVisible={sheet.isVisible} onClose={sheet.close} />
        </Column>
        {run.isInteracting && <InputPrompt run={run} />}
      </>
    ),
  };
}

function describeFailure({ result }: PythonRun): string | undefined {
  if (!result) return undefined;
  if (isDrawingLimit(result)) return 'Stopped: drawing limit';
  return STOP_MESSAGES[result.status] ?? result.error?.typeName;
}

/** Why the run stopped, or else the last line of its output, which may be a question. */
function OutputLink({ run }: { run: PythonRun }): ReactNode {
  const failure = describeFailure(run);
  const lastRow = run.rows.findLast((row) => row.segments.length > 0);
  const text = failure ?? (lastRow && joinRows([lastRow]));
  useAnnouncement(run.result && (failure ?? 'Finished. The program made a drawing.'));
  if (!text) return null;
  return (
    <Pressable
      role="button"
      aria-label={`${text} Show output`}
      onPress={() => run.selectTab('output')}
      style={({ pressed }) => [styles.link, pressed && styles.pressed]}
    >
      <AppText
        variant="codeSmall"
        color={failure ? 'consoleError' : 'consoleText'}
        numberOfLines={2}
        isScaleCapped
        style={styles.linkText}
      >
        {text}
      </AppText>
      <Icon name="chevron-forward" size={18} color="consoleSecondary" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: -SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  linkText: { flex: 1 },
  pressed: { opacity: DISABLED_OPACITY },
});
