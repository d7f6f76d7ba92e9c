- code: |
    class Dog:
        def __init__(name, self):
            self.name = name
    Dog("Rex")
  expected:
    title: self must come first
    message: Python always passes the object as the first value, whatever the parameter is called.
      Move `self` to the front in `def __init__(name, self):`. Python stopped on line 3, but the
      cause is on line 2.
    line: 2
    entryId: self

- code: |
    class Dog:
        def __init__(self):
            return 1
    Dog()
  expected:
    title: __init__ returns a value
    message:
      '`__init__` only sets up the object, so it must not return a value. Remove its `return`,
      and store the value on `self` instead.'
    line: 4
    entryId: object-init

- code: |
    class Dog:
        def __str__(self):
            print("dog")
    print(Dog())
  expected:
    title: Method returns wrong type
    message: '`__str__` must return text, but yours gave back `None`. Hand the result back with
      `return`; printing it is not enough. Python stopped on line 4, but the cause is on line
      2.'
    line: 2
    entryId: dunder-method

- code: |
    class Acc:
        def __str__(self):
            return 5
    print(Acc())
  expected:
    title: Method returns wrong type
    message: '`__str__` must return text, but yours gave back a whole number. Return a single value
      of that type. Python stopped on line 4, but the cause is on line 2.'
    line: 2
    entryId: dunder-method

- code: |
    class A:
        def __len__(self):
            return "a"
    len(A())
  expected:
    title: Method returns wrong type
    message: '`__len__` must return a whole number, but yours gave back text. Return a single value
      of that type. Python stopped on line 4, but the cause is on line 2.'
    line: 2
    entryId: dunder-method

- code: |
    class Bag:
        def __iter__(self):
            return [1]
    list(Bag())
  expected:
    title: __iter__ needs an iterator
    message:
      '`__iter__` must give back an iterator. Return `iter(…)` of your items, use `yield`, or add
      a `__next__` method.'
    line: 4
    entryId: dunder-iter

- code: |
    from abc import ABC, abstractmethod
    class Shape(ABC):
        @abstractmethod
        def area(self): ...
    Shape()
  expected:
    title: Abstract method not written
    message:
      '`Shape` has no code of its own for `area`, so it cannot make objects. Use a subclass that
      defines every abstract method.'
    line: 5
    entryId: abc-abstractmethod

- code: |
    class A(5): pass
  expected:
    title: Parent must be a class
    message: '`5` is a whole number, but only a parent class can go in these brackets. Values for an
      object belong in `__init__`.'
    line: 1
    entryId: inheritance

- code: |
    import math
    class A(math): pass
  expected:
    title: Parent must be a class
    message:
      '`math` is a module, but only a parent class can go in these brackets. Values for an object
      belong in `__init__`.'
    line: 2
    entryId: inheritance

- code: |
    class A:
        def __eq__(self, other):
            return self.x == other.x
        x = 1
    A() == 5
  expected:
    title: Compared with another type
    message:
      '`other` holds the number `5`, which has no `.x`. Check `isinstance(other, A)` first, and
      handle other types or `return NotImplemented`.'
    line: 3
    entryId: not-implemented

- code: |
    class A: pass
    class B(A): pass
    class C(A, B): pass
  expected:
    title: Parents in wrong order
    message:
      One parent of this class is already included through another. List only the most specific
      parent.
    line: 3
    entryId: inheritance

- code: |
    from dataclasses import dataclass
    @dataclass
    class Item:
        count: int = 0
        name: str
  expected:
    title: Field order in dataclass
    message: The field `name` has no default, but comes after one that has. Put the fields with
      defaults last. Python stopped on line 2, but the cause is on line 5.
    line: 5
    entryId: dataclasses-dataclass

- code: |
    from dataclasses import dataclass
    @dataclass
    class Cart:
        items: list = []
  expected:
    title: Shared default in dataclass
    message: Every object would share one default `items`. Import `field` from `dataclasses` and
      write `= field(default_factory=list)`. Python stopped on line 2, but the cause is on line
      4.
    line: 4
    entryId: dataclasses-field

- code: |
    from dataclasses import dataclass
    @dataclass(frozen=True)
    class Point:
        x: int
    Point(1).x = 2
  expected:
    title: Frozen object cannot change
    message: This dataclass is frozen, so `x` cannot be changed. Make a new object, or remove `frozen=True`.
    line: 5
    entryId: dataclasses-dataclass

- code: |
    class Box:
        @property
        def size(self):
            return 1
    Box().size = 2
  expected:
    title: Property has no setter
    message:
      '`size` is a property that can only be read. Add a method marked `@size.setter`, or store
      the value under another name, such as `self._size`.'
    line: 5
    entryId: property-setter

- code: |
    items = []
    items.append = 5
  expected:
    title: Attribute cannot be changed
    message: '`items.append` is a method, so it is called with brackets, not given a value with `=`.
      Write `items.append(5)`.'
    line: 2
    entryId: immutable

- code: |
    from collections import namedtuple
    P = namedtuple("P", "x y")
    P(1, 2).x = 3
  expected:
    title: Attribute cannot be changed
    message: '`P(1, 2).x` can be read, but not changed. Make a new value instead.'
    line: 3
    entryId: immutable

- code: |
    with "a.txt" as file:
        pass
  expected:
    title: Not usable in with
    message:
      '`"a.txt"` is text, but `with` needs something that can be opened and closed. For a file,
      write `with open(name) as file:`.'
    line: 1
    entryId: with

- code: |
    from enum import Enum
    class Colour(Enum):
        RED = 1
    Colour("RED")
  expected:
    title: No such enum value
    message: No member of `Colour` has the value `"RED"`. Round brackets look up by value, and
      `Colour["NAME"]` looks up by name.
    line: 4
    entryId: enum

- code: |
    class Pet:
        pass
    class Cat(Pet()):
        pass
  expected:
    title: Parent must be a class
    message:
      '`Pet()` makes an object, but a parent must be the class itself. Write `Pet` without its
      own brackets.'
    line: 3
    entryId: inheritance

- code: |
    class Age:
        def __init__(self, years):
            if years < 0:
                return ValueError("negative")
    Age(-1)
  expected:
    title: __init__ returns a value
    message: '`return` hands the exception back as an ordinary value, which `__init__` must not do. Use `raise` instead of `return`.'
    line: 5
    entryId: object-init

- code: |
    class Dog:
        def speak(self):
            super().speak()
    Dog().speak()
  expected:
    title: Parent lacks this name
    message: No parent class has a method called `speak`. Check its spelling, and that the parent is
      named in the `class` line.
    line: 3
    entryId: super

- code: |
    class A:
        def __init__(self, n):
            self.n = n
    class B(A):
        def __init__(self, n):
            super().init(n)
    B(1)
  expected:
    title: Parent lacks this name
    message: The method is called `__init__`, with two underscores on each side. Write
      `super().__init__(…)`.
    line: 6
    entryId: super

- code: |
    class Dog:
        super().__init__()
  expected:
    title: super() written incorrectly
    message: '`super()` only works inside a method that takes `self`. Indent this line into one,
      inside the class.'
    line: 2
    entryId: super

- code: |
    class Dog:
        def __init__(self, name):
            super().__init__(name)
    Dog("Rex")
  expected:
    title: No parent class
    message:
      '`super().__init__` is given values, but no parent class has an `__init__` for them. Name
      the parent, as in `class Dog(Parent):`, and check its `__init__`.'
    line: 3
    entryId: super

- code: |
    class A:
        def __init__(self, n):
            self.n = n
    class B(A):
        def __init__(self, n):
            super(n)
    B(1)
  expected:
    title: super() written incorrectly
    message: "`super` needs its own empty brackets, and any values go to the parent's method. Write
      `super().__init__(…)`."
    line: 6
    entryId: super

- code: |
    class Cat:
        def speak(self):
            return super.speak()
    Cat().speak()
  expected:
    title: super() written incorrectly
    message: "`super` needs its own empty brackets, and any values go to the parent's method. Write
      `super().speak(…)`."
    line: 3
    entryId: super
