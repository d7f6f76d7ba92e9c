import { DEFAULT_CODE_FONT_SIZE, MAX_CODE_FONT_SIZE } from '@/constants/limits';

import { navigateFromTab, type ScreenState } from './screen-state';

const query = 'learner=practising';

function openMistake(title, performActions = async (_app) => {}): ScreenState {
  return {
    query,
    performActions: async (app) => {
      await app.press(/^Mistakes/, new RegExp(title));
      await performActions(app);
    },
  };
}

function openMistakeAtLargestCodeSize(title): ScreenState {
  return {
    query,
    performActions: async (app) => {
      await app.openSettings();
      await app.press(
        ...Array(MAX_CODE_FONT_SIZE - DEFAULT_CODE_FONT_SIZE).fill('Larger code'),
        'Back',
      );
      await navigateFromTab('Home', /^Mistakes/, new RegExp(title))(app);
    },
  };
}

async function selectRadios(app, ...names) {
  for (const name of names) await app.getRadio(name).click();
}

function openPlacement(...buttonNames): ScreenState {
  return {
    query: 'learner=onboarded',
    performActions: (app) => app.press(/^Know some Python/, ...buttonNames),
  };
}

const WRONG_TILES = ['Place get', 'Place 1', 'Place 0', 'Check'];

export const PRACTICE_STATES: Record<string, ScreenState> = {
  drill: { performActions: (app) => app.press(/^Drill/) },
  'drill-no-lessons': { query: 'learner=onboarded', performActions: (app) => app.press(/^Drill/) },
  'fill-gaps': openMistake('Fill the gaps', (app) => app.press('Place get')),
  'fill-gaps-wrong': openMistake('Fill the gaps', (app) => app.press(...WRONG_TILES)),
  'order-lines': openMistake('Order the lines', (app) => app.press(/^Add line: seen =/)),
  'select-line-correct': openMistake('Tap the faulty line', (app) =>
    selectRadios(app, /^Line 4/).then(() => app.press('Check')),
  ),
  'match-pairs': openMistake('Match the pairs', (app) =>
    selectRadios(app, 'pets["cat"]', '3', 'len(pets)'),
  ),
  'match-pairs-wrong': openMistake('Match the pairs', (app) => selectRadios(app, 'len(pets)', '0')),
  'practice-summary': openMistake('Fill the gaps', (app) =>
    app.press(...WRONG_TILES, 'Show answer', 'Check', 'Finish'),
  ),
  mistakes: { query, performActions: (app) => app.press(/^Mistakes/) },
  'mistakes-empty': { performActions: (app) => app.press(/^Mistakes/) },
  'mistake-exercise': openMistake('Fix the delivery'),
  skills: { query, performActions: navigateFromTab('Profile', /strong skills$/) },
  'skills-unrated': { performActions: navigateFromTab('Profile', /strong skills$/) },
  'placement-intro': openPlacement(),
  'placement-item': openPlacement('Start'),
  'placement-result': openPlacement('Start', ...Array(10).fill('Skip')),
  'fill-gaps-largest-code': openMistakeAtLargestCodeSize('Fill the gaps'),
  'order-lines-largest-code': openMistakeAtLargestCodeSize('Order the lines'),
  'match-pairs-largest-code': openMistakeAtLargestCodeSize('Match the pairs'),
  'practice-storage-failure': openMistake('Fill the gaps', (app) =>
    app.setFault('storage').then(() => app.press(...WRONG_TILES)),
  ),
  'mistake-python-failed': {
    ...openMistake('Fix the delivery'),
    query: `${query}&fault=python`,
    expectedText: 'Skip for now',
  },
  'skills-empty': {
    query: 'learner=onboarded',
    performActions: navigateFromTab('Profile', /strong skills$/),
  },
};
