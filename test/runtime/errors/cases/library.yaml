- code: |
    import json
    json.loads("{'a': 1}")
  expected:
    title: Text is not JSON
    message:
      The JSON text goes wrong on its line 1, at character 2. Keys need double quotes, not single
      ones.
    line: 2
    entryId: json-json-decode-error

- code: |
    import json
    print(json.loads("a.json"))
  expected:
    title: Text is not JSON
    message:
      The JSON text goes wrong on its line 1, at character 1. It may be empty, already read, or a
      file name instead of the contents.
    line: 2
    entryId: json-json-decode-error

- code: |
    import json
    json.dumps({1, 2})
  expected:
    title: JSON cannot store this
    message: JSON has no way to store a set here. Convert it to text, a list or a dictionary first.
    line: 2
    entryId: json-dump

- code: |
    import re
    re.findall("(a", "a")
  expected:
    title: Pattern cannot be read
    message:
      'This regular expression has a mistake: missing ), unterminated subpattern at position 0.
      Check its brackets, and put `\` before a symbol such as `(`, `[`, `*`, `+` or `?` to match the
      symbol itself.'
    line: 2
    entryId: pattern-syntax

- code: |
    import re
    re.match("a", "a").group(1)
  expected:
    title: No such group
    message:
      '`re.match("a", "a").group(1)` asks for a group that the pattern does not have. Each pair
      of round brackets in the pattern makes one group, counted from `1`.'
    line: 2
    entryId: re-match-group

- code: |
    from datetime import datetime
    datetime.strptime("09/03/2025", "%Y-%m-%d")
  expected:
    title: Date format differs
    message:
      '`"09/03/2025"` does not fit `"%Y-%m-%d"`. The order and separators must match, with `%d`
      for the day, `%m` for the month and `%Y` for a four-digit year.'
    line: 2
    entryId: datetime-datetime-strptime

- code: |
    from datetime import date
    date(2025, 2, 30)
  expected:
    title: No such date
    message:
      'The day given here does not exist on the calendar. Check its value, and the order: year,
      month, day, hour, minute.'
    line: 2
    entryId: datetime-date

- code: |
    from datetime import UTC, datetime
    datetime.now() - datetime.now(UTC)
  expected:
    title: Time zones mixed
    message: One of these times has a time zone and the other has none. Give both a time zone, or neither.
    line: 2
    entryId: datetime-timezone

- code: |
    import sqlite3
    sqlite3.connect(":memory:").execute("SELECT * FROM books")
  expected:
    title: Database refused the SQL
    message: The database has no table called `books`. Check its spelling, and run `CREATE TABLE` first.
    line: 2
    entryId: sqlite3

- code: |
    import sqlite3
    sqlite3.connect(":memory:").execute("SELECT ?", ("tea"))
  expected:
    title: Database refused the SQL
    message:
      'The SQL needs one value for each `?`: it has 1, but got 3. Pass a tuple, with a comma if
      there is only one value: `(name,)`.'
    line: 2
    entryId: sqlite3

- code: |
    import sqlite3
    c = sqlite3.connect(":memory:")
    c.execute("SELEC 1")
  expected:
    title: Database refused the SQL
    message:
      The database cannot read your SQL at `SELEC`. Check the spelling and commas there and just
      before it.
    line: 3
    entryId: sqlite3

- code: |
    import csv, sys
    csv.DictWriter(sys.stdout, ["a"]).writerow({"b": 1})
  expected:
    title: Column missing from header
    message: This row has `b`, but `fieldnames` does not. Make the keys and the `fieldnames` match.
    line: 2
    entryId: csv-dict-writer

- code: |
    import csv, io
    csv.writer(io.StringIO()).writerow(5)
  expected:
    title: A list is needed
    message: '`writerow()` needs a list, and `5` does not give it one. Check what it holds, and use
      square brackets or `list()`.'
    line: 2
    entryId: iterable

- code: |
    import statistics
    statistics.mean(["1", "2"])
  expected:
    title: Items must be numbers
    message:
      An item of `["1", "2"]` is text, but this calculation needs numbers. Convert each item with
      `float()` first.
    line: 2
    entryId: type-conversion

- code: |
    from decimal import Decimal
    Decimal("1,5")
  expected:
    title: Text is not numeric
    message:
      '`Decimal()` was given text that is not a plain number. Remove any commas, currency signs
      or words first.'
    line: 2
    entryId: value-error

- code: |
    items = iter([])
    next(items)
  expected:
    title: No items left
    message: '`next()` asked for an item, but there were none left: an iterator gives each item only
      once. Use a `for` loop, or add a default: `next(items, None)`.'
    line: 2
    entryId: stop-iteration

- code: |
    ages = {"a": 1}
    for name in ages:
        del ages[name]
  expected:
    title: Changed during a loop
    message: 'The loop adds or removes items while it goes through `ages`. Loop over a copy instead:
      `list(ages)`.'
    line: 2
    entryId: mutable

- code: |
    print(2.0 ** 5000)
  expected:
    title: Number too large
    message:
      A number here is too large for Python to work with in this way. Check for a huge power, or
      a loop that keeps multiplying.
    line: 1
    entryId: overflow-error

- code: |
    items = [0] * 2_000_000_000
  expected:
    title: Out of memory
    message:
      This line needs more memory than a program can have here. Look for a huge list, range or
      text, or a loop that keeps adding to one.
    line: 1
    entryId: limits

- code: |
    import re
    re.search(r"(?<year>\d+)", "2020")
  expected:
    title: Pattern cannot be read
    message: A named group needs a capital `P` after the question mark. Write it as `(?P<name>…)`.
    line: 2
    entryId: pattern-syntax
