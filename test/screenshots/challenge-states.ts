import maxBy from 'lodash/maxBy';

import { curriculum, loadChallenge } from '@/services/curriculum';

import { suspendPythonStart, type ScreenState } from './screen-state';

const GIFT_CARD = loadChallenge('gift-card-pair');
const CHALLENGES = curriculum.challenges.map(({ id }) => loadChallenge(id));
const LONGEST_CHALLENGE = maxBy(CHALLENGES, ({ solution }) => solution.split('\n').length);

function openList(app) {
  return app.press(/^Challenges/);
}

function checkGiftCard(code, ...buttonNames) {
  return async (app) => {
    await app.openChallenge(GIFT_CARD);
    await app.checkCode(code);
    await app.press(...buttonNames);
  };
}

function openLongHelpPage(buttonName) {
  return async (app) => {
    await app.openChallenge(LONGEST_CHALLENGE);
    await app.press('Hint', /^Next hint/, /^Next hint/, buttonName);
  };
}

const INCORRECT_CODE = 'def find_pair(prices, balance):\n    return 3, 12';

export const CHALLENGE_STATES: Record<string, ScreenState> = {
  challenges: { performActions: openList },
  'challenges-beginner': { query: 'learner=onboarded', performActions: openList },
  'challenges-all-solved': { query: 'learner=all-solved', performActions: openList },
  challenge: { performActions: (app) => app.openChallenge(GIFT_CARD) },
  'challenge-failed': {
    performActions: checkGiftCard(INCORRECT_CODE),
    expectedText: /tests passed$/,
  },
  'challenge-discussion': { performActions: checkGiftCard(GIFT_CARD.solution, 'Continue') },
  'challenge-long-puzzle': { performActions: openLongHelpPage('Order the lines') },
  'challenge-long-solution': { performActions: openLongHelpPage('Show solution') },
  'challenge-python-unavailable': {
    query: 'learner=mid-course&fault=python&pythonStart=eager',
    performActions: (app) => app.openChallenge(GIFT_CARD),
    expectedText: 'Skip for now',
  },
  'challenge-python-starting': {
    performActions: (app) => suspendPythonStart(app).then(() => checkGiftCard(INCORRECT_CODE)(app)),
    expectedText: 'Starting Python…',
  },
  'challenge-long-title': {
    performActions: (app) => app.openChallenge(maxBy(CHALLENGES, 'title.length')),
  },
  'challenge-storage-failure': {
    performActions: (app) =>
      app.setFault('storage').then(() => checkGiftCard(GIFT_CARD.solution)(app)),
    expectedText: 'Passed!',
  },
};
