import { parseDiagramSpec } from '@/scripts/content/diagram/diagram-schemas';
import { listDiagramFences } from '@/scripts/content/diagram/list-diagram-fences';
import { parseMarkdown } from '@/scripts/content/markdown';
import {
  createCard,
  createCodeStep,
  createExercise,
  createTextStep,
  parseLesson,
} from '@/test/support/content-fixtures';

const FENCE = '```diagram\nkind: flow\n```';

function listLessonFences(overrides) {
  return listDiagramFences({ lessons: [parseLesson(overrides)], drills: [], challenges: [] });
}

it.each([
  ['kind: flow\ncolour: red', 'Unrecognized key: "colour"'],
  ['kind: cells', 'Expected exactly one of value, select'],
  ['kind: flow\ncaption: Use `if`', 'Expected plain text'],
])('rejects the fence %j', (source, expectedMessage) => {
  expect(() => parseMarkdown('```diagram\n' + source + '\n```')).toThrow(expectedMessage);
});

it('lets a panel inherit or override the top-level fields', () => {
  const { panels } = parseDiagramSpec('kind: cells\nvalue: a\npanels: [{}, { value: b }]');
  expect(panels).toMatchObject([{ value: 'a' }, { value: 'b' }]);
});

it("defaults to a code step's program", () => {
  const [fence] = listLessonFences({ steps: [createCodeStep({ body: FENCE, stdin: 'Ana' })] });
  expect(fence.defaultProgram).toEqual({ code: 'print(1)', stdin: 'Ana' });
});

it('defaults to the nearest python fence before it', () => {
  const body = ['```python\na\n```', '```python\nb\n```', FENCE, '```python\nc\n```'].join('\n\n');
  const [fence] = listLessonFences({ steps: [createTextStep({ body })] });
  expect(fence.defaultProgram).toEqual({ code: 'b' });
});

it('finds the fences of hints and cards', () => {
  const fences = listLessonFences({
    steps: [createExercise({ hints: [FENCE, 'Tool.', 'Line.'] })],
    cards: [createCard({ back: FENCE })],
  });
  expect(fences.map(({ location }) => location)).toEqual(['step "echo"', 'card "card"']);
});
