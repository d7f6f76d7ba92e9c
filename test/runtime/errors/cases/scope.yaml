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
    entryId: self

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
    entryId: classmethod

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
    entryId: sorted
