import { describeFrames } from '@/domain/trace/variable-groups';

function createInt(text) {
  return { typeName: 'int', text, objectId: null, items: null, omittedItemCount: 0 };
}

function createList(items, omittedItemCount = 0) {
  return { typeName: 'list', text: `[${items}]`, objectId: 1, items, omittedItemCount };
}

function addOmittedContent(value, hash, ...changedItems) {
  return { ...value, omittedContent: { hash, changedItems } };
}

/** The first argument holds the module's variables; each further one is a call of `f`. */
function createStep(...scopes) {
  const frames = scopes.map((scope, depth) => ({
    functionName: depth === 0 ? null : 'f',
    variables: Object.entries(scope).map(([name, value]) => ({ name, value })),
  }));
  return { event: 'line', frames };
}

function listChangedParts(step, ...earlierSteps) {
  const parts = describeFrames(step, earlierSteps)[0].groups.flatMap((group) => group.parts);
  return parts.filter((part) => part.isChanged).map((part) => part.text);
}

it.each([
  ['an unchanged value', createInt('1'), createInt('1'), []],
  ['a changed value', createInt('1'), createInt('2'), ['2']],
  ['an appended item', createList(['1']), createList(['1', '2']), ['2']],
  ['a shortened list', createList(['1', '2', '3']), createList(['1', '2']), ['1', '2']],
  ['an emptied list', createList(['1']), createList([]), ['[]']],
  ['growth beyond the shown items', createList(['1'], 4), createList(['1'], 5), ['+5 more']],
  [
    'an omitted item',
    addOmittedContent(createList(['1'], 30), 1),
    addOmittedContent(createList(['1'], 30), 2, { index: 30, text: '[30] = 0' }),
    ['[30] = 0'],
  ],
  [
    'the omitted end of a shown item',
    addOmittedContent(createList(['[0, …]', '[1, …]']), 1),
    addOmittedContent(createList(['[0, …]', '[1, …]']), 2, { index: 1, text: '[1] = [1, …]' }),
    ['[1, …]'],
  ],
  [
    'another list that starts alike',
    addOmittedContent(createList(['1'], 4), 1),
    addOmittedContent(createList(['1'], 4), 2),
    ['+4 more'],
  ],
  [
    'the omitted end of a text',
    addOmittedContent(createInt('99…'), 1),
    addOmittedContent(createInt('99…'), 2),
    ['99…'],
  ],
])('marks the difference for %s', (_name, previousValue, value, expectedParts) => {
  expect(listChangedParts(createStep({ x: value }), createStep({ x: previousValue }))).toEqual(
    expectedParts,
  );
});

it('marks the variables of a call that directly follows a return as new', () => {
  const step = createStep({}, { n: createInt('1') });
  expect(listChangedParts(step, { ...step, event: 'return' })).toEqual(['1']);
});

it('marks no variable of a generator that resumes', () => {
  const step = createStep({}, { n: createInt('1') });
  Object.assign(step.frames[1], { generatorId: 7 });
  expect(listChangedParts(step, { ...step, event: 'yield' }, createStep({}))).toEqual([]);
});

it('marks no variable of a module that is entered again', () => {
  const step = createStep({}, { RATE: createInt('2') });
  Object.assign(step.frames[1], { functionName: null, modulePath: 'tax.py' });
  expect(listChangedParts(step, step, createStep({}))).toEqual([]);
});

it('lists functions and classes apart from the variables, unless they have another name', () => {
  const greet = { ...createInt('<function greet>'), typeName: 'function' };
  const Dog = { ...createInt("<class 'Dog'>"), typeName: 'type' };
  expect(describeFrames(createStep({ greet, Dog, action: greet }), [])).toMatchObject([
    { definitions: ['greet()', 'Dog'], groups: [{ names: ['action'] }] },
  ]);
});

it('groups the names of one object, but not equal immutable values', () => {
  const [frame] = describeFrames(
    createStep({ a: createList([]), b: createList([]), x: createInt('1'), y: createInt('1') }),
    [],
  );
  expect(frame.groups.map((group) => group.names)).toEqual([['a', 'b'], ['x'], ['y']]);
});

it('lists the innermost frame first, with the outer name of a shared object', () => {
  expect(
    describeFrames(createStep({ basket: createList([]) }, { items: createList([]) }), []),
  ).toMatchObject([
    { functionName: 'f', groups: [{ outerAlias: 'basket' }] },
    { functionName: null, groups: [{ outerAlias: null }] },
  ]);
});
