import {
  listChallengeStatuses,
  recommendChallenge,
  recommendNextChallenge,
} from '@/domain/practice/challenges';
import { curriculum } from '@/test/fixtures/curriculum';

const CHALLENGE = {
  id: 'anagrams',
  track: 'everyday',
  topic: 'Text',
  difficulty: 'easy',
  lessonIds: ['print', 'strings', 'loops'],
  starterCode: 'def f():',
  state: 'new',
};

function createPair(expectedFields, otherFields) {
  return [
    { ...CHALLENGE, id: 'other', ...otherFields },
    { ...CHALLENGE, id: 'expected', ...expectedFields },
  ];
}

describe('listChallengeStatuses', () => {
  it.each([
    ['new', undefined],
    ['new', { code: 'def f():' }],
    ['started', { code: '' }],
    ['solved', { code: 'def f():', passed: true }],
  ])('reports %s for the attempt %j', (expectedState, attempt) => {
    const data = { progress: {}, practice: { anagrams: attempt } };
    expect(listChallengeStatuses([CHALLENGE], data)[0].state).toBe(expectedState);
  });

  it('reports the last lesson that is not completed', () => {
    const progress = { strings: { state: 'in_progress' }, loops: { state: 'completed' } };
    const [status] = listChallengeStatuses([CHALLENGE], { progress, practice: {} });
    expect(status.missingLessonId).toBe('strings');
  });
});

describe('recommendChallenge', () => {
  it.each([
    ['an unsolved one', { difficulty: 'hard' }, { state: 'solved' }],
    ['a started one', { state: 'started', missingLessonId: 'loops' }, {}],
    ['one whose lessons are completed', { difficulty: 'hard' }, { missingLessonId: 'loops' }],
    ['an easier one', { difficulty: 'medium' }, { difficulty: 'hard', lessonIds: ['print'] }],
    ['one with an earlier last lesson', { lessonIds: ['strings'] }, {}],
  ])('prefers %s', (_, expectedFields, otherFields) => {
    const challenges = createPair(expectedFields, otherFields);
    expect(recommendChallenge(curriculum, challenges).id).toBe('expected');
  });

  it('returns undefined when all are solved', () => {
    expect(recommendChallenge(curriculum, [{ ...CHALLENGE, state: 'solved' }])).toBeUndefined();
  });
});

describe('recommendNextChallenge', () => {
  it.each([
    [
      'one whose lessons are completed',
      { track: 'work', topic: 'Logs' },
      { missingLessonId: 'loops' },
    ],
    ['the same topic', { difficulty: 'hard' }, { topic: 'Games', state: 'started' }],
    ['the same track', { topic: 'Games', difficulty: 'hard' }, { track: 'work', topic: 'Logs' }],
  ])('prefers %s', (_, expectedFields, otherFields) => {
    const challenges = createPair(expectedFields, otherFields);
    expect(recommendNextChallenge(curriculum, challenges, CHALLENGE).id).toBe('expected');
  });
});
