import { expect } from '@playwright/test';

import { CART_PROGRAM } from './sample-programs';
import { navigateFromTab, type ScreenState } from './screen-state';

const AGE_PROGRAM = `name = input("Name? ")
age = input("Age? ")

# One birthday from now
next_age = age + 1
print(f"{name} turns {next_age}")`;

async function runInPlayground(app, code) {
  await app.openTab('Playground');
  await app.runCode(code);
}

async function editSnippet(app) {
  await app.openTab('Playground');
  await app.saveSnippet('Shopping', CART_PROGRAM);
  await app.getEditor().fill(AGE_PROGRAM);
  await app.press('Hide keyboard');
}

export const PLAYGROUND_STATES: Record<string, ScreenState> = {
  'playground-empty': {
    query: 'learner=mid-course&pythonStart=eager',
    performActions: navigateFromTab('Playground'),
    expectedText: /^Python is ready/,
  },
  'playground-python-failed': {
    query: 'learner=onboarded&fault=python',
    expectedText: /^Python could not start/,
    performActions: navigateFromTab('Playground'),
  },
  'playground-typing': {
    performActions: (app) =>
      app.openTab('Playground').then(() => app.getEditor().fill(`${CART_PROGRAM}\n`)),
  },
  'playground-signature': {
    performActions: (app) =>
      app.openTab('Playground').then(() => app.getEditor().fill('names = []\nsorted(names, ')),
  },
  'playground-input': {
    performActions: (app) => runInPlayground(app, AGE_PROGRAM).then(() => app.submitInput('Ana')),
  },
  'playground-error': {
    performActions: async (app) => {
      await runInPlayground(app, AGE_PROGRAM);
      await app.submitInput('Ana');
      await app.submitInput('31');
      await expect(app.getOutput()).toContainText('TypeError');
    },
  },
  'playground-fix': {
    performActions: (app) => runInPlayground(app, 'age = 18\nif age = 18:\n    print("Welcome")'),
    expectedText: 'Change line 2',
  },
  'playground-fix-long-line': {
    performActions: (app) =>
      runInPlayground(app, `pritn("${'Your order has left the warehouse. '.repeat(4)}")`),
    expectedText: 'Change line 1',
  },
  'playground-fixed': {
    performActions: async (app) => {
      await runInPlayground(app, 'for day in range(3):\nprint(day)');
      await app.press('Fix it');
    },
    expectedText: 'Line 2 is fixed',
  },
  'playground-output-limit': {
    performActions: async (app) => {
      await runInPlayground(app, 'count = 1\nwhile count < 5:\n    print(count)');
      await expect(app.getOutput()).toContainText('Stopped: output limit');
    },
  },
  'playground-file': {
    performActions: async (app) => {
      await runInPlayground(app, 'open("rota.csv", "w").write("day,name\\nMon,Ana\\nTue,Bo")');
      await app.press(/^Open rota\.csv/);
    },
  },
  'playground-examples': { performActions: navigateFromTab('Playground', 'Examples') },
  'snippet-save': { performActions: navigateFromTab('Playground', 'Save snippet') },
  'snippets-empty': { performActions: navigateFromTab('Playground', 'My snippets') },
  snippets: {
    performActions: async (app) => {
      await app.openTab('Playground');
      await app.saveSnippet(
        'Monthly report for the allotment society, second attempt',
        AGE_PROGRAM,
      );
      await app.press('My snippets');
      await app.closeOverlay('New program');
      await app.saveSnippet('Shopping', CART_PROGRAM);
      await app.press('My snippets');
    },
  },
  'snippet-replace': {
    performActions: (app) => editSnippet(app).then(() => app.press('Save snippet')),
  },
  'snippet-unsaved-edits': {
    performActions: (app) => editSnippet(app).then(() => app.press('My snippets', 'New program')),
    expectedText: /^Save your code first/,
  },
  'snippet-storage-failed': {
    performActions: async (app) => {
      await app.open('fault=storage');
      await app.openTab('Playground');
      await app.saveSnippet('Shopping', CART_PROGRAM);
    },
    expectedText: /^Can’t save/,
  },
  'snippet-unsaved-changes': {
    performActions: (app) =>
      runInPlayground(app, 'print(1)').then(() => app.press('My snippets', 'New program')),
  },
};
