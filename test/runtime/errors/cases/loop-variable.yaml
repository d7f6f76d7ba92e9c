- code: |
    stock = {"tea": 3}
    for item in stock.items():
        print(stock[item])
  expected:
    title: Loop gives pairs
    message:
      '`stock.items()` gives pairs, so `item` holds two values at once. Give the loop two names:
      `for key, value in stock.items():`.'
    line: 3
    entryId: unpacking

- code: |
    xs = ["a"]
    for x, i in enumerate(xs):
        print(i + 1)
  expected:
    title: Loop names swapped
    message: '`enumerate()` gives the position first and the item second, so `i` holds the item.
      Write `for i, x in …`. Python stopped on line 3, but the cause is on line 2.'
    line: 2
    entryId: unpacking

- code: |
    d = {"a": 1}
    for k in d:
        print(k > 0)
  expected:
    title: Loop gives only keys
    message: Looping over `d` gives its keys, so `k` is text. Use `d[k]` for the value, or loop over
      `d.values()`.
    line: 3
    entryId: dict-items

- code: |
    d = {"a": 1}
    t = 0
    for k in d:
        t += k
  expected:
    title: Loop gives only keys
    message: Looping over `d` gives its keys, so `k` is text. Use `d[k]` for the value, or loop over
      `d.values()`.
    line: 4
    entryId: dict-items

- code: |
    names = ["Al"]
    for i in names:
        print(names[i - 1])
  expected:
    title: Item used as position
    message: '`for i in names` gives you the items themselves, not their positions. Use `i` on its
      own for the item, or get the positions with `for i in range(len(names)):`.'
    line: 3
    entryId: enumerate

- code: |
    rows = [(1, 2)]
    for i in range(len(rows)):
        print(i[0])
  expected:
    title: Position used as item
    message: '`i` is a position in `rows`, not the item there. Write `rows[i][0]`.'
    line: 3
    entryId: enumerate

- code: |
    ages = [3, 9]
    for age in ages:
        if ages > 5:
            pass
  expected:
    title: Whole list, not item
    message:
      '`ages` is the whole list, and the loop calls each of its items `age`. Use `age` here, or
      `len(ages)` for how many there are.'
    line: 3
    entryId: for

- code: |
    pets = [{"age": 3}]
    for pet in pets:
        print(pets["age"])
  expected:
    title: Whole list, not item
    message: '`pets` is the whole list, and the loop calls each of its items `pet`. Use `pet` here.'
    line: 3
    entryId: for

- code: |
    names = ["Al"]
    for name in names:
        print(names.upper())
  expected:
    title: Whole list, not item
    message: '`names` is the whole list, and the loop calls each of its items `name`. Use `name` here.'
    line: 3
    entryId: for

- code: |
    seats = [["a", "b", "c"]]
    for line in seats:
        print(seats[2])
  expected:
    title: Whole list, not item
    message: '`seats` is the whole list, and the loop calls each of its items `line`. Write `line[2]`.'
    line: 3
    entryId: for

- code: |
    ages = {"Ana": 30}
    for age, name in ages.items():
        print(age > 18)
  expected:
    title: Loop names swapped
    message: '`.items()` gives the key first and the value second, so `age` is text and `name` is the number. Swap the two names in the `for` line, or use `name` here.'
    line: 3
    entryId: unpacking

- code: |
    class Cat:
        def __init__(self, age):
            self.age = age
    cats = [Cat(3)]
    print([cats.age for cat in cats])
  expected:
    title: Whole list, not item
    message: '`cats` is the whole list, and the loop calls each of its items `cat`. Use `cat` here.'
    line: 5
    entryId: for

- code: |
    text = "a,1\nb,2"
    for line in text:
        print(line.split(",")[1])
  expected:
    title: Nothing to split
    message: '`text` is one piece of text, so `line` holds one character at a time. For whole lines,
      loop over the open file itself, or use `.splitlines()` on its text. Python stopped on line
      3, but the cause is on line 2.'
    line: 2
    entryId: str-splitlines

- code: |
    for line in "a,1\n".split("\n"):
        name, score = line.split(",")
  expected:
    title: Nothing to split
    message: '`line` is blank this time round, so splitting it gives too few parts. Start the loop
      with `if not line.strip(): continue` to skip it.'
    line: 2
    entryId: str-split

- code: |
    import csv
    for row in csv.reader("marks.csv"):
        print(row[1])
  expected:
    title: Open file needed
    message: '`"marks.csv"` is text, so `csv.reader()` reads each of its characters as a row. Open
      the file with `open()`, and pass what that gives back. Python stopped on line 3, but the
      cause is on line 2.'
    line: 2
    entryId: csv-reader
