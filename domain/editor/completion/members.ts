import { parseTemplates, type Template } from './template';

export type ValueType =
  'str' | 'list' | 'dict' | 'set' | 'file' | 'turtle' | 'screen' | 'number' | 'object';

/** Each list starts with what a beginner uses most. */
export const TYPE_MEMBERS: Record<ValueType, Template[]> = {
  str: parseTemplates(`
    split(|) strip() lower() upper() join(|) replace(|) startswith(|) endswith(|) title() count(|)
    find(|) isdigit() isalpha() isupper() islower() isalnum() isspace() capitalize() index(|)
    splitlines() rstrip(|) lstrip(|) center(|) ljust(|) rjust(|) zfill(|) format(|) partition(|)
    removeprefix(|) removesuffix(|)
  `),
  list: parseTemplates(`
    append(|) pop(|) sort(|) remove(|) insert(|) index(|) count(|) extend(|) reverse() copy() clear()
  `),
  dict: parseTemplates(`
    items() get(|) values() keys() pop(|) update(|) setdefault(|) copy() clear()
  `),
  set: parseTemplates(`
    add(|) discard(|) remove(|) union(|) intersection(|) difference(|) issubset(|) update(|)
  `),
  file: parseTemplates('read() write(|) readlines() readline() writelines(|) close()'),
  turtle: parseTemplates(`
    forward(|) left(|) right(|) color(|) penup() pendown() goto(|) circle(|) backward(|) pensize(|)
    speed(|) shape(|) begin_fill() end_fill() fillcolor(|) pencolor(|) dot(|) write(|) stamp()
    setheading(|) teleport(|) hideturtle() showturtle() home() clear() xcor() ycor() distance(|)
  `),
  screen: parseTemplates(`
    bgcolor(|) setup(|) colormode(|) tracer(|) update() textinput(|) numinput(|) exitonclick()
  `),
  number: [],
  object: [],
};

export const MEMBERS_OF_UNKNOWN_TYPE: Template[] = [
  ...parseTemplates('append(|) split(|) strip() items() get(|) lower()'),
  ...(['str', 'list', 'dict', 'set', 'file'] as const).flatMap((type) => TYPE_MEMBERS[type]),
  ...parseTemplates(`
    __init__(|) most_common(|) read_text(|) write_text(|) exists() writerow(|) strftime(|)
    isoformat() assertEqual(|) assertTrue(|) assertRaises(|)
  `),
];

export const MODULE_MEMBERS: ReadonlyMap<string, Template[]> = new Map(
  Object.entries({
    random: 'randint(|) choice(|) shuffle(|) random() sample(|) seed(|) uniform(|) randrange(|)',
    math: 'sqrt(|) pi floor(|) ceil(|) hypot(|) gcd(|) factorial(|) isclose(|) sin(|) cos(|) inf',
    turtle: ['Turtle()', ...TYPE_MEMBERS.turtle, 'Screen()', 'done()', ...TYPE_MEMBERS.screen].join(
      ' ',
    ),
    json: 'load(|) dump(|) loads(|) dumps(|) JSONDecodeError',
    csv: 'reader(|) writer(|) DictReader(|) DictWriter(|)',
    datetime: 'date datetime timedelta(|) now() strptime(|)',
    collections: 'Counter(|) defaultdict(|) deque(|) namedtuple(|)',
    dataclasses: 'dataclass field(|) asdict(|)',
    pathlib: 'Path(|)',
    statistics: 'mean(|) median(|) mode(|) stdev(|)',
    string: 'ascii_lowercase ascii_uppercase ascii_letters digits punctuation',
    time: 'sleep(|) time() perf_counter()',
    re: 'search(|) findall(|) sub(|) fullmatch(|) match(|) split(|) compile(|)',
    itertools: 'product(|) combinations(|) permutations(|) chain(|) count(|) groupby(|)',
    functools: 'cache reduce(|) partial(|) wraps(|)',
    enum: 'Enum auto()',
    os: 'path listdir(|) remove(|)',
    sys: 'exit(|) stdin stdout stderr argv',
    unittest: 'TestCase main(|)',
  }).map(([moduleName, list]) => [moduleName, parseTemplates(list)]),
);
