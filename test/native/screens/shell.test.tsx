import { fireEvent, screen } from '@testing-library/react-native';

import { TAB_ROLE } from '@/components/ui/tab-role';
import { performAction, renderApp } from '@/test/support/render-app';

import { enterCode, fillField, openTab, pressButtons, pressByRole } from './learner-actions';
import { getAnnouncements } from './system-events';

let shellRunner;

const getEntryField = () => screen.getByLabelText('Shell entry');
const typeEntry = (text) => fillField('Shell entry', text);

async function openShell() {
  await pressByRole(TAB_ROLE, 'Shell');
  await performAction(() => fireEvent(getEntryField(), 'focus'));
}

async function submitEntry(code) {
  await typeEntry(code);
  await typeEntry(`${code}\n`);
}

beforeEach(async () => {
  ({ shellRunner } = await renderApp());
  shellRunner.defaultScript = { namespaceOutline: 'words = []\n' };
  await openTab('Playground');
});

it('starts its interpreter when it is first opened, and says so', async () => {
  expect(shellRunner.getState()).toBe('idle');
  shellRunner.startResult = new Promise(() => {});
  await openShell();
  expect(screen.getByText('Starting Python…')).toBeOnTheScreen();
});

it('retries a failed start', async () => {
  shellRunner.startResult = 'failed';
  await openShell();
  shellRunner.startResult = 'ready';
  await pressButtons('Retry');
  expect(screen.getByText(/^Try a line of Python/)).toBeOnTheScreen();
});

it('loads the program in the editor', async () => {
  await enterCode('x = 1');
  await openShell();
  await pressButtons('Load program');
  expect(shellRunner.calls).toMatchObject([
    { code: 'x = 1', options: { shell: { isProgram: true } } },
  ]);
});

describe('once it is open', () => {
  beforeEach(openShell);

  it('announces the value of an entry', async () => {
    shellRunner.enqueueRuns({ stdout: '42\n', namespaceOutline: '' });
    await submitEntry('6 * 7');
    expect(getAnnouncements()).toEqual(['42']);
  });

  it('continues a block on the Enter button', async () => {
    await typeEntry('if True:');
    await pressButtons('Enter');
    expect(getEntryField()).toHaveTextContent('if True:\n    ', { normalizer: (text) => text });
  });

  it('recalls earlier entries, and then returns to the unsent text', async () => {
    await submitEntry('first');
    await submitEntry('second');
    await typeEntry('unsent');
    await pressButtons('Previous entry', 'Previous entry');
    expect(getEntryField()).toHaveTextContent('first');
    await pressButtons('Next entry', 'Next entry');
    expect(getEntryField()).toHaveTextContent('unsent');
  });

  it("completes a variable and its type's methods", async () => {
    await submitEntry('words = text.split()');
    await typeEntry('wo');
    await pressButtons('Insert words', 'Dot', 'Insert sort()');
    expect(getEntryField()).toHaveTextContent('words.sort()');
  });

  it('keeps unsent text across a change of tab', async () => {
    await typeEntry('unsent');
    await pressByRole(TAB_ROLE, 'Output');
    await openShell();
    expect(getEntryField()).toHaveTextContent('unsent');
  });

  it('says that the variables are gone when the system ends the idle interpreter', async () => {
    await submitEntry('x = 1');
    await performAction(() => shellRunner.setState('starting'));
    expect(screen.getByText(/your variables are gone/)).toBeOnTheScreen();
  });
});
