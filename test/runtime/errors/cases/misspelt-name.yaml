- code: |
    Print("hi")
  expected:
    title: Capital letters matter
    message: To Python, `Print` and `print` are different words. Write `print`.
    line: 1
    entryId: name-error

- code: |
    done = true
  expected:
    title: Capital letters matter
    message: To Python, `true` and `True` are different words. Write `True`.
    line: 1
    entryId: name-error

- code: |
    name = "a"
    print(nameupper())
  expected:
    title: Missing dot or space
    message: '`nameupper` needs a dot between its two parts. Write `name.upper`.'
    line: 2
    entryId: name-error

- code: |
    message = "hi"
    print(mesage)
  expected:
    title: Misspelt name
    message: Nothing is called `mesage`, but your program has `message`. Use the same name in both
      places.
    line: 2
    entryId: name-error

- code: |
    nums = [3, 1]
    for n in nums:
        print(num)
  expected:
    title: Misspelt name
    message: 'Nothing is called `num`: the loop calls each item `n`. Use the same name in both places.'
    line: 3
    entryId: name-error

- code: |
    try:
        int("a")
    except valueerror:
        pass
  expected:
    title: Capital letters matter
    message: To Python, `valueerror` and `ValueError` are different words. Write `ValueError`.
    line: 3
    entryId: name-error

- code: |
    name = "a"
    print(f("Hi {name}"))
  expected:
    title: f-string written incorrectly
    message: The `f` of an f-string must touch the opening quote. Write `f"Hi {name}"`.
    line: 2
    entryId: f-string

- code: |
    w = "abc"
    print(upper.w())
  expected:
    title: Method written incorrectly
    message: The value comes first, then a dot, then the method. Write `w.upper` instead of `upper.w`.
    line: 2
    entryId: dot-notation

- code: |
    w = "abc"
    print(w,upper())
  expected:
    title: Method written incorrectly
    message: The value comes first, then a dot, then the method. Write `w.upper` instead of `w,upper`.
    line: 2
    entryId: dot-notation

- code: |
    xs = [1, 2]
    append.xs(3)
  expected:
    title: Method written incorrectly
    message: The value comes first, then a dot, then the method. Write `xs.append` instead of
      `append.xs`.
    line: 2
    entryId: dot-notation

- code: |
    x = 2.5
    print(f, "{x}")
  expected:
    title: f-string written incorrectly
    message: The `f` of an f-string must touch the opening quote. Write `f"{x}"`.
    line: 2
    entryId: f-string

- code: |
    name = raw_input()
  expected:
    title: Python uses another word
    message: Python has nothing called `raw_input`. Use `input` instead.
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
    message: '`join` is a method, so it goes after the separator and a dot. Try `" ".join(xs)`.'
    line: 2
    entryId: dot-notation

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
    message: '`join` is a method, so it goes after the separator and a dot. Try `", ".join(xs)`.'
    line: 2
    entryId: dot-notation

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
    entryId: dot-notation

- code: |
    print(find("@"))
  expected:
    title: Method used as function
    message: '`find` is a method, so it goes after a value and a dot. Try `value.find("@")`.'
    line: 1
    entryId: dot-notation

- code: |
    import random
    print(Random.random())
  expected:
    title: Capital letters matter
    message: To Python, `Random` and `random` are different words. Write `random`.
    line: 2
    entryId: name-error

- code: |
    from decimal import Decimal
    decimal.getcontext()
  expected:
    title: Module not imported
    message: '`from decimal import …` brings in single names, not `decimal` itself. Leave out
      `decimal.` here, or add `import decimal`.'
    line: 2
    entryId: import
