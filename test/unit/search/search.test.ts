import { parseQuery } from '@/domain/search/query';
import { createSearchIndex, findDocuments } from '@/domain/search/search-index';
import { loadSearchDocuments } from '@/services/curriculum';

function searchDocuments(query, documents = loadSearchDocuments()) {
  return findDocuments(createSearchIndex(documents), parseQuery(query));
}

it('ranks lesson titles, other titles and then text, with word starts first', () => {
  const expectedDocuments = [
    { kind: 'lesson', title: 'Dictionaries', text: '' },
    { kind: 'text', title: 'A dict', text: '' },
    { kind: 'quiz', title: 'Predict', text: '' },
    { kind: 'text', title: 'Keys', text: 'Predict the dict.' },
    { kind: 'text', title: 'Loops', text: 'The verdict.' },
  ];
  expect(searchDocuments('dict', [...expectedDocuments].reverse())).toEqual(expectedDocuments);
});

it('requires every word, in the title or the text', () => {
  const documents = [
    { kind: 'text', title: 'Lists', text: 'How to sort.' },
    { kind: 'text', title: 'Lists', text: 'How to slice.' },
  ];
  expect(searchDocuments('sort list', documents)).toEqual([documents[0]]);
});

describe('the real content', () => {
  it('lists the Dictionaries lesson first for "DICT"', () => {
    expect(searchDocuments('DICT')[0]).toMatchObject({
      kind: 'lesson',
      target: { lessonId: 'dictionaries' },
    });
  });

  it('is searched across lessons, steps and cards', () => {
    expect(searchDocuments('dict').map(({ kind }) => kind)).toEqual(
      expect.arrayContaining(['lesson', 'code', 'exercise', 'card']),
    );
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

  it.each(['__init__', '+=', 'f"', '[::-1]', '\\n', '**'])('matches %s literally', (query) => {
    const expectedDocuments = loadSearchDocuments().filter(({ title, text }) =>
      `${title} ${text}`.toLowerCase().includes(query),
    );
    expect(expectedDocuments).not.toEqual([]);
    expect(new Set(searchDocuments(query))).toEqual(new Set(expectedDocuments));
  });

  it.each([
    ['f“', 'f"'],
    ['f”', 'f"'],
    ['python’s', "python's"],
    ['loop  while ', 'while loop'],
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
});
