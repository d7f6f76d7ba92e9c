import { suspendPythonStart, type ScreenState } from './screen-state';

function typeInShell(keys) {
  return async (app) => {
    await app.openTab('Playground');
    await app.openTab('Shell');
    if (keys) await app.getShellEntry().pressSequentially(keys);
  };
}

export const SHELL_STATES: Record<string, ScreenState> = {
  shell: {
    performActions: typeInShell(
      'line = "tea,jam,rice"\nline.split(",")\nlen(_)\n2 ** 64\nfor word in line.split():\nprint(li',
    ),
    expectedText: '18446744073709551616',
  },
  'shell-drawing': {
    async performActions(app) {
      await app.openTab('Playground');
      await app.runCode('from turtle import *\ncircle(50)');
      await app.openTab('Drawing');
      await app.openTab('Shell');
      await app.press('Load program');
      await app.getShellEntry().pressSequentially('forward(80)\nround(xcor())\n');
    },
    expectedText: '80',
  },
  'shell-empty': { performActions: typeInShell(''), expectedText: /^Try a line of Python/ },
  'shell-error': {
    performActions: typeInShell('age = "31"\nage + 1\n'),
    expectedText: /^TypeError/,
  },
  'shell-input': { performActions: typeInShell('input("Name: ")\n'), expectedText: 'Name:' },
  'shell-loaded': {
    async performActions(app) {
      await app.openTab('Playground');
      await app.getEditor().fill('def double(number):\n    return number * 2\n\nprint(double(4))');
      await app.press('Hide keyboard');
      await app.openTab('Shell');
      await app.press('Load program');
    },
    expectedText: /^Loaded/,
  },
  'shell-lost': {
    async performActions(app) {
      await typeInShell('6 * 7\n')(app);
      await app.getText('42').waitFor();
      await app.getShellEntry().pressSequentially('while True: pass\n\n');
      await app.press('Stop entry');
    },
    expectedText: /variables are gone/,
  },
  'shell-python-failed': {
    query: 'learner=onboarded&fault=python',
    performActions: typeInShell(''),
    expectedText: 'Python could not start. Restart the app.',
  },
  'shell-starting': {
    performActions: (app) => suspendPythonStart(app).then(() => typeInShell('')(app)),
    expectedText: 'Starting Python…',
  },
  'shell-long-text': {
    performActions: typeInShell('[f"invoice_{number:04}.pdf" for number in range(40)]\n'),
    expectedText: /invoice_0039/,
  },
};
