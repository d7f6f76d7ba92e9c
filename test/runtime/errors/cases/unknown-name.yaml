- code: |
    raise AgeError("no")
  expected:
    title: Unknown exception type
    message:
      There is no exception called `AgeError`. Use the exact name from the error report, such as
      `ValueError`, or define it with `class AgeError(Exception):`.
    line: 1
    entryId: custom-exception

- code: |
    greet("Ana")
  expected:
    title: Function never defined
    message:
      '`greet` is called here, but is not defined or imported anywhere. Create it with `def`, or
      check its spelling.'
    line: 1
    entryId: def

- code: |
    open("helpers.py", "w").write("def greet(): pass")
    import helpers
    greet()
  expected:
    title: Function never defined
    message: '`greet` is not defined in this program. If it is in `helpers`, write `helpers.greet`.'
    line: 3
    entryId: def

- code: |
    open(notes.txt)
  expected:
    title: File name needs quotes
    message: Without quotes, Python reads `notes` as a variable. A file name is text, so write
      `"notes.txt"`.
    line: 1
    entryId: string-literal

- code: |
    class Dog(name, age):
        pass
  expected:
    title: Unknown parent class
    message:
      The brackets of a `class` line hold a parent class, and there is none called `name`. Values
      for each object belong in `def __init__(self, …):`.
    line: 1
    entryId: inheritance

- code: |
    from dataclasses import dataclass
    @dataclass
    class P:
        x
        y
  expected:
    title: Field needs a type
    message: 'A bare name in a class does not create a field. Give it a type, as in `x: str`, or a value.'
    line: 4
    entryId: dataclasses-dataclass

- code: |
    def sort_age(lst):
        return sorted(lst, key=age)
  testCode: sort_age([("M", 2), ("F", 3)])
  expected:
    title: Name has no value
    message: 'Python reads `age` as a variable, but nothing has that name. `key=` needs a function
      that picks the part to compare, such as `lambda item: item[1]`.'
    line: 2
    entryId: name-error

- code: |
    input("Name: ")
    print(name)
  stdin:
    - Al
  expected:
    title: Answer was not stored
    message: 'Nothing is called `name`, and the answer on line 1 is not kept. Store it with `name =
      input("Name: ")`.'
    line: 2
    entryId: input

- code: |
    print(hello)
  expected:
    title: Name has no value
    message: Python reads `hello` as a variable, but nothing has that name. Give it a value with
      `hello = …` before this line. If you meant the word itself, write `"hello"`.
    line: 1
    entryId: name-error

- code: |
    def search(x, seq):
        for i, e in enumerate(seq):
            if x <= elem:
                return i
  testCode: search(4, (1, 5))
  expected:
    title: Name has no value
    message:
      Python reads `elem` as a variable, but nothing has that name. If you meant `e`, use that
      name; if not, give `elem` a value first, or put it in quotes as text.
    line: 3
    entryId: name-error

- code: |
    with open("a.txt", "w"):
        f.write("a")
  expected:
    title: Name has no value
    message: 'Python reads `f` as a variable, but nothing has that name. Give it that name on line
      1: `with open("a.txt", "w") as f:`.'
    line: 2
    entryId: name-error

- code: |
    def double(n):
        return num * 2
    print(double(2))
  expected:
    title: Name has no value
    message: Python reads `num` as a variable, but nothing has that name. If you meant `n`, use that
      name; if not, give `num` a value first.
    line: 2
    entryId: name-error

- code: |
    class Car:
        def __init__(self):
            self.make = make
    c = Car()
  expected:
    title: Name has no value
    message:
      Python reads `make` as a variable, but nothing has that name. Add `make` to the parameters
      of this method.
    line: 3
    entryId: name-error

- code: |
    nums = [3, 1]
    for n in nums:
        evens.append(n)
  expected:
    title: Name has no value
    message:
      Python reads `evens` as a variable, but nothing has that name. Create the list first with
      `evens = []`.
    line: 3
    entryId: name-error

- code: |
    squares = [x**2 for i in range(5)]
  expected:
    title: Name has no value
    message:
      Python reads `x` as a variable, but nothing has that name. The `for` here calls each item
      `i`, so use that name if you meant the item.
    line: 1
    entryId: name-error

- code: |
    print(f"Total: {total}")
  expected:
    title: Name has no value
    message:
      Python reads `total` as a variable, but nothing has that name. Give it a value with `total
      = …` before this line.
    line: 1
    entryId: name-error

- code: |
    n = 3
    if n is odd:
        pass
  expected:
    title: Name has no value
    message:
      Python reads `odd` as a variable, but nothing has that name. To test for that, write `n % 2
      == 1`.
    line: 2
    entryId: name-error

- code: |
    town is "Hull"
  expected:
    title: Name has no value
    message:
      Python reads `town` as a variable, but nothing has that name. To store a value, write `town
      = "Hull"`.
    line: 1
    entryId: name-error

- code: |
    word = "tea"
    print(word[last])
  expected:
    title: Name has no value
    message:
      'Python reads `last` as a variable, but nothing has that name. Positions are numbers: `[0]`
      is the first item, and `[-1]` is the last.'
    line: 2
    entryId: name-error

- code: |
    open(data/notes.txt)
  expected:
    title: File name needs quotes
    message: Without quotes, Python reads `data` as a variable. A file name is text, so write
      `"data/notes.txt"`.
    line: 1
    entryId: string-literal

- code: |
    print(difference(3, 4))
  expected:
    title: Function never defined
    message: '`difference` is called here, but is not defined or imported anywhere. Create it with
      `def`, or check its spelling.'
    line: 1
    entryId: def

- code: |
    ages = [1]
    for age in ages:
        ages[i] = 0
  expected:
    title: Name has no value
    message:
      Python reads `i` as a variable, but nothing has that name. To get each position as well,
      write `for i, age in enumerate(ages)`.
    line: 3
    entryId: name-error

- code: |
    word = "tea"
    print(word[:gap])
  expected:
    title: Name has no value
    message:
      Python reads `gap` as a variable, but nothing has that name. Give it a value with `gap = …`
      before this line.
    line: 2
    entryId: name-error

- code: |
    quantity = 3
    print(qty * 2)
  expected:
    title: Name has no value
    message: Python reads `qty` as a variable, but nothing has that name. If you meant `quantity`, use that name; if not, give `qty` a value first.
    line: 2
    entryId: name-error

- code: |
    for word in ["a", "b"]:
        if word not in kept:
            kept.append(word)
  expected:
    title: Name has no value
    message: Python reads `kept` as a variable, but nothing has that name. Create the list first with `kept = []`.
    line: 2
    entryId: name-error

- code: |
    class Lamp:
        pass
    lamp = Lamp()
    lamp.watts = 40
    print(watts * 2)
  expected:
    title: Name needs its owner
    message: '`watts` is stored inside another value, so it cannot be used on its own. Say whose it is, as in `lamp.watts`.'
    line: 5
    entryId: attribute

- code: |
    film = {"year": 1999}
    print(year + 1)
  expected:
    title: Name needs its owner
    message: '`year` is stored inside another value, so it cannot be used on its own. Say whose it is, as in `film["year"]`.'
    line: 2
    entryId: key

- code: |
    price = 3
    print(total)
  expected:
    title: Name has no value
    message: Python reads `total` as a variable, but nothing has that name. Give it a value with
      `total = …` before this line. If you meant the word itself, write `"total"`.
    line: 2
    entryId: name-error

- code: |
    price = 3
    print(price + tax)
  expected:
    title: Name has no value
    message: Python reads `tax` as a variable, but nothing has that name. Give it a value with `tax
      = …` before this line.
    line: 2
    entryId: name-error

- code: |
    print("Total:", total_cost)
  expected:
    title: Name has no value
    message: Python reads `total_cost` as a variable, but nothing has that name. Give it a value
      with `total_cost = …` before this line.
    line: 1
    entryId: name-error

- code: |
    print(Hello)
  expected:
    title: Name has no value
    message: 'Python reads `Hello` as a variable, but nothing has that name. If it is text, put it
      in quotes: `"Hello"`. If it is a variable, give it a value first.'
    line: 1
    entryId: name-error
