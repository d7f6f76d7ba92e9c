- code: |
    import json
    json.load("a.json")
  expected:
    title: Open file needed
    message:
      '`json.load()` needs an open file, but was given text. Pass it the file from `open()`, or
      use `json.loads()` for text.'
    line: 2
    entryId: json-load

- code: |
    items = []
    items.push(1)
  expected:
    title: Python does this differently
    message: '`items` is a list, which has no `.push`. Use `.append()` instead.'
    line: 2
    entryId: attribute-error

- code: |
    word = "a"
    print(word.length)
  expected:
    title: Python does this differently
    message: '`word` is text, which has no `.length`. Use `len(word)` instead.'
    line: 2
    entryId: attribute-error

- code: |
    with open("a.txt", "w") as f:
        f.writeline("a")
  expected:
    title: Python does this differently
    message: '`f` is an open file, which has no `.writeline`. Use `f.write(text + "\n")` instead.'
    line: 2
    entryId: attribute-error

- code: |
    price = 2.55
    print(price.round(1))
  expected:
    title: Function used as method
    message: '`round` is a function, so the value goes inside its brackets. Write `round(price, 1)`.'
    line: 2
    entryId: dot-notation

- code: |
    words = ["a"]
    print(words.upper())
  expected:
    title: Method of another type
    message: "`words` holds the list `['a']`, but `.upper()` works on text. Use it on one item at a
      time, for example in a loop."
    line: 2
    entryId: attribute-error

- code: |
    s = "abc"
    out = ""
    for c in s:
        out.append(c)
  expected:
    title: Method of another type
    message:
      '`out` holds the text `""`, but `.append()` works on a list. Make it a list on line 2, or
      build new text with `+` and slices.'
    line: 4
    entryId: attribute-error

- code: |
    nums = 1, 2, 3
    nums.append(4)
  expected:
    title: Method of another type
    message: '`nums` holds the tuple `(1, 2, 3)`, but `.append()` works on a list. A tuple cannot
      change, so make a list with square brackets or `list(nums)`.'
    line: 2
    entryId: attribute-error

- code: |
    open("a.txt", "w").write("a b")
    with open("a.txt") as f:
        print(f.split())
  expected:
    title: Method of another type
    message: '`f` is an open file, but `.split()` works on text. Read it first with `f.read()`.'
    line: 3
    entryId: attribute-error

- code: |
    name = "a.txt"
    print(name.read())
  expected:
    title: Method of another type
    message:
      '`name` holds the text `"a.txt"`, but `.read()` works on an open file. Open the file with
      `open()`, and use what that gives back.'
    line: 2
    entryId: attribute-error

- code: |
    n = int(input())
    if n.isdigit():
        pass
  stdin:
    - '5'
  expected:
    title: Method of another type
    message:
      '`n` holds the number `5`, but `.isdigit()` works on text. Keep it as text, or convert it
      with `str(n)`.'
    line: 2
    entryId: attribute-error

- code: |
    d = {"a": 1}
    d["a"].append(2)
  expected:
    title: Method of another type
    message: '`d["a"]` holds the number `1`, but `.append()` works on a list. Check where this value
      comes from.'
    line: 2
    entryId: attribute-error

- code: |
    b"a".encode()
  expected:
    title: Method of another type
    message: '`b"a"` is raw bytes, but `.encode()` works on text. Check where this value comes from.'
    line: 1
    entryId: attribute-error

- code: |
    print("a", file="out.txt")
  expected:
    title: Method of another type
    message: '`"out.txt"` is text, but `.write()` works on an open file. Open the file with
      `open()`, and use what that gives back.'
    line: 1
    entryId: attribute-error

- code: |
    items = []
    items.apend(1)
  expected:
    title: No such attribute
    message: '`items` holds the list `[]`, which has no `.apend`. The closest name is `append`.'
    line: 2
    entryId: attribute-error

- code: |
    ages = {"a": 1}
    for n in ages.key():
        print(n)
  expected:
    title: No such attribute
    message: "`ages` holds the dictionary `{'a': 1}`, which has no `.key`. The closest name is `keys`."
    line: 2
    entryId: attribute-error

- code: |
    msg = input()
    print(msg.titel())
  stdin:
    - a
  expected:
    title: No such attribute
    message: '`msg` holds the text `"a"`, which has no `.titel`. The closest name is `title`.'
    line: 2
    entryId: attribute-error

- code: |
    from collections import Counter
    print(Counter("aa").mostcommon(1))
  expected:
    title: No such attribute
    message: '`Counter("aa")` gives a `Counter` object, which has no `.mostcommon`. The closest name
      is `most_common`.'
    line: 2
    entryId: attribute-error

- code: |
    name = "Al"
    print("Hi". name)
  expected:
    title: Dot between two values
    message:
      '`"Hi"` and `name` are two separate values, with a dot between them. Use a comma: `"Hi",
      name`.'
    line: 2
    entryId: comma

- code: |
    person = {"name": "Al"}
    print(person.name)
  expected:
    title: Dot on a dictionary
    message: '`person` is a dictionary, so its values are reached with square brackets. Write
      `person["name"]`.'
    line: 2
    entryId: key

- code: |
    "2025-01-01".strftime("%A")
  expected:
    title: Text needs converting first
    message: '`"2025-01-01"` is text, but `.strftime` belongs to a date. Convert it with
      `date.fromisoformat()` or `datetime.strptime()`.'
    line: 1
    entryId: datetime-date-fromisoformat

- code: |
    try:
        int("a")
    except ValueError as e:
        print(e.message)
  expected:
    title: No such attribute
    message: '`e` is a `ValueError` object, which has no `.message`. Get its text with `str(e)`.'
    line: 4
    entryId: attribute-error

- code: |
    word = "a"
    word.shout()
  expected:
    title: No such attribute
    message:
      '`word` holds the text `"a"`, which has no `.shout`. Check that it is the value you meant;
      `print(dir(word))` lists what it has.'
    line: 2
    entryId: attribute-error

- code: |
    class P:
        def __init__(self, n):
            self.n = n
    ps = [P(1), P(2)]
    print(ps.n)
  expected:
    title: No such attribute
    message: '`ps` holds the list `[P(n = 1), P(n = 2)]`, which has no `.n`. That belongs to `P`
      objects, so use one of those here.'
    line: 5
    entryId: attribute-error

- code: |
    int.foo
  expected:
    title: No such attribute
    message:
      The type `int` has no `.foo`. Check the name, and whether you meant one of your own values
      before the dot.
    line: 1
    entryId: attribute-error

- code: |
    from datetime import date
    date.now()
  expected:
    title: No such attribute
    message: The type `date` has no `.now`. Use `date.today()` or `datetime.now()`.
    line: 2
    entryId: attribute-error

- code: |
    with open("a.txt", "w") as f:
        f.append("a")
  expected:
    title: Method of another type
    message:
      '`f` is an open file, but `.append()` works on a list. Open it with mode `"a"`, and add to
      it with `.write()`.'
    line: 2
    entryId: attribute-error

- code: |
    from pathlib import Path
    print(Path("a").read())
  expected:
    title: Method of another type
    message: '`Path("a")` gives a path, but `.read()` works on an open file. Use `.read_text()` or
      `.write_text()` on a path.'
    line: 2
    entryId: attribute-error

- code: |
    tags = ["a"]
    print(tags.join("-"))
  expected:
    title: Python does this differently
    message: '`tags` is a list, which has no `.join`. Use `"-".join(tags)` instead.'
    line: 2
    entryId: attribute-error

- code: |
    with open("a.txt", "w") as f:
        f.print("a")
  expected:
    title: Python does this differently
    message: '`f` is an open file, which has no `.print`. Use `f.write(text + "\n")` instead.'
    line: 2
    entryId: attribute-error

- code: |
    user = "al"
    host = "org"
    address = user.host
  expected:
    title: Dot between two values
    message:
      'A dot does not join `user` and `host`. Use `+`, with quotes for a dot that is text: `user
      + "." + host`.'
    line: 3
    entryId: comma

- code: |
    ages = {"Al": 3}
    name = "Al"
    age = ages.name
  expected:
    title: Dot on a dictionary
    message: '`ages` is a dictionary, so its values are reached with square brackets. Write `ages[name]`.'
    line: 3
    entryId: key

- code: |
    class Log:
        def __init__(self):
            self.laps = []
        def add(self, laps):
            laps.append(laps)
    Log().add(2)
  expected:
    title: Method of another type
    message:
      "`laps` holds the number `2`, but `.append()` works on a list. For the object's own `laps`,
      write `self.laps`."
    line: 5
    entryId: attribute-error

- code: |
    names = ["Al"]
    for name in names:
        print(names.length)
  expected:
    title: Python does this differently
    message: '`names` is a list, which has no `.length`. Use `len(names)` instead.'
    line: 3
    entryId: attribute-error

- code: |
    print("a1".findall("1"))
  expected:
    title: Python does this differently
    message: '`"a1"` is text, which has no `.findall`. Use `re.findall(pattern, "a1")` instead.'
    line: 1
    entryId: attribute-error

- code: |
    teams = {}
    teams["red"] = "Ana"
    teams["red"].append("Bo")
  expected:
    title: Method of another type
    message: '`teams["red"]` holds the text `"Ana"`, but `.append()` works on a list. Store a list on line 2: `["Ana"]` instead of `"Ana"`.'
    line: 3
    entryId: attribute-error

- code: |
    for left, right in zip([1], [2]).items():
        print(left)
  expected:
    title: Method of another type
    message: '`zip([1], [2])` gives a `zip` object, but `.items()` works on a dictionary. It already gives pairs, so leave out `.items()`.'
    line: 1
    entryId: attribute-error

- code: |
    tags = ()
    tags.add("new")
  expected:
    title: Method of another type
    message: '`tags` holds the tuple `()`, but `.add()` works on a set. For an empty set, write `tags = set()`.'
    line: 2
    entryId: attribute-error

- code: |
    words = ["a", "a"]
    print(words.most_common(1))
  expected:
    title: Python does this differently
    message: '`words` is a list, which has no `.most_common`. Use `Counter(words).most_common()` instead.'
    line: 2
    entryId: attribute-error

- code: |
    from fractions import Fraction
    print(Fraction(1, 2).as_integer_rato())
  expected:
    title: No such attribute
    message: '`Fraction(1, 2)` gives a `Fraction` object, which has no `.as_integer_rato`. The
      closest name is `as_integer_ratio`.'
    line: 2
    entryId: attribute-error
