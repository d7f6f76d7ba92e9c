import escape from 'lodash/escape';
import round from 'lodash/round';

import type { DrawingCommand } from '@/types/drawing';
import type { Size } from '@/types/geometry';

import type { Bounds } from './bounds';
import type { DrawingElement } from './figures';
import { DrawingRecorder } from './recorder';
import { listMarks, Scene } from './scene';
import { fitViewport, MIN_STROKE_WIDTH } from './viewport';

/** Characters that XML does not allow, even when escaped. */
const NON_XML_CHARACTERS = /[^\t\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

/** A finished drawing. */
export interface Picture {
  background: string;
  bounds: Bounds;
  elements: DrawingElement[];
}

export function createPicture(commands: DrawingCommand[]): Picture {
  const scene = new Scene();
  for (const command of commands) scene.applyCommand(command);
  const frame = scene.createFrame();
  return {
    background: frame.background,
    bounds: new DrawingRecorder().append(commands).bounds,
    elements: [...listMarks(frame), ...frame.turtles].flatMap((figure) => figure.elements),
  };
}

function formatTag(
  name: string,
  attributes: Record<string, string | number>,
  content = '',
): string {
  const attributeText = Object.entries(attributes)
    .map(([key, value]) => ` ${key}="${typeof value === 'number' ? round(value, 2) : value}"`)
    .join('');
  return content ? `<${name}${attributeText}>${content}</${name}>` : `<${name}${attributeText}/>`;
}

function formatElement(element: DrawingElement, minStrokeWidth: number): string {
  if (element.type === 'path') {
    const { pathData, fill, stroke } = element;
    const strokeWidth = Math.max(element.strokeWidth, minStrokeWidth);
    return formatTag('path', { d: pathData, fill, stroke, 'stroke-width': strokeWidth });
  }
  const { x, y, color, anchor, font } = element;
  const attributes = {
    x,
    y,
    fill: color,
    'text-anchor': anchor,
    'font-family': font.isMonospaced ? 'monospace' : 'sans-serif',
    'font-size': font.size,
    'font-weight': font.isBold ? 'bold' : 'normal',
    'font-style': font.isItalic ? 'italic' : 'normal',
  };
  return formatTag('text', attributes, escape(element.text.replace(NON_XML_CHARACTERS, '')));
}

/** A standalone SVG document, fitted as the app fits a view of `size`. */
export function formatSvg({ background, bounds, elements }: Picture, size: Size): string {
  const { region, scale } = fitViewport(bounds, size);
  const box = {
    x: region.minX,
    y: region.minY,
    width: size.width / scale,
    height: size.height / scale,
  };
  const viewBox = Object.values(box)
    .map((value) => round(value, 2))
    .join(' ');
  const group = formatTag(
    'g',
    { 'fill-rule': 'evenodd', 'stroke-linecap': 'round', 'stroke-linejoin': 'round' },
    elements.map((element) => formatElement(element, MIN_STROKE_WIDTH / scale)).join(''),
  );
  const content = formatTag('rect', { ...box, fill: background }) + group;
  return formatTag('svg', { xmlns: 'http://www.w3.org/2000/svg', ...size, viewBox }, content);
}
