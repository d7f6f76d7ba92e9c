import { describeFrame } from '@/domain/drawing/describe-frame';
import { createPicture, formatSvg } from '@/domain/drawing/format-svg';
import { Scene } from '@/domain/drawing/scene';
import { applyCamera, fitViewport } from '@/domain/drawing/viewport';
import { CORNER_COMMANDS, startStroke } from '@/test/support/drawing-fixtures';

const SIZE = { width: 224, height: 124 };
const FONT = { size: 10, isBold: false, isItalic: false, isMonospaced: false };

const writeText = (text) => ({
  type: 'text',
  id: 0,
  text,
  color: '#000000',
  align: 'left',
  font: FONT,
  width: 30,
});

function describeCommands(commands) {
  const scene = new Scene();
  commands.forEach((command) => scene.applyCommand(command));
  return describeFrame(scene.createFrame());
}

it('fits a large picture inside a margin', () => {
  expect(fitViewport({ minX: 0, minY: 0, maxX: 400, maxY: 100 }, SIZE)).toEqual({
    scale: 0.5,
    region: { minX: -24, minY: -74, maxX: 424, maxY: 174 },
  });
});

it('enlarges a single point by no more than half', () => {
  expect(fitViewport({ minX: 0, minY: 0, maxX: 0, maxY: 0 }, SIZE).scale).toBe(1.5);
});

it('draws only the visible region of a zoomed picture', () => {
  const fitted = { scale: 1, region: { minX: 0, minY: 0, maxX: 224, maxY: 124 } };
  expect(applyCamera(fitted, { zoom: 2, x: 112, y: 62 }, SIZE)).toEqual({
    scale: 2,
    region: { minX: 0, minY: 0, maxX: 112, maxY: 62 },
  });
});

it('keeps markup and control characters of a label out of the SVG', () => {
  const svg = formatSvg(createPicture([writeText('</text>\x00 & 🐢')]), SIZE);
  expect(svg).toContain('>&lt;/text&gt; &amp; 🐢</text>');
});

it('describes the marks, colours and labels of a picture', () => {
  const commands = [
    ...CORNER_COMMANDS,
    startStroke('#8b4513'),
    { type: 'dot', id: 0 },
    writeText('Hi'),
  ];
  expect(describeCommands(commands)).toBe(
    'A drawing of 2 lines, 1 dot and 1 label in red, brown and black, on white. It says: Hi',
  );
});

it('describes an empty picture by its background', () => {
  expect(describeCommands([{ type: 'background', color: '#000080' }])).toBe(
    'An empty blue drawing.',
  );
});
