- code: |
    class Dog:
        def __init__(self):
            self.name = "Rex"
    print(Dog.name)
  expected:
    title: Class used as object
    message: '`name` belongs to each object, but this is the class `Dog` itself. Make an object with
      `Dog(…)` and use its `.name`.'
    line: 4
    entryId: class

- code: |
    class Safe:
        def __init__(self):
            self.__code = 1
    print(Safe().__code)
  expected:
    title: Attribute is private
    message:
      Two leading underscores hide `__code` from code outside its own class. Reach it through a
      method or a property, or rename it.
    line: 4
    entryId: property

- code: |
    class Pet:
        def __init__(self):
            self.name = "a"
    class Dog(Pet):
        def __init__(self):
            pass
    print(Dog().name)
  expected:
    title: Attribute not set yet
    message: '`name` is set by the `__init__` of `Pet`, which did not run. Call
      `super().__init__(…)` in the `__init__` of `Dog`. Python stopped on line 7, but the cause
      is on line 5.'
    line: 5
    entryId: super

- code: |
    class Acc:
        def __innit__(self):
            self.balance = 0
    print(Acc().balance)
  expected:
    title: Attribute not set yet
    message: '`__innit__` never ran, so `balance` was not set. Name it exactly `__init__`, with two
      underscores on each side. Python stopped on line 4, but the cause is on line 2.'
    line: 2
    entryId: object-init

- code: |
    class Dog:
        def __init__(self):
            name = "Rex"
    print(Dog().name)
  expected:
    title: Not stored on self
    message: Line 3 stores `name` in a plain variable, which is gone when the method ends. Write
      `self.name = …` to keep it on the object. Python noticed it on line 4.
    line: 3
    entryId: self

- code: |
    class Dog:
        def __init__(self, name):
            name = self.name
    d = Dog("a")
  expected:
    title: Assignment is backwards
    message: '`name = self.name` reads an attribute that was never set. To store a value on the
      object, the order is `self.name = name`.'
    line: 3
    entryId: assignment

- code: |
    class Dog:
        def bark(self):
            pass
    Dog().brak()
  expected:
    title: Attribute named differently
    message: '`Dog` has `bark`, but this line asks for `brak`. Use the same name in both places.'
    line: 4
    entryId: attribute-error

- code: |
    class Dog:
        pass
    def bark(self):
        pass
    Dog().bark()
  expected:
    title: Method outside its class
    message: '`def bark` is not directly inside `Dog`, so it is not one of its methods. Indent it
      exactly one level under the `class` line. Python stopped on line 5, but the cause is on
      line 3.'
    line: 3
    entryId: method

- code: |
    class Dog:
        pass
    Dog().sit()
  expected:
    title: Class lacks this name
    message: '`Dog` has nothing called `sit`. Add the method to the class with `def sit(self):`, or
      check its name.'
    line: 3
    entryId: attribute-error

- code: |
    class Car:
        def drive(self, n):
            self.miles += n
    Car().drive(1)
  expected:
    title: Class lacks this name
    message: '`Car` has nothing called `miles`. Set it in `__init__` with `self.miles = …`.'
    line: 3
    entryId: attribute-error

- code: |
    class Dog:
        def __init__(self, n):
            self.n = n
  testCode: print(Dog("a").name)
  expected:
    title: Class lacks this name
    message:
      '`Dog` has nothing called `name`. Set it in `__init__` with `self.name = …`, or define it
      as a method, as the task describes.'
    line: null
    entryId: attribute-error

- code: |
    class A:
        __slots__ = ["a"]
    A().b = 1
  expected:
    title: Class lacks this name
    message: '`A` has nothing called `b`. Its `__slots__` lists the only attributes allowed, so add
      `"b"` there.'
    line: 3
    entryId: attribute-error

- code: |
    class Dog:
        def __init__(self, name):
            self_name = name
    print(Dog("a").name)
  expected:
    title: Not stored on self
    message: Line 3 stores `name` in a plain variable, which is gone when the method ends. Write
      `self.name = …` to keep it on the object. Python noticed it on line 4.
    line: 3
    entryId: self

- code: |
    class LateError(Exception):
        def __init__(self):
            self.days = 2
    try:
        raise LateError()
    except LateError:
        print(LateError.days)
  expected:
    title: Class used as object
    message: '`LateError` is the class, not the exception that was caught. Use `except LateError as
      error:` and then `error.days`.'
    line: 7
    entryId: class

- code: |
    class Pet:
        pass
    cat = Pet()
    cat.weight = 4
    print(cat.wieght)
  expected:
    title: Attribute named differently
    message: '`Pet` has `weight`, but this line asks for `wieght`. Use the same name in both places.'
    line: 5
    entryId: attribute-error

- code: |
    class Tank:
        def __init__(self):
            self.litres = 0
        def is_empty(self):
            return Tank.litres == 0
    Tank().is_empty()
  expected:
    title: Class used as object
    message: '`litres` belongs to each object, but this is the class `Tank` itself. Write `self.litres`.'
    line: 5
    entryId: class

- code: |
    from dataclasses import dataclass
    @dataclass
    class Book:
        title: str
    print(Book("Emma").pages)
  expected:
    title: Class lacks this name
    message: '`Book` has nothing called `pages`. Add it to the fields of the dataclass, with its
      type: `pages: …`.'
    line: 5
    entryId: attribute-error

- code: |
    class Engine:
        def start(self):
            pass
    class Van:
        def __init__(self):
            self.engine = Engine()
            self.start()
    Van()
  expected:
    title: Belongs to an attribute
    message: '`Van` has no `start`, but `self.engine` does. Write `self.engine.start`.'
    line: 7
    entryId: composition

- code: |
    class Basket:
        def __init__(self):
            self.fruit = []
        def add_item(self, item):
            self.append(item)
    Basket().add_item("fig")
  expected:
    title: Belongs to an attribute
    message: '`Basket` has no `append`, but `self.fruit` does. Write `self.fruit.append`.'
    line: 5
    entryId: composition

- code: |
    class Lamp:
        pass
    lamp = Lamp()
    watts = 40
    watts = lamp.watts
  expected:
    title: Assignment is backwards
    message: '`watts = lamp.watts` reads an attribute that was never set. To store a value on the object, the order is `lamp.watts = watts`.'
    line: 5
    entryId: assignment
