import { useMemo, type ReactNode } from 'react';

import { createEmptyBounds, uniteBounds, type Bounds } from '@/domain/drawing/bounds';
import type { Frame } from '@/domain/drawing/scene';
import { applyCamera, fitViewport, type Camera } from '@/domain/drawing/viewport';
import type { Size } from '@/types/geometry';

import { DelayedLayerView, LayerView } from './layer-view';

const LAYER_REDRAW_INTERVAL_MS = 60;

interface FrameViewProps {
  frame: Frame;
  /** The region that fills `size` at a zoom of 1. */
  bounds: Bounds;
  size: Size;
  /** The transform that the parent applies, for which the layers are drawn sharply. */
  camera?: Camera;
}

export function FrameView({ frame, bounds, size, camera }: FrameViewProps): ReactNode {
  const viewports = useMemo(() => {
    const fittedViewport = fitViewport(bounds, size);
    const viewport = camera ? applyCamera(fittedViewport, camera, size) : fittedViewport;
    return { fittedViewport, viewport };
  }, [bounds, size, camera]);
  const movingFigures = [...frame.openMarks, ...frame.turtles];
  const movingBounds = movingFigures
    .map((figure) => figure.bounds)
    .reduce(uniteBounds, createEmptyBounds());
  return (
    <>
      {frame.layers.map((layer, index) => (
        <DelayedLayerView
          key={index}
          {...viewports}
          figures={layer.marks}
          bounds={layer.bounds}
          delayMs={index * LAYER_REDRAW_INTERVAL_MS}
        />
      ))}
      {movingFigures.length > 0 && (
        <LayerView {...viewports} figures={movingFigures} bounds={movingBounds} />
      )}
    </>
  );
}
