import { useState } from 'react';
import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Camera } from '@/domain/drawing/viewport';
import type { Point, Size } from '@/types/geometry';

export const MAX_ZOOM = 16;
const FITTED_CAMERA: Camera = { zoom: 1, x: 0, y: 0 };

export interface Zoom {
  /** The camera at the end of the latest gesture. `style` follows the fingers. */
  camera: Camera;
  style: AnimatedStyle<ViewStyle>;
  gesture: ComposedGesture;
  onLayout: (event: LayoutChangeEvent) => void;
  multiplyZoom: (factor: number) => void;
}

/** Keeps the enlarged view over the whole of `size`. */
function moveCamera({ zoom, x, y }: Camera, offset: Point, size: Size): Camera {
  'worklet';
  const maxX = ((zoom - 1) * size.width) / 2;
  const maxY = ((zoom - 1) * size.height) / 2;
  return { zoom, x: clamp(x + offset.x, -maxX, maxX), y: clamp(y + offset.y, -maxY, maxY) };
}

/** `focus`, measured from the centre of the view, stays in place. */
function zoomCamera(camera: Camera, factor: number, focus: Point, size: Size): Camera {
  'worklet';
  const zoom = clamp(camera.zoom * factor, 1, MAX_ZOOM);
  const growth = zoom / camera.zoom - 1;
  const offset = { x: (camera.x - focus.x) * growth, y: (camera.y - focus.y) * growth };
  return moveCamera({ ...camera, zoom }, offset, size);
}

/** Pinch to zoom and drag to move, on the UI thread. */
export function useZoom(): Zoom {
  const [camera, setCamera] = useState(FITTED_CAMERA);
  const liveCamera = useSharedValue(FITTED_CAMERA);
  const size = useSharedValue<Size>({ width: 0, height: 0 });
  const style = useAnimatedStyle(() => {
    const { zoom, x, y } = liveCamera.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const focus = { x: focalX - size.get().width / 2, y: focalY - size.get().height / 2 };
      liveCamera.set(zoomCamera(liveCamera.get(), scaleChange, focus, size.get()));
    })
    .onEnd(() => scheduleOnRN(setCamera, liveCamera.get()));
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      liveCamera.set(moveCamera(liveCamera.get(), { x: changeX, y: changeY }, size.get()));
    })
    .onEnd(() => scheduleOnRN(setCamera, liveCamera.get()));

  return {
    camera,
    style,
    gesture: Gesture.Simultaneous(pinch, pan),
    onLayout: ({ nativeEvent: { layout } }) =>
      size.set({ width: layout.width, height: layout.height }),
    multiplyZoom: (factor) => {
      const nextCamera = zoomCamera(camera, factor, { x: 0, y: 0 }, size.get());
      liveCamera.set(nextCamera);
      setCamera(nextCamera);
    },
  };
}
