import chunk from 'lodash/chunk';
import { memo, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { G, Svg } from 'react-native-svg';

import { intersectBounds, measureBounds, type Bounds } from '@/domain/drawing/bounds';
import type { KeyedFigure } from '@/domain/drawing/figures';
import { MIN_STROKE_WIDTH, type Viewport } from '@/domain/drawing/viewport';

import { FigureChunk } from './figure-chunk';

/** A layer that grows renders only its last chunks again. */
const FIGURES_PER_CHUNK = 32;

interface LayerViewProps {
  figures: KeyedFigure[];
  bounds: Bounds;
  /** The coordinate system of the parent view. */
  fittedViewport: Viewport;
  /** The region and the resolution to draw. */
  viewport: Viewport;
}

/** One Svg, and so one bitmap, no larger than the visible part of its figures. */
export const LayerView = memo(function LayerView({
  figures,
  bounds,
  fittedViewport,
  viewport,
}: LayerViewProps): ReactNode {
  const { scale } = viewport;
  const minStrokeWidth = MIN_STROKE_WIDTH / scale;
  const paddedBounds = measureBounds(
    [
      [bounds.minX, bounds.minY],
      [bounds.maxX, bounds.maxY],
    ],
    minStrokeWidth,
  );
  const region = intersectBounds(paddedBounds, viewport.region);
  if (!region) return null;
  // Svg truncates its size to whole points.
  const width = Math.ceil((region.maxX - region.minX) * scale);
  const height = Math.ceil((region.maxY - region.minY) * scale);
  // Unlike `left` and `top`, a translation is not rounded, which zooming would magnify.
  const transform = [
    { translateX: (region.minX - fittedViewport.region.minX) * fittedViewport.scale },
    { translateY: (region.minY - fittedViewport.region.minY) * fittedViewport.scale },
    { scale: fittedViewport.scale / scale },
  ];
  return (
    <View style={[styles.layer, { width, height, transform }]}>
      <Svg
        width={width}
        height={height}
        viewBox={`${region.minX} ${region.minY} ${width / scale} ${height / scale}`}
      >
        <G
          fillRule="evenodd"
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeWidth={minStrokeWidth}
        >
          {chunk(figures, FIGURES_PER_CHUNK).map((chunkFigures, index) => (
            <FigureChunk key={index} figures={chunkFigures} minStrokeWidth={minStrokeWidth} />
          ))}
        </G>
      </Svg>
    </View>
  );
});

/** Stretches its bitmap for `delayMs` after `viewport` changes, so that layers redraw one by one. */
export const DelayedLayerView = memo(function DelayedLayerView({
  viewport,
  delayMs,
  ...layerProps
}: LayerViewProps & { delayMs: number }): ReactNode {
  const [drawnViewport, setDrawnViewport] = useState(viewport);
  useEffect(() => {
    const timer = setTimeout(() => setDrawnViewport(viewport), delayMs);
    return () => clearTimeout(timer);
  }, [viewport, delayMs]);
  return <LayerView {...layerProps} viewport={drawnViewport} />;
});

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: 0,
    left: 0,
    transformOrigin: 'top left',
    pointerEvents: 'none',
  },
});
