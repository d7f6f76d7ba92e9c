- code: |
    name = raw_input()
  expected:
    title: Python uses another word
    message: Python has nothing called `raw_input`. Use `input()` instead.
    line: 1
    entryId: name-error

- code: |
    name = "a"
    print(upper(name))
  expected:
    title: Method used as function
    message: '`upper` is a method, so it goes after a value and a dot. Try `name.upper()`.'
    line: 2
    entryId: dot-notation

- code: |
    xs = ["a", "b"]
    print(join(xs))
  expected:
    title: Method used as function
    message: '`join` is a method of the separator. Try `" ".join(xs)`.'
    line: 2
    entryId: str-split

- code: |
    print(randint(1, 6))
  expected:
    title: Name needs an import
    message:
      '`randint` comes from the `random` module. Add `from random import randint` at the top of
      your program.'
    line: 1
    entryId: import

- code: |
    pritn("hi")
  expected:
    title: Misspelt Python word
    message: Python does not know `pritn`. It looks like a misspelling of `print`.
    line: 1
    entryId: name-error

- code: |
    xs = ["a"]
    print(join(", ", xs))
  expected:
    title: Method used as function
    message: '`join` is a method of the separator. Try `", ".join(xs)`.'
    line: 2
    entryId: str-split

- code: |
    with open("a.txt", "w") as f:
        write("a")
  expected:
    title: Method used as function
    message: '`write` is a method, so it goes after a value and a dot. Try `f.write("a")`.'
    line: 2
    entryId: dot-notation

- code: |
    text = "a b"
    print(count("a", text))
  expected:
    title: Method used as function
    message: '`count` is a method, so it goes after a value and a dot. Try `text.count("a")`.'
    line: 2
    entryId: dot-notation

- code: |
    for i in range(3):
        stop
  expected:
    title: Python uses another word
    message: Python has nothing called `stop`. Use `break` instead.
    line: 2
    entryId: name-error

- code: |
    for i in range(3):
        skip
  expected:
    title: Python uses another word
    message: Python has nothing called `skip`. Use `continue` instead.
    line: 2
    entryId: name-error

- code: |
    def greet(name: string):
        pass
    print(greet.__annotations__)
  expected:
    title: Python uses another word
    message: Python has nothing called `string`. Use `str` instead.
    line: 1
    entryId: name-error

- code: |
    word = "tea"
    print(count(word))
  expected:
    title: Method used as function
    message: Python has no `count()` function. To count everything in it, write `len(word)`.
    line: 2
    entryId: index

- code: |
    print(find("@"))
  expected:
    title: Method used as function
    message: '`find` is a method, so it goes after a value and a dot. Try `value.find("@")`.'
    line: 1
    entryId: dot-notation
