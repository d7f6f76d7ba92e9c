- code: |
    def say hello():
        pass
  expected:
    title: Missing or invalid name
    message:
      A name is one word of letters, digits and underscores, so `say hello` is not allowed. Try
      `say_hello`.
    line: 1
    entryId: def

- code: |
    class Dog extends Animal:
        pass
  expected:
    title: Parent class needs brackets
    message: The parent class goes in brackets. Write `class Dog(Animal):`.
    line: 1
    entryId: inheritance

- code: |
    def (a, b):
        return a
  expected:
    title: Missing or invalid name
    message: '`def` must be followed straight away by a name, as in `def greet():`.'
    line: 1
    entryId: def

- code: |
    def greet:
        print("hi")
  expected:
    title: def without brackets
    message:
      A function's name must be followed by round brackets, even if they are empty. Write `def
      greet():`.
    line: 1
    entryId: def

- code: |
    greet(name):
        print(name)
  expected:
    title: Missing keyword
    message: A function starts with the word `def`. Write `def greet(name):`.
    line: 1
    entryId: def

- code: |
    def greet():
        print(1)
    def greet()
  expected:
    title: def in a call
    message: '`def` is only for creating a function. To run it, write just `greet()`.'
    line: 3
    entryId: def

- code: |
    def score = 10
  expected:
    title: def before a variable
    message: '`def` only creates functions. To create a variable, write `score = 10`.'
    line: 1
    entryId: assignment

- code: |
    from dataclasses import dataclass
    @dataclass
    class P:
        x: int,
        y: int
  expected:
    title: Comma after a field
    message: 'Each field has a line of its own, with no comma after it. Write `x: int`.'
    line: 4
    entryId: dataclasses-dataclass
