import { setTimeout as sleep } from 'node:timers/promises';

import { python, setUpRunner } from './runner-fixture';

const { runCode, runWithAnswers } = setUpRunner();

const repeatShownText = (shownText) => shownText.trim();

describe('input()', () => {
  it('shows the prompt before it asks for the answer', async () => {
    const result = await runWithAnswers('print(input("Name: "))', [repeatShownText]);
    expect(result.stdout).toBe('Name:\n');
  });

  it('labels the prompt and the echoed answer', async () => {
    const { chunks } = await runWithAnswers('print("hi", input("Name: "))', ['Ana']);
    expect(chunks).toEqual([
      { stream: 'prompt', text: 'Name: ' },
      { stream: 'stdin', text: 'Ana\n' },
      { stream: 'stdout', text: 'hi Ana\n' },
    ]);
  });

  it.each([
    ['input(print("a"))', 'a\n'],
    ['input(5)', ''],
    ['input(); print(None)', 'None\n'],
    ['input(""); print("a")', 'a\n'],
    ['print("a", end=""); input()', 'a'],
  ])('grades only the printed text of %s', async (code, stdout) => {
    expect(await runCode(code, { stdin: ['x'] })).toMatchObject({ status: 'completed', stdout });
  });

  it('uses the given stdin before it asks', async () => {
    const result = await runWithAnswers('print(input(), input())', ['b'], { stdin: ['a'] });
    expect(result.stdout).toBe('a b\n');
  });

  it('raises EOFError past the stdin of a non-interactive run', async () => {
    const { error } = await runCode('input()\ninput()', { stdin: ['a'] });
    expect(error).toMatchObject({ typeName: 'EOFError', line: 2 });
  });

  it.each([
    ['an empty line', ''],
    ['non-ASCII text', 'Zoë 🐍'],
    ['quotes and markup', '"""\'`${x}\\n</script>\u2028'],
    ['a line longer than the stdin buffer', 'é'.repeat(200_000)],
  ])('returns %s unchanged', async (_description, line) => {
    expect((await runWithAnswers('print(input())', [line])).stdout).toBe(`${line}\n`);
  });

  it('answers 200 prompts in one run', async () => {
    const code = 'print(sum(int(input("n: ")) for _ in range(200)))';
    expect((await runWithAnswers(code, Array(200).fill('2'))).stdout).toBe('400\n');
  });

  it('works in the run after exit() closed stdin', async () => {
    expect(await runCode('exit()')).toMatchObject({ status: 'completed', traceback: null });
    expect((await runWithAnswers('print(input())', ['a'])).stdout).toBe('a\n');
  });
});

describe('other reads of stdin', () => {
  it.each([
    ['sys.stdin.readline()', "'a\\n'"],
    ['sys.stdin.read()', "'a\\nb\\n'"],
    ['list(sys.stdin)', "['a\\n', 'b\\n']"],
    ['sys.stdin.buffer.read()', "b'a\\nb\\n'"],
    ['open(0).read()', "'a\\nb\\n'"],
    ['getpass.getpass()', "'a'"],
  ])('%s asks for input', async (expression, expected) => {
    const code = `import getpass, sys\nprint(repr(${expression}))`;
    expect((await runWithAnswers(code, ['a', 'b'])).stdout).toBe(`${expected}\n`);
  });
});

describe('getpass()', () => {
  it.each([
    ['getpass("PIN: ")', 'PIN: \n4\n'],
    ['getpass("PIN: ", echo_char="*")', 'PIN: ****\n4\n'],
  ])('%s shows no warning and hides the answer', async (call, shownText) => {
    const code = `from getpass import getpass\nprint(len(${call}))`;
    expect(await runWithAnswers(code, ['1234'])).toMatchObject({ shownText, stdout: '4\n' });
  });

  it('marks only its own request for input as secret', async () => {
    const code = 'import getpass\ninput()\ngetpass.getpass()\ninput()';
    const { inputRequests } = await runWithAnswers(code, ['a', 'b', 'c']);
    expect(inputRequests.map(({ isSecret }) => isSecret)).toEqual([false, true, false]);
  });
});

describe('replay', () => {
  it.each([
    'random.randint(1, 10**6)',
    'uuid.uuid4()',
    'os.urandom(8)',
    'open("/dev/urandom", "rb").read(8)',
    'time.time()',
    'time.perf_counter()',
    'datetime.datetime.now()',
    'os.stat("main.py").st_mtime',
    'set("abcdefgh")',
    'object()',
    'sqlite3.connect(":memory:").execute("select random(), julianday()").fetchone()',
  ])('keeps the value of %s across a prompt', async (expression) => {
    const code = python`
      import datetime, os, random, sqlite3, time, uuid
      value = str(${expression})
      print(value)
      print(input() == value)`;
    expect((await runWithAnswers(code, [repeatShownText])).stdout).toMatch(/^.+\nTrue\n$/);
  });

  it('replays a busy loop on the clock', async () => {
    const code = python`
      import time
      count = 0
      end = time.perf_counter() + 0.3
      while time.perf_counter() < end:
          count += 1
      print(count)
      print(int(input()) == count)`;
    expect((await runWithAnswers(code, [repeatShownText])).stdout).toMatch(/^\d+\nTrue\n$/);
  });

  it('lets the clock advance while the program waits', async () => {
    const code = 'import time\nstart = time.time()\ninput()\nprint(time.time() - start > 0.2)';
    expect((await runWithAnswers(code, [() => sleep(300, '')])).stdout).toBe('True\n');
  });

  it('does not repeat a sleep', async () => {
    const code = python`
      import time
      time.sleep(3)
      start = time.time()
      input()
      print(time.time() - start < 3)`;
    expect((await runWithAnswers(code, [''])).stdout).toBe('True\n');
  });

  it('does not repeat a file write', async () => {
    const code = python`
      for _ in range(3):
          with open("log.txt", "a") as log:
              log.write(input())
      print(open("log.txt").read())`;
    expect((await runWithAnswers(code, ['a', 'b', 'c'])).stdout).toBe('abc\n');
  });

  it('fails the run at a prompt that follows more randomness than the log holds', async () => {
    const code = 'open("/dev/urandom", "rb").read(20_000_000)\ninput()';
    expect((await runWithAnswers(code, ['a'])).status).toBe('replay_failed');
  });
});
