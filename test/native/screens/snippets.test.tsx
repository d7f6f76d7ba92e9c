import { fireEvent, screen } from '@testing-library/react-native';

import { performAction, renderApp } from '@/test/support/render-app';

import { enterCode, fillField, getEditor, openTab, pressButtons } from './learner-actions';

let storage;

beforeEach(async () => {
  ({ storage } = await renderApp());
  await openTab('Playground');
});

/** Maps each stored snippet's title to its code. */
function getStoredSnippets() {
  const snippets = Object.entries(storage.getEntries())
    .filter(([key]) => key.includes('snippet'))
    .map(([, value]) => JSON.parse(value));
  return Object.fromEntries(snippets.map(({ title, code }) => [title, code]));
}

function pressReturnKey() {
  return performAction(() => fireEvent(screen.getByLabelText('Title'), 'submitEditing'));
}

async function saveCode(title, code) {
  await enterCode(code);
  await pressButtons('Save snippet');
  await fillField('Title', title);
  await pressReturnKey();
}

describe('with a snippet open', () => {
  beforeEach(() => saveCode('Dice', 'roll()'));

  it('makes a second snippet for a new title', async () => {
    await saveCode('Quiz', 'ask()');
    expect(getStoredSnippets()).toEqual({ Dice: 'roll()', Quiz: 'ask()' });
  });

  it('does not replace the snippet on the return key', async () => {
    await saveCode('Dice', 'ask()');
    expect(getStoredSnippets()).toEqual({ Dice: 'roll()' });
  });

  it('replaces the snippet through the button that names it', async () => {
    await enterCode('ask()');
    await pressButtons('Save snippet', 'Replace “Dice”');
    expect(getStoredSnippets()).toEqual({ Dice: 'ask()' });
  });

  it('makes a second snippet on "Save and open"', async () => {
    await enterCode('ask()');
    await pressButtons('My snippets', 'New program');
    await fillField('Title', 'Quiz');
    await pressButtons('Save and open');
    expect(getStoredSnippets()).toEqual({ Dice: 'roll()', Quiz: 'ask()' });
  });

  it('shows a line of the code in its row', async () => {
    await pressButtons('My snippets');
    expect(screen.getByRole('button', { name: /^Open Dice/ })).toHaveTextContent(/roll\(\)/);
  });
});

it("does not offer an example's title for code typed over it", async () => {
  await pressButtons(/^Start from Dice roller/);
  await enterCode('ask()');
  await pressButtons('My snippets', 'New program');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

describe('saving while storage fails', () => {
  beforeEach(async () => {
    storage.shouldFailWrites = true;
    await saveCode('Dice', 'roll()');
  });

  it('does not show "Saved"', () => {
    expect(screen.queryByText('Saved')).toBeNull();
    expect(screen.getByText('Can’t save')).toBeOnTheScreen();
  });

  it('shows "Saved" once a retry has stored the snippet', async () => {
    storage.shouldFailWrites = false;
    await pressButtons('Retry');
    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });
});

describe('an empty Playground', () => {
  it('suggests four examples', () => {
    expect(screen.getAllByRole('button', { name: /^Start from / })).toHaveLength(4);
  });

  it('opens a suggested example', async () => {
    await pressButtons(/^Start from Dice roller/);
    expect(getEditor()).toHaveTextContent(/import random/);
  });

  it('suggests nothing once it has code', async () => {
    await enterCode('roll()');
    expect(screen.queryAllByRole('button', { name: /^Start from / })).toEqual([]);
  });
});
