import { createHash, randomBytes } from 'node:crypto';

import { python, setUpRunner } from './runner-fixture';

const MEGABYTE = 1024 * 1024;

const { getRunner, runCode, runWithAnswers } = setUpRunner();
const encodeBytes = (bytes) => ({ base64: Buffer.from(bytes).toString('base64') });
const hashContent = (content) => createHash('sha256').update(content).digest('hex');

describe('inputFiles', () => {
  it.each([
    ['Latin-1 bytes', encodeBytes([0xe9, 0, 0x0d, 0x0a]), 'e9000d0a'],
    ['text with a byte-order mark and CRLF', '\uFEFFé\r\n', 'efbbbfc3a90d0a'],
    ['an empty file', encodeBytes([]), ''],
  ])('delivers %s unchanged', async (_name, content, expectedHex) => {
    const { stdout } = await runCode('print(open("a", "rb").read().hex())', {
      inputFiles: { a: content },
    });
    expect(stdout).toBe(`${expectedHex}\n`);
  });

  it.each(['Übersicht (1) "neu" 🐍.csv', 'constructor', 'a\\b%20.txt'])(
    'delivers a file named %s',
    async (path) => {
      const code = 'import os\nprint(*(set(os.listdir()) - {"main.py"}))';
      expect(await runCode(code, { inputFiles: { [path]: 'a' } })).toMatchObject({
        stdout: `${path}\n`,
        outputFiles: [],
      });
    },
  );

  it('delivers 10 MB, with a surrogate pair across a chunk boundary', async () => {
    const bytes = randomBytes(5 * MEGABYTE);
    const text = `a${'🐍'.repeat(1.25 * MEGABYTE - 1)}`;
    const code = python`
      from hashlib import sha256
      for name in "ab": print(sha256(open(name, "rb").read()).hexdigest())`;
    const { stdout } = await runCode(code, { inputFiles: { a: encodeBytes(bytes), b: text } });
    expect(stdout).toBe(`${hashContent(bytes)}\n${hashContent(text)}\n`);
  });

  it('gives the next run the original of a file that a run overwrote in place', async () => {
    const inputFiles = { 'a.txt': 'old' };
    await runCode('open("a.txt", "r+").write("new")', { inputFiles });
    expect((await runCode('print(open("a.txt").read())', { inputFiles })).stdout).toBe('old\n');
  });

  it('delivers a file again after a run without it', async () => {
    const code = 'import os\nprint(os.path.exists("a.txt"))';
    const outputs = [];
    for (const inputFiles of [{ 'a.txt': 'a' }, {}, { 'a.txt': 'a' }]) {
      outputs.push((await runCode(code, { inputFiles })).stdout);
    }
    expect(outputs).toEqual(['True\n', 'False\n', 'True\n']);
  });

  it('delivers the files of a run that replaces another during its transfer', async () => {
    void runCode('', { inputFiles: { a: 'x'.repeat(3 * MEGABYTE) } });
    const { stdout } = await runCode('print(open("a").read())', { inputFiles: { a: 'new' } });
    expect(stdout).toBe('new\n');
  });
});

describe('the content of outputFiles', () => {
  it('is whole at 5 MB and null above', async () => {
    const content = encodeBytes(randomBytes(5 * MEGABYTE));
    const code = python`
      import os
      os.rename("a", "b")
      open("c", "wb").write(bytes(5 * 1024 * 1024 + 1))`;
    const { outputFiles } = await runCode(code, { inputFiles: { a: content } });
    expect(outputFiles.map(({ base64 }) => base64 && hashContent(base64))).toEqual([
      hashContent(content.base64),
      null,
    ]);
  });

  it('is empty for an empty file', async () => {
    expect((await runCode('open("a", "w")')).outputFiles).toMatchObject([{ base64: '' }]);
  });

  it('carries a SQLite database into the next run', async () => {
    const code = python`
      import sqlite3
      connection = sqlite3.connect("stock.db")
      connection.execute("CREATE TABLE IF NOT EXISTS item (name)")
      connection.execute("INSERT INTO item VALUES ('nut')")
      connection.commit()
      print(*connection.execute("SELECT count(*) FROM item").fetchone())`;
    const [{ path, base64 }] = (await runCode(code)).outputFiles;
    expect((await runCode(code, { inputFiles: { [path]: { base64 } } })).stdout).toBe('2\n');
  });

  it('is that of the latest prompt for a stopped run', async () => {
    const code = 'open("a", "w").write("a")\nwhile True: open("b", "a").write(input())';
    const { outputFiles } = await runWithAnswers(code, ['a', 'b', () => getRunner().stop()]);
    expect(outputFiles).toMatchObject([{ base64: 'YQ==' }, { base64: 'YWI=' }]);
  });
});

it('lists a changed input file among more than 50 new files', async () => {
  const code = 'for n in range(60): open(f"letter{n}", "w")\nopen("sent.log", "a").write("b")';
  const { outputFiles } = await runCode(code, { inputFiles: { 'sent.log': 'a' } });
  expect(outputFiles[0]).toMatchObject({ path: 'sent.log', text: 'ab' });
});

it('passes commandLineArguments to every replay as sys.argv', async () => {
  const { stdout } = await runWithAnswers('import sys\ninput()\nprint(sys.argv)', [''], {
    commandLineArguments: ['-n', 'Zoë "Z"', ''],
  });
  expect(stdout).toBe(`['main.py', '-n', 'Zoë "Z"', '']\n`);
});
