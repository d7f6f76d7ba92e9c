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

it('prints one JSON line per file, with answers from its .stdin file and then EOF', () => {
  const { stdout } = runCommand('--json', getPath('greet.py'), getPath('eof.py'));
  const lines = stdout.trimEnd().split('\n');
  expect(lines.map((line) => JSON.parse(line))).toMatchObject([
    {
      filePath: getPath('greet.py'),
      status: 'completed',
      stdout: "hi 'Ana' ''\n",
      stderr: '',
      traceback: null,
      durationMs: expect.any(Number),
      explanation: null,
    },
    {
      status: 'error',
      traceback: expect.stringMatching(/line 2[^]+EOFError/),
      explanation: { title: expect.any(String), message: expect.any(String), isFallback: false },
    },
  ]);
});

it('gives the whole corrected program as explanation.fixedCode', () => {
  const { explanation } = JSON.parse(runCommand('--json', getPath('colon.py')).stdout);
  expect(explanation.fixedCode).toBe('if True:\n    print(1)\n');
});

it('reports the interpreted output as consoleText and the raw output as stdout', () => {
  expect(JSON.parse(runCommand('--json', getPath('backspace.py')).stdout)).toMatchObject({
    stdout: '\x1b[32mcart\b\bke\n',
    consoleText: 'cake',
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

it('gives drawingSvg only for a program that drew', () => {
  const { stdout } = runCommand('--json', getPath('line.py'), getPath('greet.py'));
  const svgs = stdout
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line).drawingSvg);
  expect(svgs).toEqual([expect.stringContaining('<path d="M0 0L50 0"'), undefined]);
});
