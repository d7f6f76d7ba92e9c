import { splitWords } from '@/domain/syntax/python-names';

function createNameTable(namesByOwner: Record<string, string>): ReadonlyMap<string, string[]> {
  return new Map(Object.entries(namesByOwner).map(([owner, names]) => [owner, splitWords(names)]));
}

/** Public attributes, keyed by the type name that appears in error messages. */
export const TYPE_MEMBERS = createNameTable({
  str: `capitalize casefold center count encode endswith expandtabs find format index isalnum
    isalpha isascii isdecimal isdigit isidentifier islower isnumeric isspace istitle isupper join
    ljust lower lstrip partition removeprefix removesuffix replace rfind rindex rjust rsplit rstrip
    split splitlines startswith strip swapcase title translate upper zfill`,
  list: 'append clear copy count extend index insert pop remove reverse sort',
  dict: 'clear copy fromkeys get items keys pop popitem setdefault update values',
  set: `add clear copy difference discard intersection isdisjoint issubset issuperset pop remove
    symmetric_difference union update`,
  tuple: 'count index',
  float: 'is_integer',
  '_io.TextIOWrapper': 'close closed flush read readline readlines seek tell write writelines',
  're.Match': 'end group groupdict groups span start',
  Counter: 'elements most_common subtract total',
  'collections.deque': 'append appendleft extend pop popleft rotate',
  'datetime.date': 'day isoformat isoweekday month replace strftime weekday year',
  'datetime.datetime': `date day hour isoformat minute month replace second strftime time timestamp
    weekday year`,
  'datetime.timedelta': 'days seconds total_seconds',
  PosixPath: `exists glob is_dir is_file iterdir mkdir name open parent read_text rename stem suffix
    unlink with_suffix write_text`,
});

/** The names that beginners use from each module. */
export const MODULE_MEMBERS = createNameTable({
  math: `ceil comb cos degrees exp fabs factorial floor gcd hypot inf isclose isqrt lcm log log10
    log2 pi pow prod radians sin sqrt tan tau trunc`,
  random: 'choice choices randint random randrange sample seed shuffle uniform',
  statistics: 'mean median mode stdev variance',
  datetime: 'date datetime timedelta timezone',
  time: 'perf_counter sleep time',
  collections: 'Counter OrderedDict defaultdict deque namedtuple',
  dataclasses: 'asdict dataclass field',
  enum: 'Enum auto',
  abc: 'ABC abstractmethod',
  functools: 'cache lru_cache partial reduce total_ordering wraps',
  itertools: 'accumulate chain combinations cycle groupby islice permutations product zip_longest',
  operator: 'attrgetter itemgetter',
  copy: 'deepcopy',
  pathlib: 'Path',
  json: 'JSONDecodeError dump dumps load loads',
  csv: 'DictReader DictWriter reader writer',
  re: 'IGNORECASE compile findall finditer fullmatch match search split sub',
  string: 'ascii_letters ascii_lowercase ascii_uppercase digits punctuation',
  decimal: 'Decimal',
  fractions: 'Fraction',
  typing: 'Any Callable Optional Union',
  unittest: 'TestCase',
  sqlite3: 'connect',
  os: 'getcwd listdir mkdir path remove rename',
  'os.path': 'abspath basename dirname exists getsize isdir isfile splitext',
  sys: 'argv exit maxsize stderr stdin stdout version',
  pprint: 'pprint',
  turtle: `Screen Turtle backward begin_fill bgcolor end_fill exitonclick fillcolor forward
    hideturtle pencolor pendown pensize penup setheading`,
});

export const MODULE_NAMES = [
  ...MODULE_MEMBERS.keys(),
  ...splitWords(
    'argparse asyncio bisect calendar cmath hashlib heapq io logging secrets shutil textwrap unicodedata uuid',
  ),
];

/** Third-party packages and their usual aliases. */
export const PACKAGE_NAMES = splitWords(`
  numpy np pandas pd matplotlib plt seaborn scipy sympy sklearn torch tensorflow keras requests bs4
  flask django fastapi pygame PIL cv2 openpyxl yaml pytz pytest pip micropip colorama rich tabulate
  pyperclip selenium kivy
`);

function listOwners(table: ReadonlyMap<string, string[]>, name: string): string[] {
  return [...table].filter(([, names]) => names.includes(name)).map(([owner]) => owner);
}

export function findMethodOwners(name: string): string[] {
  return listOwners(TYPE_MEMBERS, name).filter((owner) =>
    /^(?:str|list|dict|set|_io.*)$/.test(owner),
  );
}

export function findModulesWith(name: string): string[] {
  return listOwners(MODULE_MEMBERS, name);
}
