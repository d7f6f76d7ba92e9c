import { createPicture } from '@/domain/drawing/format-svg';
import { DrawingPlayer } from '@/domain/drawing/playback';
import { convertToDrawing } from '@/domain/drawing/stored-picture';

it('draws the marks of a stored picture from bottom to top', () => {
  const marks = [
    {
      kind: 'line',
      color: '#000000',
      width: 1,
      points: [
        [1, 2],
        [3, 4],
      ],
    },
    {
      kind: 'fill',
      color: '#ff0000',
      width: 0,
      points: [
        [0, 0],
        [9, 0],
        [9, 9],
      ],
    },
    { kind: 'dot', color: '#000000', width: 8, points: [[5, 6]] },
  ];
  const { elements } = createPicture(convertToDrawing({ background: '#ffffff', marks }).commands);
  expect(elements.map(({ pathData }) => pathData)).toEqual([
    'M1 2L3 4',
    'M0 0L9 0L9 9Z',
    'M5 6l0.01 0',
  ]);
});

it('shows the second of two drawings that one player is given', () => {
  const player = new DrawingPlayer();
  player.seek(convertToDrawing({ background: '#ff0000', marks: [] }), 0);
  const { frame } = player.seek(convertToDrawing({ background: '#0000ff', marks: [] }), 0);
  expect(frame.background).toBe('#0000ff');
});
