- code: |
    def f(xs):
        max = max(xs)
  testCode: f([1])
  expected:
    title: Variable hides a function
    message: This function has a variable called `max`, which hides the function `max()`. Give the
      variable another name.
    line: 2
    entryId: shadowing

- code: |
    count = 0
    def add():
        count += 1
    add()
  expected:
    title: Changing an outside variable
    message: '`add` assigns to `count`, so it gets its own `count`, which has no value yet. Pass the
      value in and return the new one, or start the function with `global count`.'
    line: 3
    entryId: unbound-local-error

- code: |
    stock = {tea: 3}
  expected:
    title: Key needs quotes
    message: Without quotes, Python reads the key `tea` as a variable. Write `"tea"`.
    line: 1
    entryId: key

- code: |
    class Dog:
        def bark(dog):
            print(self)
    Dog().bark()
  expected:
    title: No self here
    message:
      '`bark` uses `self`, but has no parameter with that name. Make `self` its first parameter
      on line 2.'
    line: 3
    entryId: self

- code: |
    class Dog:
        def __init__(self, name):
            self.name = name
    d = Dog("a")
    print(self.name)
  expected:
    title: No self here
    message: '`self` only exists inside a method. Indent this line into one, or use the name of your
      object instead.'
    line: 5
    entryId: self

- code: |
    x = 1
    del x
    print(x)
  expected:
    title: Name was deleted
    message: '`x` was removed by `del` on line 2. Use it before that line, or give it a new value.'
    line: 3
    entryId: del

- code: |
    class Dog:
        def __init__(self, name):
            self.name = name
        def bark(self):
            print(name)
    Dog("Rex").bark()
  expected:
    title: Missing self before name
    message: '`name` belongs to the object, so a method cannot use it by its bare name. Write `self.name`.'
    line: 5
    entryId: self

- code: |
    class A:
        count = 0
        def __init__(self):
            count += 1
    A()
  expected:
    title: Missing self before name
    message: '`count` belongs to the class, so a method cannot use it by its bare name. Write `A.count`.'
    line: 4
    entryId: class-attribute

- code: |
    def show_pet(pet):
        print(self.name)
    show_pet(1)
  expected:
    title: No self here
    message:
      '`show_pet` is a plain function outside any class, so it has no `self`. Use its parameter,
      `pet`, if that is the object, or make the function a method.'
    line: 2
    entryId: self

- code: |
    class Pet:
        @classmethod
        def create(cls):
            return self()
    Pet.create()
  expected:
    title: No self here
    message: '`create` is a class method, so it receives the class as `cls` and has no `self`. Write
      `cls` here.'
    line: 4
    entryId: self

- code: |
    def print_ages(cats):
        for cat in cats:
            print(self.age)
    print_ages([1])
  expected:
    title: No self here
    message: "`print_ages` is a plain function outside any class, so it has no `self`. Use the loop's item, `cat`, if that is the object, or make the function a method."
    line: 3
    entryId: self

- code: |
    class Team:
        def __init__(self, home):
            self.home = home
        @classmethod
        def parse(cls, text):
            return cls(home)
    Team.parse("Leeds")
  expected:
    title: Missing self before name
    message: '`home` belongs to each object, and a method under `@classmethod` has no object. Give
      `home` a value in this method, or make it a parameter.'
    line: 6
    entryId: classmethod

- code: |
    class Team:
        def __init__(self, home):
            self.home = home
        @staticmethod
        def show():
            print(home)
    Team.show()
  expected:
    title: Missing self before name
    message: '`home` belongs to each object, and a method under `@staticmethod` has no object. Give
      `home` a value in this method, or make it a parameter.'
    line: 6
    entryId: staticmethod

- code: |
    class Team:
        @staticmethod
        def clean(text):
            return text.strip()
        @classmethod
        def parse(cls, text):
            return clean(text)
    Team.parse("Leeds")
  expected:
    title: Missing self before name
    message: '`clean` belongs to the class, so a method cannot use it by its bare name. Write
      `cls.clean`.'
    line: 7
    entryId: classmethod

- code: |
    def f(a, b=2):
        return a
    f(1, b==3)
  expected:
    title: Named value needs =
    message: Two equals signs compare, and one passes a value by name. Write `b=`.
    line: 3
    entryId: keyword-argument

- code: |
    xs = [1, 2]
    xs.sort(reverse)
  expected:
    title: Named value needs =
    message: '`reverse` is a setting, so it needs a value. Write `reverse=True`.'
    line: 2
    entryId: keyword-argument

- code: |
    print(1, 2, sep("/"))
  expected:
    title: Named value needs =
    message: '`sep` is a setting, not a function. Give it its value with `=`, as in `sep="-"`.'
    line: 1
    entryId: keyword-argument

- code: |
    pets = [{"age": 3}]
    print(sorted(pets, key=pet["age"]))
  expected:
    title: key needs a function
    message: '`key=` needs a function that picks the part to compare. Write `key=lambda pet: pet["age"]`.'
    line: 2
    entryId: lambda

- code: |
    score = 1
    if score > 5:
        grade = "A"
    print(grade)
  expected:
    title: Assignment never ran
    message: '`grade` would get its value on line 3, but the `if` block on line 2 did not run. Give
      `grade` a value in every case, for example before that block.'
    line: 4
    entryId: name-error

- code: |
    try:
        n = int("a")
    except ValueError:
        print("no")
    print(n)
  expected:
    title: Assignment never ran
    message:
      '`n` would get its value on line 2, but an error ended the `try` block first. Give `n` a
      value in every case, for example before that block.'
    line: 5
    entryId: name-error

- code: |
    def search(x, seq):
        for i in range(len(seq)):
            if x <= seq[i]:
                return i
        return i + 1
  testCode: print(search(5, []))
  expected:
    title: Assignment never ran
    message:
      The loop on line 2 had nothing to go through, so `i` never got a value. Handle the empty
      case before you use `i`.
    line: 5
    entryId: name-error

- code: |
    for n in range(3):
        total += n
  expected:
    title: No starting value
    message:
      This line works out a new `total` from the old one, but there is no old one yet. Give it a
      starting value earlier, such as `total = 0` for a number or `total = ""` for text.
    line: 2
    entryId: augmented-assignment

- code: |
    def f(xs):
        total = 0
        for x in xs:
            totl += x
        return total
  testCode: f([1])
  expected:
    title: No starting value
    message: This line changes `totl`, but the variable with a starting value is `total`. Use the
      same name in both places.
    line: 4
    entryId: augmented-assignment

- code: |
    print(total)
    total = 5
  expected:
    title: Used before it exists
    message:
      Python runs from top to bottom, and `total` only gets its value on line 2, which has not
      run yet. Give it a value before it is used.
    line: 1
    entryId: name-error

- code: |
    greet()
    def greet():
        pass
  expected:
    title: Used before it exists
    message:
      Python runs from top to bottom, and `greet` is not defined until line 2. Move the code that
      uses it below the end of that definition.
    line: 1
    entryId: name-error

- code: |
    def f(items):
        words = words.split()
    f([])
  expected:
    title: Used before it exists
    message: This line reads `words` before the function has given it a value. Set `words` first, or
      check that it is the name you meant.
    line: 2
    entryId: name-error

- code: |
    for i in range(3):
        if i: total += i
  expected:
    title: No starting value
    message:
      This line works out a new `total` from the old one, but there is no old one yet. Give it a
      starting value earlier, such as `total = 0` for a number or `total = ""` for text.
    line: 2
    entryId: augmented-assignment

- code: |
    for n in []:
        last = n
        if n:
            last = 0
    print(last)
  expected:
    title: Assignment never ran
    message: '`last` would get its value on line 2, but the `for` block on line 1 did not run. Give
      `last` a value in every case, for example before that block.'
    line: 5
    entryId: name-error

- code: |
    name = input(name)
  stdin:
    - '5'
  expected:
    title: Text without quotes
    message: The brackets of `input()` hold the question to show, which needs quotes. Write `input("name")`.
    line: 1
    entryId: string-literal

- code: |
    xs = ["a"]
    ys = [1]
    for x in xs and y in ys:
        print(x)
  expected:
    title: Two loops, one line
    message: To go through two lists side by side, pair them with `zip()`. Write `for x, y in
      zip(xs, ys):`.
    line: 3
    entryId: zip

- code: |
    xs = ["a"]
    ys = [1]
    for x in xs, y in ys:
        print(x)
  expected:
    title: Two loops, one line
    message: To go through two lists side by side, pair them with `zip()`. Write `for x, y in
      zip(xs, ys):`.
    line: 3
    entryId: zip

- code: |
    xs = [1]
    print([x * 2 in xs])
  expected:
    title: Comprehension written incorrectly
    message: A comprehension needs `for` and a name before `in`. Write `[x * 2 for x in xs]`.
    line: 2
    entryId: list-comprehension

- code: |
    with open("a.txt", "w", encoding=utf-8) as f:
        pass
  expected:
    title: Text without quotes
    message: The name of an encoding is text, so it needs quotes. Write `encoding="utf-8"`.
    line: 1
    entryId: string-literal

- code: |
    xs = [1]
    for xs in x:
        print(x)
  expected:
    title: Loop parts swapped
    message: The new name comes first, and what it goes through comes after `in`. Write `for x in xs:`.
    line: 2
    entryId: for

- code: |
    while i in range(3):
        print(i)
  expected:
    title: while instead of for
    message: '`while` only tests a condition, and does not give `i` its values. Write `for i in range(3):`.'
    line: 1
    entryId: for

- code: |
    xs = [1]
    print([x for x in xs and x > 1])
  expected:
    title: Comprehension written incorrectly
    message: A comprehension filters with `if`, not `and`. Write `print([x for x in xs if x > 1])`.
    line: 2
    entryId: list-comprehension

- code: |
    def f():
        result = 5
    f()
    print(result)
  expected:
    title: Name lives somewhere else
    message:
      '`result` is created inside `f`, so it only exists there. Return it, and store the result
      of the call: `result = f()`.'
    line: 4
    entryId: scope

- code: |
    def greet(name):
        print(name)
    greet(name)
  expected:
    title: Name lives somewhere else
    message:
      '`name` is a parameter of `greet`, so it only exists inside that function. Here, use a real
      value or a variable of your own.'
    line: 3
    entryId: scope

- code: |
    def area(w, h):
        result = w * h
        return result
    area(3, 4)
    print(result)
  expected:
    title: Name lives somewhere else
    message:
      '`result` is created inside `area`, so it only exists there. Store the result of the call:
      `result = area(…)`.'
    line: 5
    entryId: scope

- code: |
    def main():
        x = 5
        show()
    def show():
        print(x)
    main()
  expected:
    title: Name lives somewhere else
    message: '`x` only exists inside `main`, so `show` cannot see it. Pass it in as a parameter, or
      create it here.'
    line: 5
    entryId: scope

- code: |
    class Dog:
        def bark(self):
            print("woof")
    d = Dog()
    bark(d)
  expected:
    title: Name lives somewhere else
    message: '`bark` belongs to the class `Dog`, so it needs an object and a dot in front. Write `d.bark`.'
    line: 5
    entryId: attribute

- code: |
    squares = [n * n for n in range(3)]
    print(n)
  expected:
    title: Name only inside comprehension
    message:
      '`n` only exists inside the comprehension on line 1. Use the result of the comprehension
      instead.'
    line: 2
    entryId: list-comprehension

- code: |
    words = ["pear", "fig"]
    print(sorted(words, key=lambda w: len(word)))
  expected:
    title: Lambda uses another name
    message: This `lambda` calls its value `w`, but then uses `word`. After the colon, work with `w` instead.
    line: 2
    entryId: lambda

- code: |
    class Cat:
        def __init__(self, age):
            self.age = age
    def find_old(cats):
        return [cat for cat in cats if age > 9]
    tom = Cat(3)
    find_old([tom])
  expected:
    title: Name lives somewhere else
    message: '`age` belongs to the class `Cat`, so it needs an object and a dot in front. Write `cat.age`.'
    line: 5
    entryId: attribute

- code: |
    print(math.pi)
  expected:
    title: Module not imported
    message:
      '`math` is a module, which has to be imported before you use it. Add `import math` at the
      top of your program.'
    line: 1
    entryId: import

- code: |
    print(Math.sqrt(4))
  expected:
    title: Module not imported
    message:
      The module is called `math`, in small letters. Write it that way, with `import math` at the
      top of your program.
    line: 1
    entryId: import

- code: |
    from math import sqrt
    print(math.sqrt(2))
  expected:
    title: Module not imported
    message:
      '`from math import …` brings in single names, not `math` itself. Leave out `math.` here, or
      add `import math`.'
    line: 2
    entryId: import

- code: |
    x = np.array([1])
  expected:
    title: Package not available
    message: "`np` is an extra package, and Snakelet has only Python's standard library. Solve this
      without it, or install it with `pip` on a computer."
    line: 1
    entryId: package

- code: |
    import math
    print(sqrt(4))
  expected:
    title: Module name missing
    message: '`sqrt` lives in the `math` module. Write `math.sqrt`.'
    line: 2
    entryId: import
