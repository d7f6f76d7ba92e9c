// The expected values are those of CPython 3.14.
import { python, setUpRunner } from './runner-fixture';

const { runCode, runWithAnswers } = setUpRunner();

it.each([
  ['sys', '__name__, sys.argv, input', "__main__ ['main.py'] <built-in function input>"],
  ['sys', '[name for name in globals() if name[0] != "_"]', "['sys']"],
  ['sys', '"json" in sys.modules, "os" in sys.modules', 'False True'],
  ['os', 'os.get_terminal_size().columns', '80'],
  ['decimal', 'decimal.Decimal("0.1") * 3', '0.3'],
  ['fractions', 'fractions.Fraction(2, 6)', '1/3'],
  ['statistics', 'statistics.median([1, 2, 4, 5])', '3.0'],
  ['csv', `next(csv.reader(['a,"b,c"']))`, "['a', 'b,c']"],
  ['json', 'json.dumps({"a": [None, 1.5]})', '{"a": [null, 1.5]}'],
  ['dataclasses', 'dataclasses.make_dataclass("Point", ["x"])(1)', 'Point(x=1)'],
  ['hashlib', 'hashlib.sha256(b"abc").hexdigest()[:8]', 'ba7816bf'],
  [
    'hashlib',
    'hashlib.pbkdf2_hmac("sha1", b"password", b"salt", 2, 24).hex()',
    'ea6c014dc72d6f8ccd1ed92ace1d41f0d8de8957cae93136',
  ],
  ['datetime', 'datetime.datetime.strptime("2024-02-29", "%Y-%m-%d").strftime("%A")', 'Thursday'],
  ['argparse', 'argparse.ArgumentParser().format_usage().strip()', 'usage: main.py [-h]'],
  ['gzip', 'gzip.decompress(gzip.compress("€".encode("cp1252")))', "b'\\x80'"],
  ['xml.etree.ElementTree', 'xml.etree.ElementTree.fromstring("<a>b</a>").text', 'b'],
])('%s: %s', async (moduleName, expression, expected) => {
  const result = await runCode(`import ${moduleName}\nprint(${expression})`);
  expect(result).toMatchObject({ stdout: `${expected}\n`, stderr: '', traceback: null });
});

it.each([
  [2, 'completed', /Ran 1 test in .+\n\nOK\n$/],
  [3, 'error', /self\.assertEqual\(1 \+ 1, 3\)[^]+FAILED \(failures=1\)\n$/],
])('runs unittest.main() on a test that expects 1 + 1 to be %d', async (sum, status, report) => {
  const result = await runCode(python`
    import unittest
    class SumTest(unittest.TestCase):
        def test_sum(self):
            self.assertEqual(1 + 1, ${sum})
    unittest.main()`);
  expect(result).toMatchObject({ status, stderr: expect.stringMatching(report), traceback: null });
});

it('finds the doctests of the program', async () => {
  const { stdout } = await runCode(python`
    import doctest
    def double(n):
        """
        >>> double(2)
        4
        """
        return n * 2
    print(doctest.testmod())`);
  expect(stdout).toBe('TestResults(failed=0, attempted=1)\n');
});

it('stores an SQLite database in a file', async () => {
  const { stdout } = await runCode(python`
    import sqlite3
    with sqlite3.connect("shop.db") as database:
        database.execute("create table items as select 'tea' as name")
    print(sqlite3.connect("shop.db").execute("select * from items").fetchall())`);
  expect(stdout).toBe("[('tea',)]\n");
});

it.each([
  ['r', "{'ana': [1, 2]}\n"],
  ['c', "{'ana': [1, 2]}\n"],
  ['n', '{}\n'],
])('reopens a shelf with the flag "%s"', async (flag, expected) => {
  const { stdout } = await runCode(python`
    import shelve
    with shelve.open("scores") as scores:
        scores.update(ana=[1, 2], ben=[3])
        del scores["ben"]
    with shelve.open("scores", "${flag}") as scores:
        print(dict(scores))`);
  expect(stdout).toBe(expected);
});

it.each([
  ['dbm.open("scores")', "db file doesn't exist"],
  ['dbm.open("scores", "c").close(); dbm.open("scores")["a"] = "b"', 'readonly database'],
])('rejects %s', async (statement, message) => {
  expect((await runCode(`import dbm\n${statement}`)).error.message).toContain(message);
});

it('copies and removes directories', async () => {
  const code = python`
    import pathlib, shutil
    shutil.copytree("inbox", "archive")
    shutil.rmtree("inbox")
    print(*pathlib.Path().rglob("*.txt"))`;
  const { stdout } = await runCode(code, { inputFiles: { 'inbox/a.txt': '' } });
  expect(stdout).toBe('archive/a.txt\n');
});

it.each([
  ['csv', 'csv.pyc'],
  ['logging', 'logging/__init__.pyc'],
  ['xml.dom', 'xml/dom/__init__.py'],
  ['xml.dom.minidom', 'xml/dom/minidom.py'],
])('sets __file__ of %s to %s in the archive', async (moduleName, expectedPath) => {
  const { stdout } = await runCode(`import ${moduleName}\nprint(${moduleName}.__file__)`);
  expect(stdout).toBe(`/lib/python314.zip/${expectedPath}\n`);
});

it('starts with the index that zipimport reads from the archive', async () => {
  const { stdout } = await runCode(python`
    from zipimport import _read_directory, _zip_directory_cache
    print(_zip_directory_cache == {"/lib/python314.zip": _read_directory("/lib/python314.zip")})
  `);
  expect(stdout).toBe('True\n');
});

it("skips invalid bytecode in a program's own archive", async () => {
  const { stdout } = await runCode(python`
    import sys, zipfile
    with zipfile.ZipFile("own.zip", "w") as archive:
        archive.writestr("tax.pyc", "invalid")
        archive.writestr("tax.py", "print(__file__)")
    sys.path.append("own.zip")
    import tax
  `);
  expect(stdout).toBe('own.zip/tax.py\n');
});

it('imports a module from inputFiles', async () => {
  const inputFiles = { 'helper.py': 'print(__name__)' };
  expect((await runCode('import helper', { inputFiles })).stdout).toBe('helper\n');
});

it.each(['json', 're', 'token', 'random'])(
  'imports a %s.py that the program wrote in place of the standard module',
  async (name) => {
    const code = `with open("${name}.py", "w") as file: file.write("print('own')")\nimport ${name}`;
    expect((await runCode(code)).stdout).toBe('own\n');
  },
);

it.each([
  ['json/__init__.py', 'False\n'],
  ['json/data.txt', 'True\n'],
])('resolves "import json" beside %s', async (path, stdout) => {
  const code = 'import json\nprint(hasattr(json, "dumps"))';
  expect((await runCode(code, { inputFiles: { [path]: '' } })).stdout).toBe(stdout);
});

it('reports an error after the program replaced modules that format tracebacks', async () => {
  const inputFiles = { 'ast.py': '', 'tokenize.py': '' };
  const { traceback } = await runCode('import ast, tokenize\nprint(1 / 0)', { inputFiles });
  expect(traceback).toContain('    print(1 / 0)\n          ~~^~~\nZeroDivisionError');
});

it('finds each module that the program writes between imports', async () => {
  const code = python`
    for index in range(100):
        open(f"module_{index}.py", "w").close()
        __import__(f"module_{index}")`;
  expect((await runCode(code)).traceback).toBeNull();
});

it.each([
  ['%d %B, %l:%M %p', '05 March,  7:04 AM'],
  ['%-l%P, %k', '7am,  7'],
  ['%-d/%_m/%0e', '5/ 3/05'],
  ['%^a %#b %#p', 'TUE MAR am'],
  ['%10A|%4d', '   Tuesday|0005'],
  ['%Q é %%l 100%', '%Q é %l 100%'],
])('formats a date with "%s"', async (format, expected) => {
  const code = `import datetime\nprint(datetime.datetime(2024, 3, 5, 7, 4).strftime("${format}"))`;
  expect((await runCode(code)).stdout).toBe(`${expected}\n`);
});

it.each([
  'time.time()',
  'time.time_ns()',
  'time.perf_counter()',
  'time.monotonic()',
  'time.process_time()',
  'datetime.datetime.now()',
])('advances %s at every reading', async (expression) => {
  const { stdout } = await runCode(python`
    import datetime, time
    readings = [${expression} for _ in range(20_000)]
    print(readings == sorted(set(readings)))`);
  expect(stdout).toBe('True\n');
});

it.each([
  'os.system("clear")',
  'os.system("CLS")',
  'os.system("cls||clear")',
  'os.system("tput reset")',
  'subprocess.call("cls", shell=True)',
  'subprocess.run(["cmd", "/c", "cls"], check=True).returncode',
])('%s clears the console outside the graded output', async (expression) => {
  expect(await runWithAnswers(`import os, subprocess\nprint(${expression})`, [])).toMatchObject({
    shownText: '\x1b[H\x1b[2J\x1b[3J0\n',
    stdout: '0\n',
  });
});

it.each([
  ['', ''],
  ['color 0a', ''],
  ['ls clear', 'ls clear: Programs in Snakelet cannot start other programs.\n'],
])('continues after os.system("%s")', async (command, stderr) => {
  const result = await runCode(`import os\nos.system("${command}")`);
  expect(result).toMatchObject({ status: 'completed', stderr });
});

it('logs to stderr', async () => {
  const { stderr } = await runCode('import logging\nlogging.warning("low stock")');
  expect(stderr).toBe('WARNING:root:low stock\n');
});

it('reads the source of a class', async () => {
  const { stdout } = await runCode(
    'import inspect\nclass Dog: pass\nprint(inspect.getsource(Dog))',
  );
  expect(stdout).toBe('class Dog: pass\n\n');
});

it('prints help for a function', async () => {
  const { stdout } = await runCode('def greet(name):\n  "Say hello."\nhelp(greet)');
  expect(stdout).toBe(
    'Help on function greet in module __main__:\n\ngreet(name)\n    Say hello.\n\n',
  );
});

it('runs atexit handlers and then finalizers', async () => {
  const { stdout } = await runCode(python`
    import atexit
    class Dog:
        def __del__(self): print("finalized", Dog.__name__)
    dog = Dog()
    atexit.register(print, "exiting")`);
  expect(stdout).toBe('exiting\nfinalized Dog\n');
});

it('runs asyncio tasks concurrently', async () => {
  const { stdout } = await runCode(python`
    import asyncio
    async def print_after(seconds):
        await asyncio.sleep(seconds)
        print(seconds)
    async def main():
        await asyncio.gather(print_after(0.2), print_after(0))
    asyncio.run(main())`);
  expect(stdout).toBe('0\n0.2\n');
});

it.each([
  ['sys.exit()', 'completed', ''],
  ['sys.exit(0)', 'completed', ''],
  ['sys.exit(2)', 'error', ''],
  ['sys.exit("No file")', 'error', 'No file\n'],
  ['os._exit(1)', 'error', ''],
])('%s ends with status %s and no traceback', async (statement, status, stderr) => {
  const result = await runCode(`import os, sys\n${statement}\nprint("unreached")`);
  expect(result).toMatchObject({ status, stdout: '', stderr, traceback: null });
});

it('accepts a byte-order mark and CRLF', async () => {
  const { stdout } = await runCode('\uFEFFif True:\r\n  print(repr("""a\r\nb"""))\r\n');
  expect(stdout).toBe("'a\\nb'\n");
});

it.each([
  ['from tkinter import Tk', 'cannot open windows'],
  ['from tkinter import ttk', 'cannot open windows'],
  ['import pip', 'packages cannot be installed'],
  ['import numpy', 'packages cannot be installed'],
  ['import curses', 'not included in Snakelet'],
  ['import hashlib; hashlib.scrypt', 'not included in Snakelet'],
  ['import threading; threading.Thread().start()', 'cannot start threads'],
  ['import subprocess; subprocess.run(["ls"])', 'cannot start other programs'],
  ['import zoneinfo; zoneinfo.ZoneInfo("Europe/London")', 'no list of time zones'],
])('explains why %s fails', async (code, note) => {
  expect((await runCode(code)).traceback).toContain(note);
});
