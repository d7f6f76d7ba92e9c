- code: |
    def say hello():
        pass
  expected:
    title: Missing or invalid name
    message:
      A name is one word of letters, digits and underscores, so `say hello` is not allowed. Try
      `say_hello`.
    line: 1
    lessonId: defining-a-function

- code: |
    class Dog extends Animal:
        pass
  expected:
    title: Missing or invalid name
    message: The parent class goes in brackets. Write `class Dog(Animal):`.
    line: 1
    lessonId: subclasses

- code: |
    def (a, b):
        return a
  expected:
    title: Missing or invalid name
    message: '`def` must be followed straight away by a name, as in `def greet():`.'
    line: 1
    lessonId: defining-a-function

- code: |
    def greet:
        print("hi")
  expected:
    title: def without brackets
    message:
      A function's name must be followed by round brackets, even if they are empty. Write `def
      greet():`.
    line: 1
    lessonId: defining-a-function

- code: |
    greet(name):
        print(name)
  expected:
    title: Missing keyword
    message: A function starts with the word `def`. Write `def greet(name):`.
    line: 1
    lessonId: defining-a-function

- code: |
    def greet():
        print(1)
    def greet()
  expected:
    title: def in a call
    message: '`def` is only for creating a function. To run it, write just `greet()`.'
    line: 3
    lessonId: defining-a-function

- code: |
    def greet("Ana"):
        pass
  expected:
    title: Parameter needs a name
    message:
      The brackets of a `def` line hold plain names, so `"Ana"` cannot go there. Use a name, and
      give the value when you call the function.
    line: 1
    lessonId: parameters

- code: |
    def add(a b):
        pass
  expected:
    title: Parameter needs a name
    message: '`a b` is not one name. Put a comma between parameters, `a, b`, or join the words: `a_b`.'
    line: 1
    lessonId: parameters

- code: |
    def f(int x):
        return x
  expected:
    title: Parameter needs a name
    message: A parameter needs no type in front of it. Write just `x`.
    line: 1
    lessonId: parameters

- code: |
    def f(a=1, b):
        pass
  expected:
    title: Default comes too early
    message: '`b` has no default value, but comes after a parameter that has one. Put the parameters
      with defaults last.'
    line: 1
    lessonId: defaults-and-keywords

- code: |
    def f(a, a):
        pass
  expected:
    title: Same name used twice
    message: '`a` appears twice between these brackets. Remove one, or give it a different name.'
    line: 1
    lessonId: parameters

- code: |
    print("a", end=)
  expected:
    title: Missing value after =
    message: '`end=` has no value after it. Add one, or remove the `=`.'
    line: 1
    lessonId: defaults-and-keywords

- code: |
    print(sep="-", "a", "b")
  expected:
    title: Arguments in wrong order
    message:
      After a named value such as `sep="-"`, every other value in the call needs a name too. Move
      the unnamed values to the front.
    line: 1
    lessonId: defaults-and-keywords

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
    lessonId: args-and-kwargs

- code: |
    def f() int:
        pass
  expected:
    title: Words after the brackets
    message:
      The colon comes straight after the brackets, unless you add a return type with `->`. Write
      `def f():`.
    line: 1
    lessonId: defining-a-function

- code: |
    print(sum(n for n in range(3), 1))
  expected:
    title: Missing inner brackets
    message: Python cannot tell what the comma here separates. Put `n for n in range(3)` in round
      brackets of its own.
    line: 1
    lessonId: list-comprehensions
