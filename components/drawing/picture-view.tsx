import clamp from 'lodash/clamp';
import { useMemo, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { convertToDrawing } from '@/domain/drawing/stored-picture';
import type { StoredPicture } from '@/types/drawing';

import { DrawingView } from './drawing-view';

const MIN_HEIGHT = 80;
const MAX_HEIGHT = 180;
const VERTICAL_PADDING = 40;

interface PictureViewProps {
  picture: StoredPicture;
  style?: StyleProp<ViewStyle>;
}

/** A picture from the content, without animation. */
export function PictureView({ picture, style }: PictureViewProps): ReactNode {
  const drawing = useMemo(() => convertToDrawing(picture), [picture]);
  const { minY, maxY } = drawing.bounds;
  const height = clamp(maxY - minY + VERTICAL_PADDING, MIN_HEIGHT, MAX_HEIGHT);
  return (
    <View style={[{ height }, style]}>
      <DrawingView drawing={drawing} animationStartIndex={drawing.commandCount} />
    </View>
  );
}
