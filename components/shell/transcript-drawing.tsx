import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DrawingView } from '@/components/drawing/drawing-view';
import { SPACING } from '@/constants/theme';
import type { Drawing } from '@/domain/drawing/recorder';
import { useIsShortWindow } from '@/hooks/use-is-short-window';

/** Each fits between the tabs and the prompt while the keyboard is open. */
const HEIGHTS = { regular: 180, short: 100 };

/** The picture as an entry left it. */
export function TranscriptDrawing({ drawing }: { drawing: Drawing }): ReactNode {
  const height = HEIGHTS[useIsShortWindow() ? 'short' : 'regular'];
  // FlashList recycles this component, and a DrawingView can show only one recording.
  const [view, setView] = useState({ drawing, key: 0 });
  if (view.drawing !== drawing) setView({ drawing, key: view.key + 1 });
  return (
    <View style={[styles.container, { height }]}>
      <DrawingView key={view.key} drawing={drawing} animationStartIndex={drawing.commandCount} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingVertical: SPACING.xs } });
