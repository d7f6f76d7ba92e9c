- code: |
    Print("hi")
  expected:
    title: Capital letters matter
    message: To Python, `Print` and `print` are different words. Write `print`.
    line: 1
    lessonId: naming-things

- code: |
    done = true
  expected:
    title: Capital letters matter
    message: To Python, `true` and `True` are different words. Write `True`.
    line: 1
    lessonId: naming-things

- code: |
    total == 0
  expected:
    title: Double == when storing
    message: Two equals signs compare, and one stores a value. Write `total = 0`.
    line: 1
    lessonId: variables

- code: |
    name = "a"
    print(nameupper())
  expected:
    title: Missing dot or space
    message: '`nameupper` needs a dot between its two parts. Write `name.upper`.'
    line: 2
    lessonId: reading-an-error

- code: |
    message = "hi"
    print(mesage)
  expected:
    title: Misspelt name
    message:
      Nothing is called `mesage`, but your program has `message`. If you meant that, spell it the
      same way in both places.
    line: 2
    lessonId: naming-things

- code: |
    nums = [3, 1]
    for n in nums:
        print(num)
  expected:
    title: Misspelt name
    message: 'Nothing is called `num`: the loop calls each item `n`. Use the same name in both places.'
    line: 3
    lessonId: naming-things

- code: |
    name = raw_input()
  expected:
    title: Python uses another word
    message: Python has nothing called `raw_input`. Use `input()` instead.
    line: 1
    lessonId: reading-an-error

- code: |
    name = "a"
    print(upper(name))
  expected:
    title: Method used as function
    message: '`upper` is a method, so it goes after a value and a dot. Try `name.upper()`.'
    line: 2
    lessonId: cleaning-up-text

- code: |
    xs = ["a", "b"]
    print(join(xs))
  expected:
    title: Method used as function
    message: '`join` is a method of the separator. Try `" ".join(xs)`.'
    line: 2
    lessonId: split-and-join

- code: |
    print(randint(1, 6))
  expected:
    title: Name needs an import
    message:
      '`randint` comes from the `random` module. Add `from random import randint` at the top of
      your program.'
    line: 1
    lessonId: import

- code: |
    pritn("hi")
  expected:
    title: Misspelt Python word
    message: Python does not know `pritn`. It looks like a misspelling of `print`.
    line: 1
    lessonId: reading-an-error
