import { python, setUpRunner } from './runner-fixture';

const { runCode, runWithAnswers } = setUpRunner();

describe('streams', () => {
  it('does not carry an unfinished line into the next run', async () => {
    expect((await runCode('print("a", end="")')).stdout).toBe('a');
    expect((await runCode('print("b")')).stdout).toBe('b\n');
  });

  it('keeps stdout and stderr in order', async () => {
    const code = 'import sys\nprint(1)\nprint(2, file=sys.stderr)\nprint(3)';
    expect(await runWithAnswers(code, [])).toMatchObject({
      shownText: '1\n2\n3\n',
      stdout: '1\n3\n',
      stderr: '2\n',
    });
  });

  it('decodes a character that is split across writes', async () => {
    const code = 'import os\nfor byte in "🐍".encode(): os.write(1, bytes([byte]))';
    expect((await runCode(code)).stdout).toBe('🐍');
  });

  it('treats quotes and markup in the program as data', async () => {
    const text = '"""`${x}` </script> \\ \u2028';
    expect((await runCode(`print(r'''${text}''')`)).stdout).toBe(`${text}\n`);
  });
});

describe('setupCode and testCode', () => {
  it('runs setupCode in the namespace of the program', async () => {
    expect((await runCode('print(price)', { setupCode: 'price = 3' })).stdout).toBe('3\n');
  });

  it('streams all output and grades only that of testCode', async () => {
    const code = 'def double(n): return n * 2\nprint("trial")';
    const result = await runWithAnswers(code, [], { testCode: 'print(double(2))' });
    expect(result).toMatchObject({ shownText: 'trial\n4\n', stdout: '4\n' });
  });

  it('runs testCode after a successful exit', async () => {
    const result = await runCode('total = 1\nraise SystemExit', { testCode: 'print(total)' });
    expect(result).toMatchObject({ status: 'completed', stdout: '1\n' });
  });

  it('skips testCode after an error', async () => {
    const result = await runCode('print("trial")\n1 / 0', { testCode: 'print(1)' });
    expect(result).toMatchObject({ status: 'error', stdout: '' });
  });
});

describe('outputFiles', () => {
  it('lists created and modified files only', async () => {
    const code = python`
      import os, py_compile
      py_compile.compile("main.py")
      os.mkdir("out")
      open("out/new.txt", "w").write("é")
      open("changed.txt", "a").write("b")`;
    const inputFiles = { 'changed.txt': 'a', 'data/unchanged.txt': 'a' };
    expect((await runCode(code, { inputFiles })).outputFiles).toEqual([
      { path: 'changed.txt', byteCount: 2, text: 'ab', isTruncated: false, base64: 'YWI=' },
      { path: 'out/new.txt', byteCount: 2, text: 'é', isTruncated: false, base64: 'w6k=' },
    ]);
  });

  it.each(['pass', '1 / 0', 'exit(1)', 'def keep_globals_alive(): pass'])(
    'flushes a file left open by a program that ends with %s',
    async (lastLine) => {
      const result = await runCode(`file = open("a.txt", "w")\nfile.write("kept")\n${lastLine}`);
      expect(result.outputFiles).toMatchObject([{ text: 'kept' }]);
    },
  );

  it('has no text for a binary file', async () => {
    const { outputFiles } = await runCode('open("a.bin", "wb").write(bytes([255, 254]))');
    expect(outputFiles).toMatchObject([{ byteCount: 2, text: null }]);
  });

  it('truncates a long file at a character boundary', async () => {
    const { outputFiles } = await runCode('open("a.txt", "w").write("€" * 10_000)');
    expect(outputFiles).toMatchObject([
      { path: 'a.txt', byteCount: 30_000, text: '€'.repeat(6_666), isTruncated: true },
    ]);
  });

  it('lists at most 50 files', async () => {
    const { outputFiles } = await runCode('for n in range(60): open(f"{n}.txt", "w").close()');
    expect(outputFiles).toHaveLength(50);
  });
});
