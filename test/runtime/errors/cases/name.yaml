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
    message:
      Nothing is called `mesage`, but your program has `message`. If you meant that, spell it the
      same way in both places.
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
    message: The `f` of an f-string must touch the opening quote. Write `print(f"Hi {name}")`.
    line: 2
    entryId: f-string

- code: |
    w = "abc"
    print(upper.w())
  expected:
    title: Method before its value
    message: The value comes first, then the dot, then the method. Write `w.upper` instead of `upper.w`.
    line: 2
    entryId: dot-notation

- code: |
    w = "abc"
    print(w,upper())
  expected:
    title: Comma instead of dot
    message: A dot joins a method to its value, not a comma. Write `w.upper`.
    line: 2
    entryId: dot-notation

- code: |
    xs = [1, 2]
    append.xs(3)
  expected:
    title: Method before its value
    message: The value comes first, then the dot, then the method. Write `xs.append` instead of `append.xs`.
    line: 2
    entryId: dot-notation

- code: |
    x = 2.5
    print(f, "{x}")
  expected:
    title: f-string written incorrectly
    message: The `f` of an f-string must touch the opening quote. Write `print(f"{x}")`.
    line: 2
    entryId: f-string
