import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { python, setUpRunner } from './runner-fixture';

const HASH_SEED = 7;
const { runCode } = setUpRunner({ hashSeed: HASH_SEED });

it('imports the current version of a module that the program writes', async () => {
  const createProgram = (value) =>
    `open("helper.py", "w").write("N = ${value}")\nimport helper\nprint(helper.N)`;
  expect((await runCode(createProgram(1))).stdout).toBe('1\n');
  expect((await runCode(createProgram(2))).stdout).toBe('2\n');
});

it('draws other random numbers in the next run', async () => {
  const code = 'import random\nprint(random.getrandbits(64))';
  expect((await runCode(code)).stdout).not.toBe((await runCode(code)).stdout);
});

it.each([
  ['total = 1', '"total" in globals()', 'False'],
  ['math.pi = 3', 'math.pi', '3.141592653589793'],
  ['builtins.len = lambda value: 0', 'len("ab")', '2'],
  ['sys.stdout = None', '1', '1'],
  ['sys.setrecursionlimit(50)', 'sys.getrecursionlimit()', '1000'],
  ['os.environ["A"] = "1"', 'os.getenv("A")', 'None'],
  ['open("a.txt", "w").close()', 'os.listdir()', "['main.py']"],
  ['open("/tmp/a.txt", "w").close()', 'os.listdir("/tmp")', '[]'],
  ['os.chdir("/tmp")', 'os.getcwd()', '/home/learner'],
  ['os.rename("/tmp", "/moved")', 'os.path.isdir("/tmp"), os.path.isdir("/moved")', 'True False'],
  ['os.chmod(".", 0)', 'os.listdir()', "['main.py']"],
  ['os.open("main.py", os.O_RDONLY)', 'os.open("main.py", os.O_RDONLY)', '3'],
  ['os.close(1)', '1', '1'],
  ['os.write(1, bytes([0xF0]))', '1', '1'],
  ['os.remove(sys.path[1])', '__import__("string").digits', '0123456789'],
  ['os.truncate(sys.path[1], 0)', '__import__("string").digits', '0123456789'],
  ['os._exit(0)', '1', '1'],
])('undoes %s', async (statement, expression, expected) => {
  const imports = 'import builtins, math, os, sys\n';
  expect((await runCode(imports + statement)).status).toBe('completed');
  expect((await runCode(`${imports}print(${expression})`)).stdout).toBe(`${expected}\n`);
});

it('rejects a write into the standard library archive', async () => {
  const { error } = await runCode('import sys\nopen(sys.path[1], "r+b", 0).write(b"x")');
  expect(error.message).toContain('Read-only file system');
});

it('gives the same results after a reset as a newly loaded stock Pyodide', async () => {
  const code = python`
    import collections, decimal, hashlib, itertools, json, math, pickle, random, re, sqlite3, sys
    print(sys.version, sys.getrecursionlimit(), hash("snake"), set("abcdefgh"))
    random.seed(1)
    print(random.random(), random.sample(range(100), 5))
    print(decimal.Decimal(1) / 7, math.pi, math.factorial(30), re.findall(r"\w+", "a é"))
    print(json.dumps(collections.Counter("hello")), list(itertools.pairwise("abc")))
    print(hashlib.sha256(pickle.dumps([1, "a"])).hexdigest())
    print(sqlite3.connect("a.db").execute("select count(*) from sqlite_master").fetchall())`;
  const stockScript = `
    require('pyodide')
      .loadPyodide({ env: { PYTHONHASHSEED: '${HASH_SEED}' } })
      .then((pyodide) => pyodide.runPython(process.argv[1]));`;
  const stockResult = await promisify(execFile)(process.execPath, ['-e', stockScript, code]);

  await runCode(python`
    import decimal, json, math, re, sqlite3
    decimal.getcontext().prec = 3
    math.pi = json.dumps = re.findall = None
    sqlite3.connect("a.db").execute("create table items (name)")
    while True: print("x" * 1000)`);
  expect(await runCode(code)).toMatchObject({ status: 'completed', stdout: stockResult.stdout });
});
