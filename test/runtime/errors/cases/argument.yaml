- code: |
    stock = {"tea": 3}
    print(max(stock, key=stock.get()))
  expected:
    title: Function called too early
    message:
      The function itself is needed here, and brackets run it straight away. Write `stock.get`
      without them.
    line: 2
    entryId: lambda

- code: |
    def add(a, b):
        return a + b
    add(1)
  expected:
    title: Too few values given
    message:
      '`add` needs a value for `b`, but this call does not give one. Add what is missing between
      the brackets of the call.'
    line: 3
    entryId: argument

- code: |
    def add(a, b, c):
        return a + b
  testCode: print(add(1, 2))
  expected:
    title: Too few values given
    message:
      The check calls `add` without a value for `c`. Give it exactly the parameters that the task
      describes, with any defaults.
    line: 1
    entryId: argument

- code: |
    import json
    with open("a.json", "w") as f:
        json.dump({"a": 1})
  expected:
    title: Too few values given
    message:
      '`dump` needs a value for `fp`, but this call does not give one. Give it the data and the
      open file, as in `json.dump(data, file)`.'
    line: 3
    entryId: argument

- code: |
    def sort_age(lst):
        return sorted(lst, key=lambda a, b: b)
  testCode: sort_age([("M", 2), ("F", 3)])
  expected:
    title: Too few values given
    message:
      This function is given one item at a time, so nothing is left for `b`. Give it exactly one
      parameter.
    line: 2
    entryId: argument

- code: |
    import random
    print(random.randint(6))
  expected:
    title: Too few values given
    message:
      '`randint` needs a value for `b`, but this call does not give one. Give the lowest and the
      highest number, as in `randint(1, 6)`.'
    line: 2
    entryId: argument

- code: |
    def greet():
        pass
    greet("Ana")
  expected:
    title: Too many values given
    message:
      '`greet` takes 0 values, but this call gives it 1. Remove what is extra, or add a parameter
      on line 1.'
    line: 3
    entryId: argument

- code: |
    def greet():
        pass
  testCode: greet("Ana")
  expected:
    title: Too many values given
    message: '`greet` takes 0 values, but the check gives it 1. Give it the parameters that the task
      describes.'
    line: 1
    entryId: argument

- code: |
    class Dog:
        def bark(self):
            print("woof")
    d = Dog()
    d.bark(d)
  expected:
    title: Too many values given
    message:
      Python passes the object to a method by itself, so here it arrives twice. Leave `d` out of
      the brackets.
    line: 5
    entryId: argument

- code: |
    import random
    print(random.choice("a", "b"))
  expected:
    title: Too many values given
    message:
      '`choice` takes 1 value, but this call gives it 2. Give it one list, as in `choice(["a",
      "b"])`.'
    line: 2
    entryId: argument

- code: |
    print("a", ends="")
  expected:
    title: Unknown parameter name
    message: '`print` has no parameter called `ends`. The closest name is `end`.'
    line: 1
    entryId: keyword-argument

- code: |
    def tip(bill, pct=10):
        return bill * pct
  testCode: print(tip(20, percent=5))
  expected:
    title: Unknown parameter name
    message:
      '`tip` has no parameter called `percent`. The check uses that name, so name your parameters
      as the task does.'
    line: null
    entryId: keyword-argument

- code: |
    x = 5
    print(x = 5)
  expected:
    title: Unknown parameter name
    message: In a call, one `=` names a parameter, and `print` has none called `x`. Write `==` to
      compare, or change `x` on a line of its own.
    line: 2
    entryId: keyword-argument

- code: |
    print(sorted([1], reverse="yes", cmp=1))
  expected:
    title: Unknown parameter name
    message: '`sort` has no parameter called `cmp`. Its options need their names, as in
      `.sort(reverse=True)` or `.sort(key=len)`.'
    line: 1
    entryId: keyword-argument

- code: |
    from datetime import timedelta
    timedelta(years=1)
  expected:
    title: Unknown parameter name
    message:
      '`timedelta` has no parameter called `years`. Use `weeks`, `days`, `hours`, `minutes` or
      `seconds`.'
    line: 2
    entryId: keyword-argument

- code: |
    def f(a, b):
        pass
    f(1, a=2)
  expected:
    title: Value given twice
    message:
      '`f` gets `a` twice: once by its position and once as `a=`. Remove one, or check the order
      of the values.'
    line: 3
    entryId: keyword-argument

- code: |
    print({}.get("a", default=0))
  expected:
    title: Names not accepted here
    message:
      '`get()` takes its values by position only. Leave out the `name=` part and pass just the
      value.'
    line: 1
    entryId: keyword-argument

- code: |
    items = []
    items.append(1, 2)
  expected:
    title: Wrong number of values
    message: '`append()` takes exactly one value, but was given 2. Give it exactly one item, or use
      `.extend([…])` for several.'
    line: 2
    entryId: argument

- code: |
    def uniq(lst):
        return lst.sort(set(lst))
  testCode: uniq([1])
  expected:
    title: Wrong number of values
    message: '`sort()` takes no unnamed values. Its options need their names, as in
      `.sort(reverse=True)` or `.sort(key=len)`.'
    line: 2
    entryId: argument

- code: |
    email = input()
    print(email.replace(" "))
  stdin:
    - a
  expected:
    title: Wrong number of values
    message:
      '`replace()` takes at least 2 values, but was given 1. Give the old text and the new text,
      as in `.replace("a", "b")`.'
    line: 2
    entryId: argument

- code: |
    xs = ["a", "b"]
    print(", ".join("a", "b"))
  expected:
    title: Wrong number of values
    message:
      '`join()` takes exactly one value, but was given 2. Put the separator first and one list in
      the brackets, as in `", ".join(words)`.'
    line: 2
    entryId: argument

- code: |
    s = set(1, 2, 3)
  expected:
    title: Wrong number of values
    message: '`set()` takes at most 1 value, but was given 3. To list the items directly, use curly
      brackets: `{1, 2, 3}`.'
    line: 1
    entryId: argument

- code: |
    f = open("a.txt", "w")
    f.write("a", "b")
  expected:
    title: Wrong number of values
    message: '`write()` takes exactly one value, but was given 2. Join the pieces into one text, for
      example with an f-string.'
    line: 2
    entryId: argument

- code: |
    x = input("a", "b")
  expected:
    title: Wrong number of values
    message: '`input()` takes at most 1 value, but was given 2. Join the question into one piece of
      text, for example with an f-string.'
    line: 1
    entryId: argument

- code: |
    name = "al"
    print(name.upper(name))
  expected:
    title: Wrong number of values
    message: '`upper()` takes no values, but was given 1. Leave its brackets empty.'
    line: 2
    entryId: argument

- code: |
    name = "al"
    print(name.count())
  expected:
    title: Wrong number of values
    message:
      '`count()` takes at least 1 value, but was given 0. Say what to count, as in `.count("a")`,
      or use `len()` to count everything.'
    line: 2
    entryId: argument

- code: |
    name = "al"
    print(name.strip("a", "b"))
  expected:
    title: Wrong number of values
    message:
      '`strip()` takes at most 1 value, but was given 2. Put all the characters in one piece of
      text, as in `.strip(".,")`.'
    line: 2
    entryId: argument

- code: |
    print(sum(1, 2, 3))
  expected:
    title: Wrong number of values
    message: '`sum()` takes at most 2 values, but was given 3. Give it one list, as in `sum([1, 2, 3])`.'
    line: 1
    entryId: argument

- code: |
    import random
    print(random.random(1, 6))
  expected:
    title: Wrong number of values
    message:
      '`random()` takes no values, but was given 2. For a whole number between two limits, use
      `randint(1, 6)`.'
    line: 2
    entryId: argument

- code: |
    d = {"a": 1}
    d.update("b", 2)
  expected:
    title: Wrong number of values
    message: '`update()` takes at most 1 value, but was given 2. Give it one dictionary, as in
      `.update({key: value})`.'
    line: 2
    entryId: argument

- code: |
    xs = [1, 2]
    xs.insert(3)
  expected:
    title: Wrong number of values
    message: '`insert()` takes 2 values, but was given 1. Give the position and then the item, as in
      `.insert(0, item)`.'
    line: 2
    entryId: argument

- code: |
    print(sorted([3, 1], True))
  expected:
    title: Wrong number of values
    message:
      '`sorted()` takes 1 value, but was given 2. Give it one list, and name any options, as in
      `sorted(items, key=len)`.'
    line: 1
    entryId: argument

- code: |
    round()
  expected:
    title: Too few values given
    message: '`round` needs a value for `number`, but this call does not give one. Give it just the
      number and the decimal places, as in `round(price, 2)`.'
    line: 1
    entryId: argument

- code: |
    import json
    json.dumps({}, open("a", "w"))
  expected:
    title: Too many values given
    message:
      '`dumps` takes 1 value, but this call gives it 2. To write to a file, use `json.dump(data,
      file)`, without the s.'
    line: 2
    entryId: argument

- code: |
    def pay(*, tip=0):
        pass
    pay(2)
  expected:
    title: Too many values given
    message:
      '`pay` takes 0 values, but this call gives it 1. Pass the values after `*` by name, in the
      form `name=value`.'
    line: 3
    entryId: argument

- code: |
    def f(a, b):
        return a
    print(f((1, 2)))
  expected:
    title: Too few values given
    message: The inner brackets make `(1, 2)` one value, so nothing is left for `b`. Write `f(1, 2)`.
    line: 3
    entryId: argument

- code: |
    from collections import deque
    deque([1]).pop(0)
  expected:
    title: Wrong number of values
    message: '`pop()` takes no values, but was given 1. To take the first item of a deque, use
      `.popleft()`.'
    line: 2
    entryId: argument

- code: |
    def show(*details):
        pass
    show(age=3)
  expected:
    title: Unknown parameter name
    message:
      '`show` has no parameter called `age`. `*details` only collects unnamed values; for named
      ones, write `**details`.'
    line: 3
    entryId: keyword-argument

- code: |
    def add(a, b):
        pass
    def relay(*values):
        add(values)
    relay(1, 2)
  expected:
    title: Too few values given
    message:
      '`values` passes all its values as one tuple, so nothing is left for `b`. Write `*values`
      to spread them out.'
    line: 4
    entryId: argument

- code: |
    class Dog:
        def bark():
            pass
    Dog().bark()
  expected:
    title: Method is missing self
    message: 'Python passes the object itself to a method as an extra first value. Add a parameter
      for it: `def bark(self):`. Python stopped on line 4, but the cause is on line 2.'
    line: 2
    entryId: method

- code: |
    class Dog:
        def bark(self):
            pass
    rex = Dog
    rex.bark()
  expected:
    title: Method needs an object
    message: '`rex` is the class itself, because line 4 has no brackets after `Dog`. Write `rex =
      Dog(…)` to make an object. Python noticed it on line 5.'
    line: 4
    entryId: class

- code: |
    class Car:
        def a(self):
            return 1
    print(Car.a())
  expected:
    title: Method needs an object
    message:
      '`a` is called on the class `Car`, but works on one object. Make an object with `Car(…)`
      and call `a` on that.'
    line: 4
    entryId: class

- code: |
    class Dog:
        def _init_(self, name):
            pass
    Dog("Rex")
  expected:
    title: Class has no __init__
    message: Python looks for a method called exactly `__init__`, with two underscores on each side.
      Rename `_init_`. Python stopped on line 4, but the cause is on line 2.
    line: 2
    entryId: object-init

- code: |
    class Jar:
        def fill(self, grams):
            print(self.grams)
    Jar().fill(2)
  expected:
    title: Parameter needs no self
    message: '`grams` is a parameter of this method, not an attribute of the object. Write `grams`
      without `self.`.'
    line: 3
    entryId: parameter

- code: |
    class Tank:
        def fill(self, litres):
            pass
    class Car:
        def __init__(self):
            self.tank = Tank
        def refuel(self):
            self.tank.fill(5)
    Car().refuel()
  expected:
    title: Method needs an object
    message: '`self.tank` is the class itself, because line 6 has no brackets after `Tank`. Write
      `self.tank = Tank(…)` to make an object. Python noticed it on line 8.'
    line: 6
    entryId: class

- code: |
    class Pet:
        def speak(self):
            pass
    class Cat(Pet):
        def speak(self):
            Pet.speak()
    Cat().speak()
  expected:
    title: Method needs an object
    message: Called on the class, `speak` does not receive `self`. Write `super().speak(…)` instead.
    line: 6
    entryId: super
