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
    title: super() outside a method
    message:
      '`super()` only works inside a method that takes `self`. Indent this line into one, inside
      the class.'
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
    title: super() takes no values
    message: The brackets of `super()` stay empty, and the values go to the parent's method. Write
      `super().__init__(…)`.
    line: 6
    entryId: super

- code: |
    class Cat:
        def speak(self):
            return super.speak()
    Cat().speak()
  expected:
    title: super needs brackets
    message: '`super` needs its own brackets. Write `super().speak(…)`.'
    line: 3
    entryId: super
