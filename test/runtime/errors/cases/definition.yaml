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
    message: '`def` only creates functions. Write `score = 10`.'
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
    message: 'Each field has its own line, with no comma after it. Write `x: int`.'
    line: 4
    entryId: dataclasses-dataclass

- code: |
    def greet("Ana"):
        pass
  expected:
    title: Parameter needs a name
    message:
      The brackets of a `def` line hold plain names, so `"Ana"` cannot go there. Use a name, and
      give the value when you call the function.
    line: 1
    entryId: parameter

- code: |
    def add(a b):
        pass
  expected:
    title: Parameter needs a name
    message: '`a b` is not one name. Put a comma between parameters, `a, b`, or join the words: `a_b`.'
    line: 1
    entryId: parameter

- code: |
    def f(int x):
        return x
  expected:
    title: Parameter needs a name
    message: A parameter needs no type in front of it. Write just `x`.
    line: 1
    entryId: parameter

- code: |
    def f(a=1, b):
        pass
  expected:
    title: Default comes too early
    message: '`b` has no default value, but comes after a parameter that has one. Put the parameters
      with defaults last.'
    line: 1
    entryId: default-parameter

- code: |
    def f(a, a):
        pass
  expected:
    title: Same name used twice
    message: '`a` appears twice between these brackets. Remove one, or give it a different name.'
    line: 1
    entryId: parameter

- code: |
    print("a", end=)
  expected:
    title: Missing value after =
    message: '`end=` has no value after it. Add one, or remove the `=`.'
    line: 1
    entryId: keyword-argument

- code: |
    print(sep="-", "a", "b")
  expected:
    title: Arguments in wrong order
    message:
      After a named value such as `sep="-"`, every other value in the call needs a name too. Move
      the unnamed values to the front.
    line: 1
    entryId: keyword-argument

- code: |
    def f(**options, name):
        pass
  expected:
    title: Star parameter misplaced
    message:
      'Parameters go in this order: `def f(a, /, b, *args, c, **kwargs)`. Each of `/`, `*` and
      `**` can appear once and takes no default, `/` needs a name before it, and a lone `*` needs
      one after it.'
    line: 1
    entryId: args

- code: |
    def f() int:
        pass
  expected:
    title: Words after the brackets
    message:
      The colon comes straight after the brackets, unless you add a return type with `->`. Write
      `def f():`.
    line: 1
    entryId: def

- code: |
    print(sum(n for n in range(3), 1))
  expected:
    title: Missing inner brackets
    message: Python cannot tell what the comma here separates. Put `n for n in range(3)` in round
      brackets of its own.
    line: 1
    entryId: brackets

- code: |
    def f(a, b=2):
        return a
    f(1, b: 3)
  expected:
    title: Named value written incorrectly
    message: 'To pass a value by name, write the name without quotes and then `=`: `b=…`.'
    line: 3
    entryId: keyword-argument

- code: |
    def f(a, b=2):
        return a
    f(1, "b"=3)
  expected:
    title: Named value written incorrectly
    message: 'To pass a value by name, write the name without quotes and then `=`: `b=…`.'
    line: 3
    entryId: keyword-argument

- code: |
    def f(args*):
        return args
  expected:
    title: Parameter written incorrectly
    message: The `*` goes in front of the name. Write `def f(*args):`.
    line: 1
    entryId: parameter

- code: |
    xs = [1]
    print({x, 1 for x in xs})
  expected:
    title: Comma instead of colon
    message: 'In a dictionary, a colon joins each key to its value. Write `x: 1`.'
    line: 2
    entryId: dict-comprehension

- code: |
    class Dog:
        def __init__(self.name):
            pass
  expected:
    title: Parameter written incorrectly
    message: Parameters are plain names with commas between them, as in `(self, name)`. `self.` is
      only used inside the method.
    line: 2
    entryId: parameter

- code: |
    def brew(size, milk == True):
        pass
  expected:
    title: Parameter written incorrectly
    message: A default value takes one equals sign, not two. Write `def brew(size, milk=True):`.
    line: 1
    entryId: parameter

- code: |
    def add(a and b):
        pass
  expected:
    title: Parameter needs a name
    message: Parameters are separated by commas, not by `and`. Write `a, b`.
    line: 1
    entryId: parameter

- code: |
    print("a", "b"), sep="-"
  expected:
    title: Setting outside the brackets
    message: '`sep="-"` is part of the call, so it goes inside the brackets. Write `print("a", "b",
      sep="-")`.'
    line: 1
    entryId: keyword-argument

- code: |
    def f(a int):
        return a
  expected:
    title: Type hint written incorrectly
    message: 'A colon joins a parameter to its type. Write `def f(a: int):`.'
    line: 1
    entryId: type-hint

- code: |
    def f(a -> int):
        return a
  expected:
    title: Type hint written incorrectly
    message: 'A colon joins a parameter to its type. Write `def f(a: int):`.'
    line: 1
    entryId: type-hint

- code: |
    for n, word in enumerate(["a"]), start=1:
        pass
  expected:
    title: Setting outside the brackets
    message: '`start=1` is part of the call, so it goes inside the brackets. Write `for n, word in
      enumerate(["a"], start=1):`.'
    line: 1
    entryId: keyword-argument
