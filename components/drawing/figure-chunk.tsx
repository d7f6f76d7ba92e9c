import { memo, type ReactNode } from 'react';

import type { KeyedFigure } from '@/domain/drawing/figures';

import { ElementView } from './element-view';

interface FigureChunkProps {
  figures: KeyedFigure[];
  minStrokeWidth: number;
}

function arePropsEqual(previous: FigureChunkProps, next: FigureChunkProps): boolean {
  return (
    previous.minStrokeWidth === next.minStrokeWidth &&
    previous.figures.length === next.figures.length &&
    previous.figures.every((figure, index) => figure === next.figures[index])
  );
}

export const FigureChunk = memo(function FigureChunk({
  figures,
  minStrokeWidth,
}: FigureChunkProps): ReactNode {
  return figures.flatMap(({ key, elements }) =>
    elements.map((element, index) => (
      <ElementView
        key={`${key}:${index}`}
        element={element}
        isHairline={element.type === 'path' && element.strokeWidth < minStrokeWidth}
      />
    )),
  );
}, arePropsEqual);
