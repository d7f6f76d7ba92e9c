import { expect } from '@playwright/test';

import type { AppDriver } from '@/test/e2e/support/app-driver';

const AGE_PROGRAM = `name = input("Name? ")
age = input("Age? ")

# One birthday from now
next_age = age + 1
print(f"{name} turns {next_age}")`;

const CART_PROGRAM = `def add_item(items, item):
    items.append(item)
    return len(items)

cart = ["tea"]
saved = cart
for item in ["jam", "rice"]:
    total = add_item(cart, item)
    print(saved)`;

interface ScreenState {
  /** The preview's parameters. The default is a mid-course learner. */
  query?: string;
  reach?: (app: AppDriver) => Promise<unknown>;
  /** Marks a state that appears only some time after the last action. */
  expectedText?: string | RegExp;
}

async function runInPlayground(app, code) {
  await app.openTab('Playground');
  await app.runCode(code);
}

async function revealAllHints(app) {
  await app.openStep('dictionaries/restock');
  await app.press('Hint', /^Next hint/, /^Next hint/);
}

async function passExercise(app) {
  const step = await app.openStep('dictionaries/restock');
  await app.checkCode(step.solution);
  await expect(app.getText('Passed!')).toBeVisible();
}

async function reviewAllCards(app) {
  await app.openTab('Review');
  const dueCardCount = Number.parseInt(await app.getText(/^\d+ left$/).textContent());
  for (let index = 0; index < dueCardCount; index += 1) {
    await app.gradeCards(index < 2 ? 'Again' : 'Good');
  }
}

async function reloadWithValue(app, key, value) {
  await app.page.evaluate((entry) => localStorage.setItem(...entry), [key, value]);
  await app.open('');
}

/** Opens a tab and presses the buttons in turn. */
function navigateFromTab(tabName, ...buttonNames) {
  return async (app) => {
    await app.openTab(tabName);
    await app.press(...buttonNames);
  };
}

const NAVIGATION_STATES: Record<string, ScreenState> = {
  'onboarding-welcome': { query: 'learner=new' },
  'onboarding-goal': { query: 'learner=new', reach: (app) => app.press('Continue') },
  'onboarding-reminder-denied': {
    query: 'learner=new&fault=notifications',
    reach: async (app) => {
      await app.press('Continue', 'Continue');
      await app.page.getByRole('switch').click();
    },
  },
  'home-new': { query: 'learner=onboarded' },
  home: {},
  'home-finished': { query: 'learner=finished' },
  courses: { reach: navigateFromTab('Courses') },
  'course-detail': { reach: navigateFromTab('Courses', /^Data Structures/) },
  'course-detail-unstarted': { reach: navigateFromTab('Courses', /^Object-Oriented/) },
  'search-empty': { reach: (app) => app.press('Search') },
  'search-results': { reach: (app) => app.search('dict'), expectedText: /^Lesson · / },
  'search-no-results': { reach: (app) => app.search('xylophone'), expectedText: /^No results/ },
  profile: { reach: navigateFromTab('Profile') },
  'profile-new': { query: 'learner=onboarded', reach: navigateFromTab('Profile') },
  'achievement-locked': { reach: navigateFromTab('Profile', 'Well organised, locked') },
  settings: { reach: navigateFromTab('Profile', 'Settings') },
  'settings-delete': { reach: navigateFromTab('Profile', 'Settings', 'Delete all data') },
  licenses: { reach: navigateFromTab('Profile', 'Settings', 'Open-source licences') },
  'storage-write-failure': {
    reach: async (app) => {
      await app.open('fault=storage');
      await app.press('Continue');
    },
  },
  'storage-damaged-record': {
    reach: (app) => reloadWithValue(app, 'snakelet:v1:snippets:a:0', '{'),
  },
  'storage-newer-format': { reach: (app) => reloadWithValue(app, 'snakelet:v2:settings', '{}') },
};

const LESSON_STATES: Record<string, ScreenState> = {
  'lesson-text': { reach: (app) => app.press('Continue') },
  'lesson-example': { reach: (app) => app.openStep('dictionaries/look-up') },
  'lesson-try-it': { reach: (app) => app.press('Continue', 'Continue', 'Try it') },
  'lesson-locked-preview': {
    query: 'learner=onboarded',
    reach: (app) => app.openStep('dictionaries/look-up'),
  },
  'quiz-selected': {
    reach: async (app) => {
      await app.openStep('dictionaries/add-a-pair');
      await app.page.getByRole('radio').nth(1).click();
    },
  },
  'quiz-incorrect': {
    reach: async (app) => {
      await app.openStep('dictionaries/same-key-twice');
      await app.answerQuiz(1);
    },
  },
  'quiz-correct': {
    reach: async (app) => {
      await app.openStep('dictionaries/same-key-twice');
      await app.answerQuiz(0);
    },
  },
  exercise: { reach: (app) => app.openStep('dictionaries/restock') },
  'exercise-typing': {
    reach: async (app) => {
      await app.openStep('dictionaries/dialling-code');
      await app.getEditor().press('Control+End');
      await app.page.keyboard.type('print(co');
    },
  },
  'exercise-failed': {
    reach: async (app) => {
      await app.openStep('dictionaries/restock');
      await app.press('Check');
    },
    expectedText: '0 of 3 tests passed',
  },
  'exercise-near-miss': {
    reach: async (app) => {
      await app.openStep('first-program/say-hello');
      await app.checkCode('print("hello python")');
    },
    expectedText: '0 of 1 test passed',
  },
  'exercise-error': {
    reach: async (app) => {
      await app.openStep('first-program/say-hello');
      await app.checkCode('Print("Hello Python")');
    },
    expectedText: '0 of 1 test passed',
  },
  'exercise-running': {
    reach: async (app) => {
      await app.openStep('dictionaries/restock');
      await app.press('Run');
      await app.submitInput('pen');
    },
  },
  'exercise-passed': { reach: passExercise },
  'exercise-comparison': {
    reach: (app) => passExercise(app).then(() => app.press('Compare with the solution')),
  },
  'exercise-hints': { reach: revealAllHints },
  'exercise-line-puzzle': {
    reach: (app) =>
      revealAllHints(app).then(() => app.press('Order the lines', /^Add line: amount/)),
  },
  'exercise-solution': {
    reach: (app) => revealAllHints(app).then(() => app.press('Show solution')),
  },
  'exercise-python-failed': {
    query: 'learner=mid-course&fault=python',
    expectedText: /^Python could not start/,
    reach: (app) => app.openStep('dictionaries/restock'),
  },
  'goal-celebration': {
    reach: async (app) => {
      const step = await app.openStep('dictionaries/dialling-code');
      await app.checkCode(step.solution);
      await app.press('Continue', 'Close lesson', 'Back');
      await passExercise(app);
    },
  },
  'lesson-complete': {
    query: 'learner=onboarded',
    reach: (app) => app.press('Start Python Basics').then(() => app.finishLesson('first-program')),
  },
};

const PLAYGROUND_STATES: Record<string, ScreenState> = {
  'playground-empty': { reach: navigateFromTab('Playground'), expectedText: /^Python is ready/ },
  'playground-python-failed': {
    query: 'learner=onboarded&fault=python',
    expectedText: /^Python could not start/,
    reach: navigateFromTab('Playground'),
  },
  'playground-typing': {
    reach: (app) => app.openTab('Playground').then(() => app.getEditor().fill(`${CART_PROGRAM}\n`)),
  },
  'playground-input': {
    reach: (app) => runInPlayground(app, AGE_PROGRAM).then(() => app.submitInput('Ana')),
  },
  'playground-error': {
    reach: async (app) => {
      await runInPlayground(app, AGE_PROGRAM);
      await app.submitInput('Ana');
      await app.submitInput('31');
      await expect(app.getOutput()).toContainText('TypeError');
    },
  },
  'playground-output-limit': {
    reach: async (app) => {
      await runInPlayground(app, 'count = 1\nwhile count < 5:\n    print(count)');
      await expect(app.getOutput()).toContainText('Stopped: output limit');
    },
  },
  'playground-file': {
    reach: async (app) => {
      await runInPlayground(app, 'open("rota.csv", "w").write("day,name\\nMon,Ana\\nTue,Bo")');
      await app.press('Open rota.csv');
    },
  },
  'playground-examples': { reach: navigateFromTab('Playground', 'Examples') },
  'snippet-save': { reach: navigateFromTab('Playground', 'Save snippet') },
  'snippets-empty': { reach: navigateFromTab('Playground', 'My snippets') },
  snippets: {
    reach: async (app) => {
      await app.openTab('Playground');
      await app.saveSnippet('Monthly report for the allotment society, second attempt', 'print(1)');
      await app.press('My snippets');
    },
  },
  'snippet-unsaved-changes': {
    reach: (app) =>
      runInPlayground(app, 'print(1)').then(() => app.press('My snippets', 'New program')),
  },
  'step-through': {
    reach: async (app) => {
      await runInPlayground(app, CART_PROGRAM);
      await app.press('Step', ...Array(12).fill('Next'));
    },
  },
  'step-through-syntax-error': {
    reach: async (app) => {
      await runInPlayground(app, 'if 1 < 2\n    print("Yes")');
      await app.press('Step');
      await expect(app.getButton('Back to my code')).toBeVisible();
    },
  },
};

const REVIEW_STATES: Record<string, ScreenState> = {
  'review-no-cards': { query: 'learner=onboarded', reach: navigateFromTab('Review') },
  'review-answer': { reach: navigateFromTab('Review', 'Show answer') },
  'review-question': { reach: navigateFromTab('Review', 'Show answer', /^Good/) },
  'review-summary': { reach: reviewAllCards },
  'review-nothing-due': { reach: (app) => reviewAllCards(app).then(() => app.press('Done')) },
};

/** Every screen and state, for screenshots and the accessibility audit. */
export const SCREEN_STATES = {
  ...NAVIGATION_STATES,
  ...LESSON_STATES,
  ...PLAYGROUND_STATES,
  ...REVIEW_STATES,
};

const ANIMATION_SETTLE_MS = 600;

export async function openScreenState(
  app: AppDriver,
  { query = 'learner=mid-course', reach, expectedText }: ScreenState,
) {
  await app.open(query);
  await reach?.(app);
  if (expectedText) await expect(app.getText(expectedText).first()).toBeVisible();
  await app.page.waitForTimeout(ANIMATION_SETTLE_MS);
}
