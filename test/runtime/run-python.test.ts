import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const FILES = {
  'greet.py': '\uFEFFname = input("Name: ")\r\nprint("hi", repr(name), repr(input()))\r\n',
  'greet.stdin': '\uFEFFAna\r\n\r\n',
  'eof.py': 'input()\ninput()\n',
  'eof.stdin': 'only line\n',
  'report.py': 'import sys\nprint(sys.argv[1:], open("data/a b.csv", "rb").read())',
  'report.args': '\uFEFF--name "Ana Lee"\r\n',
  'report.files/data/a b.csv': Buffer.from([0xe9, 0x0d, 0x0a]),
  'line.py': 'import turtle\nturtle.forward(50)',
  'colon.py': 'if True\n    print(1)\n',
  'backspace.py': 'print("\\033[32mcart\\b\\bke")',
};

let directory;
const getPath = (name) => path.join(directory, name);
const runCommand = (...args) =>
  spawnSync('npm', ['run', '--silent', 'python:run', '--', ...args], {
    encoding: 'utf8',
    env: process.env,
  });

beforeAll(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'run-python-'));
  mkdirSync(getPath('report.files/data'), { recursive: true });
  for (const [name, text] of Object.entries(FILES)) writeFileSync(getPath(name), text);
});

afterAll(() => rmSync(directory, { recursive: true }));

describe('with --json', () => {
  const fileNames = ['greet.py', 'eof.py', 'colon.py', 'line.py', 'backspace.py'];
  let reports;
  const getReport = (fileName) => reports[fileNames.indexOf(fileName)];

  beforeAll(() => {
    const { stdout } = runCommand('--json', ...fileNames.map(getPath));
    const lines = stdout.trimEnd().split('\n');
    reports = lines.map((line) => JSON.parse(line));
  });

  it('prints one line per file', () => {
    expect(reports.map(({ filePath }) => filePath)).toEqual(fileNames.map(getPath));
  });

  it('answers prompts from the .stdin file', () => {
    expect(getReport('greet.py')).toMatchObject({
      status: 'completed',
      stdout: "hi 'Ana' ''\n",
      stderr: '',
      traceback: null,
      durationMs: expect.any(Number),
      explanation: null,
    });
  });

  it('gives EOF after the last line of the .stdin file', () => {
    expect(getReport('eof.py')).toMatchObject({
      status: 'error',
      traceback: expect.stringMatching(/line 2[^]+EOFError/),
      explanation: { title: expect.any(String), message: expect.any(String), isFallback: false },
    });
  });

  it('gives the whole corrected program as explanation.fixedCode', () => {
    expect(getReport('colon.py').explanation.fixedCode).toBe('if True:\n    print(1)\n');
  });

  it('reports the interpreted output as consoleText and the raw output as stdout', () => {
    expect(getReport('backspace.py')).toMatchObject({
      stdout: '\x1b[32mcart\b\bke\n',
      consoleText: 'cake',
    });
  });

  it('gives drawingSvg only for a program that drew', () => {
    expect(getReport('line.py').drawingSvg).toContain('<path d="M0 0L50 0"');
    expect(getReport('backspace.py').drawingSvg).toBeUndefined();
  });
});

it('passes the .files directory and the .args file to the run', () => {
  expect(runCommand(getPath('report.py')).stdout).toBe("['--name', 'Ana Lee'] b'\\xe9\\r\\n'\n");
});

it('prints the transcript without --json', () => {
  expect(runCommand(getPath('greet.py')).stdout).toBe("Name: Ana\n\nhi 'Ana' ''\n");
});

it('names a missing file and runs nothing', () => {
  expect(runCommand('--json', getPath('greet.py'), 'missing.py')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: 'File not found: missing.py\n',
  });
});
