import { searchCurriculum } from '@/components/search/search-curriculum';
import { loadSearchDocuments } from '@/services/curriculum';

function searchDocuments(query) {
  return searchCurriculum(query).groups.flatMap(({ documents }) => documents);
}

it.each([
  ['str.split', 'str-split'],
  ['len()', 'len'],
  ['what is pass', 'pass'],
  ['for loops', 'for'],
  ['enumarate', 'enumerate'],
  ['whiel', 'while'],
  ['starts with', 'str-startswith'],
  ['how do I split text?', 'str-split'],
  ['console.log', 'print'],
  ['modual', 'module'],
  ['tupple', 'tuple-literal'],
  ['is it a number', 'str-isdigit'],
  ['what does self mean', 'self'],
  ['what does mean do', 'statistics-mean'],
  ['mean of a list', 'statistics-mean'],
  ['"""', 'triple-quotes'],
  ['\\n', 'escape-sequence'],
])('lists first for "%s" the entry %s', (query, entryId) => {
  expect(searchDocuments(query)[0].target.entryId).toBe(entryId);
});

it.each([
  ['DICT', 'Dictionaries'],
  ['dictonary', 'Dictionaries'],
  ['fstring', 'f-strings'],
  ['len()', 'Length and indexing'],
  ['how to sort a list', 'Sorting'],
  ['==', 'Comparisons'],
])('follows the entries for "%s" with the lesson %s', (query, title) => {
  expect(searchDocuments(query).find(({ kind }) => kind !== 'reference')).toMatchObject({
    kind: 'lesson',
    title,
  });
});

it('does not take "generators" for "generics"', () => {
  expect(searchDocuments('generators').map(({ target }) => target.entryId)).not.toContain('typing');
});

it('omits an entry that matches one word when the best entry matches all', () => {
  expect(searchDocuments('split text').map(({ target }) => target.entryId)).not.toContain('str');
});

it('lists a lesson, then its steps, then its quizzes and cards', () => {
  const kinds = searchDocuments('dict')
    .filter(({ target }) => target.lessonId === 'dictionaries')
    .map(({ kind }) => kind);
  expect(kinds.join(' ')).toMatch(/^lesson( text| code| exercise)+( quiz| card)+$/);
});

it.each(['spend the gift card', 'hashing', 'two items balance'])(
  'finds a challenge by "%s"',
  (query) => {
    expect(searchDocuments(query).map(({ target }) => target)).toContainEqual({
      type: 'challenge',
      challengeId: 'gift-card-pair',
    });
  },
);

it.each(['__init__', '+=', 'f"', '[::-1]', '\\n', '**'])('finds every use of %s', (query) => {
  const expectedDocuments = loadSearchDocuments().filter(
    ({ kind, title, text }) =>
      kind !== 'reference' && `${title} ${text}`.toLowerCase().includes(query),
  );
  expect(expectedDocuments).not.toEqual([]);
  expect(searchDocuments(query)).toEqual(expect.arrayContaining(expectedDocuments));
});

it.each([
  ['f“', 'f"'],
  ['f”', 'f"'],
  ['python’s', "python's"],
  [' while  loop ', 'while loop'],
])('gives %s the results of %s', (query, equivalentQuery) => {
  expect(searchDocuments(query)).not.toEqual([]);
  expect(searchDocuments(query)).toEqual(searchDocuments(equivalentQuery));
});

it('has no curly quote, which a query could never match', () => {
  expect(loadSearchDocuments().filter(({ title, text }) => /[‘’“”]/.test(title + text))).toEqual(
    [],
  );
});

it.each(['', 'd', ' d ', 'zzqqxx'])('has no result for %j', (query) => {
  expect(searchDocuments(query)).toEqual([]);
});
