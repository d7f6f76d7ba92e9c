import { checkLayout } from '@/domain/diagram/check-layout';
import { createArrowheadPath, createLinePath } from '@/domain/diagram/connector-path';
import { calculateScale, layOutDiagram } from '@/domain/diagram/diagram-layout';
import { routeLanes } from '@/domain/diagram/route-lanes';
import { createArrow, createLabel } from '@/domain/diagram/shapes';
import { wrapText } from '@/domain/diagram/wrap-text';

function layOutFigures(...figures) {
  const layout = layOutDiagram({ panels: figures.map((figure) => ({ figure })) });
  const [boxes, labels, connectors] = ['box', 'label', 'connector'].map((kind) =>
    layout.shapes.filter((shape) => shape.kind === kind),
  );
  return { ...layout, boxes, labels, connectors };
}

function createCells(texts, overrides = {}) {
  const cells = [...texts].map((text) => ({ text, pointers: [] }));
  return { kind: 'cells', direction: 'right', indexes: 'none', cells, ...overrides };
}

function createTable(rows, overrides = {}) {
  return {
    kind: 'table',
    columns: [],
    rows,
    highlightRows: [],
    highlightColumns: [],
    ...overrides,
  };
}

function createNode(text, ...children) {
  return { text, details: [], children };
}

function createPoints(...coordinates) {
  return coordinates.map(([x, y]) => ({ x, y }));
}

describe('cells', () => {
  it('spans the selected cells with a bracket', () => {
    const selection = { label: 's[1:3]', firstIndex: 1, lastIndex: 2 };
    const { connectors } = layOutFigures(createCells('abcd', { selection }));
    expect(connectors[0].points).toEqual(createPoints([44, 46], [44, 55], [125, 55], [125, 46]));
  });

  it('staggers the names of adjacent pointers', () => {
    const cells = ['left', 'middle', 'right'].map((name) => ({ text: '1', pointers: [name] }));
    const { connectors } = layOutFigures(createCells('', { cells }));
    expect(connectors.map(({ points }) => points[0].y)).toEqual([61, 82, 61]);
  });

  it('stands upright stacks side by side on one baseline', () => {
    const { boxes } = layOutFigures(
      createCells('a', { direction: 'up' }),
      createCells('ab', { direction: 'up' }),
    );
    expect(boxes).toMatchObject(createPoints([0, 35], [56, 35], [56, 0]));
  });
});

describe('objects', () => {
  it.each([
    ['["tea"]', ['list', '["tea"]']],
    ['["a text that is too long for one line"]', ['list', '0', '"tea"']],
  ])('draws the list %s with the labels %j', (text, expectedTexts) => {
    const list = { typeName: 'list', text, entries: [{ key: '0', text: '"tea"' }], names: [] };
    const { labels } = layOutFigures({ kind: 'objects', objects: [list] });
    expect(labels.map((label) => label.text)).toEqual(expectedTexts);
  });

  it('links a node to the next one with a straight arrow', () => {
    const objects = [{ text: '', targetIndex: 1 }, { text: 'None' }].map((entry) => ({
      typeName: 'Node',
      entries: [{ key: 'next', ...entry }],
      names: [],
    }));
    const { connectors } = layOutFigures({ kind: 'objects', objects });
    expect(connectors[0].points).toEqual(createPoints([76, 37], [76, 72]));
  });
});

describe('a table', () => {
  it('wraps a cell that would exceed the width', () => {
    const { labels } = layOutFigures(
      createTable([['r', 'Reads a file that already exists on the disk']]),
    );
    expect(labels.map(({ text }) => text)).toEqual([
      'r',
      'Reads a file that already exists',
      'on the disk',
    ]);
  });

  it('fills only the intersection of a highlighted row and column strongly', () => {
    const { boxes } = layOutFigures(
      createTable([['1', '2']], { highlightRows: [0], highlightColumns: [1] }),
    );
    expect(boxes[0].bands.map(({ color }) => color)).toEqual([
      'rewardSurface',
      'reward',
      'divider',
    ]);
  });
});

it('routes the back edge of a loop around its body', () => {
  const { connectors } = layOutFigures({
    kind: 'flow',
    nodes: [
      { text: 'while n', role: 'condition', depth: 0 },
      { text: 'n = n - 10', role: 'statements', depth: 1 },
    ],
    edges: [{ sourceIndex: 1, targetIndex: 0, label: '' }],
  });
  expect(connectors[0].points).toEqual(createPoints([138, 66], [156, 66], [156, 16], [108, 16]));
});

it('routes an error past the rest of a try block on the left', () => {
  const { connectors } = layOutFigures({
    kind: 'flow',
    nodes: [
      { text: 'try', role: 'keyword', depth: 0 },
      { text: 'int("x")', role: 'statements', depth: 1 },
      { text: 'print()', role: 'statements', depth: 1 },
      { text: 'except', role: 'condition', depth: 0 },
    ],
    edges: [{ sourceIndex: 1, targetIndex: 3, label: 'error' }],
  });
  expect(connectors[0].points).toEqual(createPoints([36, 66], [18, 66], [18, 159]));
});

it('puts the innermost call on top of the stack', () => {
  const frames = ['main', 'f(1)'].map((title) => ({ title, entries: [] }));
  expect(layOutFigures({ kind: 'stack', frames }).labels).toMatchObject([
    { text: 'f(1)', y: 6.5 },
    { text: 'calls', y: 26.5 },
    { text: 'main', y: 46.5 },
  ]);
});

it('keeps an only right child to the right of its parent', () => {
  const { boxes } = layOutFigures({ kind: 'tree', root: createNode('1', null, createNode('2')) });
  expect(boxes).toMatchObject(createPoints([0, 0], [26, 53]));
});

it('ends an edge of a graph at the outlines of its nodes', () => {
  const { connectors } = layOutFigures({
    kind: 'graph',
    nodes: ['A', 'B'].map((text, rowIndex) => ({ text, rowIndex })),
    edges: [{ sourceIndex: 0, targetIndex: 1, isDirected: true }],
  });
  expect(connectors[0].points).toEqual(createPoints([18, 32], [18, 62]));
});

it('routes a longer edge outside a shorter one', () => {
  const edges = [createPoints([50, 0], [50, 90]), createPoints([50, 30], [50, 60])];
  const routes = routeLanes(
    edges.map(([start, end]) => ({ start, end })),
    [{ x: 0, y: 0, width: 50, height: 90 }],
  );
  expect(routes.map(({ points }) => points[1])).toEqual(
    expect.arrayContaining(createPoints([78, 0], [68, 30])),
  );
});

it('never wraps inside a string literal', () => {
  expect(wrapText('print("a b c", total)', 8, '  ')).toBe('print("a b c",\n  total)');
});

describe('an arrow', () => {
  const arrow = createArrow(createPoints([0, 0], [0, 20], [30, 20]));

  it('has a rounded corner and stops at its head', () => {
    expect(createLinePath(arrow)).toBe('M0 0L0 13Q0 20 7 20L22 20');
  });

  it('has its tip at the last point', () => {
    expect(createArrowheadPath(arrow)).toBe('M30 20L22 15L22 25Z');
  });
});

describe('checkLayout', () => {
  const label = createLabel('low', { x: 0, y: 0 });

  it.each([
    [{ width: 312, height: 480 }, []],
    [{ width: 313 }, ['width is 313; the maximum is 312']],
    [{ height: 481 }, ['height is 481; the maximum is 480']],
    [
      { shapes: [label, createLabel('mid', { x: 20, y: 0 })] },
      ['label "low" overlaps label "mid"'],
    ],
    [
      { shapes: [label, createArrow(createPoints([0, -20], [0, 20]))] },
      ['a line crosses label "low"'],
    ],
  ])('checks layout %#', (overrides, expectedMessages) => {
    expect(checkLayout({ shapes: [], width: 0, height: 0, ...overrides })).toEqual(
      expectedMessages,
    );
  });
});

it.each([
  [312, 1, 12],
  [100, 1, 15],
  [312, 2, 24],
])(
  'gives width %i at font scale %i a font size of %i on a 320 pt screen',
  (width, fontScale, expectedSize) => {
    expect(14 * calculateScale(width, 268, fontScale)).toBeCloseTo(expectedSize, 1);
  },
);
