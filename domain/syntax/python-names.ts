export function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

/** Character class body for the letters of an identifier; an approximation of XID_Start. */
export const LETTER_RANGES =
  'A-Za-z_\\u00aa\\u00b5\\u00ba\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u1fff\\u3040-\\ud7ff';

export const KEYWORDS: ReadonlySet<string> = new Set(
  splitWords(`
    False None True and as assert async await break class continue def del elif else except finally
    for from global if import in is lambda nonlocal not or pass raise return try while with yield
  `),
);

/** Ordered by how early a beginner needs them, which is also their order as completions. */
export const BUILTIN_FUNCTIONS = splitWords(`
  print int input len range str float sum sorted list max min round enumerate open set abs zip dict
  type isinstance super tuple any all bool reversed repr map filter next iter divmod ord chr pow
  format property staticmethod classmethod getattr hasattr setattr issubclass id hash frozenset
  object bin hex oct bytes bytearray callable complex dir vars help slice ascii delattr eval exec
  compile globals locals memoryview aiter anext breakpoint exit quit
`);

export const BUILTIN_EXCEPTIONS = splitWords(`
  ValueError KeyError TypeError IndexError ZeroDivisionError FileNotFoundError Exception NameError
  AttributeError AssertionError RuntimeError StopIteration NotImplementedError OSError EOFError
  ImportError ModuleNotFoundError RecursionError OverflowError ArithmeticError LookupError
  PermissionError FileExistsError IsADirectoryError TimeoutError MemoryError SyntaxError
  IndentationError TabError UnboundLocalError UnicodeError UnicodeDecodeError UnicodeEncodeError
  KeyboardInterrupt SystemExit GeneratorExit StopAsyncIteration BaseException ExceptionGroup
  Warning DeprecationWarning UserWarning
`);

export const BUILTIN_CONSTANTS = splitWords('__name__ NotImplemented Ellipsis');

export const BUILTINS: ReadonlySet<string> = new Set([
  ...BUILTIN_FUNCTIONS,
  ...BUILTIN_EXCEPTIONS,
  ...BUILTIN_CONSTANTS,
]);

/** Each starts a compound statement or a clause. Omits `match` and `case`, which can be names. */
export const COMPOUND_KEYWORDS = splitWords(
  'if elif else for while try except finally with def class async',
);
