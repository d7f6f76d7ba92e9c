import clamp from 'lodash/clamp';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Column, Row } from '@/components/ui/layout';
import { OUTLINE_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import { uniteBounds } from '@/domain/drawing/bounds';
import { convertToDrawing } from '@/domain/drawing/stored-picture';
import { createThemedStyles } from '@/hooks/use-theme';
import type { StoredPicture } from '@/types/drawing';

import { DrawingView } from './drawing-view';
import type { AnimationControls } from './use-animation-controls';

const MAX_ASPECT_RATIO = 1.5;

interface DrawingComparisonProps {
  target: StoredPicture;
  /** The learner's drawing. Null shows `emptyMessage`. */
  controls: Pick<AnimationControls, 'playback' | 'viewKey'> | null;
  emptyMessage?: string;
  /** Fills the console's height, with labels for its dark surface. */
  isInConsole?: boolean;
}

/** The target beside the learner's drawing. Both show the same region, so positions compare too. */
export function DrawingComparison({
  target,
  controls,
  emptyMessage,
  isInConsole = false,
}: DrawingComparisonProps): ReactNode {
  const styles = useStyles();
  const targetDrawing = useMemo(() => convertToDrawing(target), [target]);
  const drawing = controls?.playback.drawing;
  const bounds = drawing ? uniteBounds(targetDrawing.bounds, drawing.bounds) : targetDrawing.bounds;
  const { minX, minY, maxX, maxY } = targetDrawing.bounds;
  const aspectRatio = clamp((maxX - minX) / (maxY - minY), 1, MAX_ASPECT_RATIO);

  function renderPane(label: string, content: ReactNode): ReactNode {
    return (
      <Column role="group" aria-label={label} gap="xs" isFlexible>
        <AppText
          variant="label"
          color={isInConsole ? 'consoleSecondary' : 'textSecondary'}
          isScaleCapped
        >
          {label}
        </AppText>
        <View style={isInConsole ? styles.fill : { aspectRatio }}>{content}</View>
      </Column>
    );
  }

  return (
    <Row gap="sm" isFlexible={isInConsole} style={styles.row}>
      {renderPane(
        'Target',
        <DrawingView
          drawing={targetDrawing}
          animationStartIndex={targetDrawing.commandCount}
          bounds={bounds}
        />,
      )}
      {renderPane(
        'Yours',
        controls ? (
          <DrawingView key={controls.viewKey} {...controls.playback} bounds={bounds} />
        ) : (
          <View style={styles.emptyPane}>
            <AppText variant="caption" color="textSecondary" isCentered isScaleCapped>
              {emptyMessage}
            </AppText>
          </View>
        ),
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { alignItems: 'stretch' },
  fill: { flex: 1 },
  emptyPane: {
    flex: 1,
    justifyContent: 'center',
    padding: SPACING.sm,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADIUS.md,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));
