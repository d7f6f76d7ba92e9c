- code: |
    total == 0
  expected:
    title: Double == when storing
    message: Two equals signs compare, and one stores a value. Write `total = 0`.
    line: 1
    lessonId: variables

- code: |
    name = "a"
    print(f("Hi {name}"))
  expected:
    title: f-string written incorrectly
    message: The `f` of an f-string must touch the opening quote. Write `print(f"Hi {name}")`.
    line: 2
    lessonId: f-strings

- code: |
    name = input(name)
  stdin:
    - '5'
  expected:
    title: Text without quotes
    message: The brackets of `input()` hold the question to show, which needs quotes. Write `input("name")`.
    line: 1
    lessonId: first-program

- code: |
    w = "abc"
    print(upper.w())
  expected:
    title: Method before its value
    message: The value comes first, then the dot, then the method. Write `w.upper` instead of `upper.w`.
    line: 2
    lessonId: cleaning-up-text

- code: |
    w = "abc"
    print(w,upper())
  expected:
    title: Comma instead of dot
    message: A dot joins a method to its value, not a comma. Write `w.upper`.
    line: 2
    lessonId: cleaning-up-text

- code: |
    def f(a, b=2):
        return a
    f(1, b==3)
  expected:
    title: Named value needs =
    message: Two equals signs compare, and one passes a value by name. Write `b=`.
    line: 3
    lessonId: defaults-and-keywords

- code: |
    xs = [1, 2]
    append.xs(3)
  expected:
    title: Method before its value
    message: The value comes first, then the dot, then the method. Write `xs.append` instead of `append.xs`.
    line: 2
    lessonId: cleaning-up-text

- code: |
    xs = [1, 2]
    xs.sort(reverse)
  expected:
    title: Named value needs =
    message: '`reverse` is a setting, so it needs a value. Write `reverse=True`.'
    line: 2
    lessonId: defaults-and-keywords

- code: |
    xs = ["a"]
    ys = [1]
    for x in xs and y in ys:
        print(x)
  expected:
    title: Two loops, one line
    message: A `for` line has only one `in`, so pair the two lists first. Write `for x, y in zip(xs, ys):`.
    line: 3
    lessonId: zip

- code: |
    xs = ["a"]
    ys = [1]
    for x in xs, y in ys:
        print(x)
  expected:
    title: Two loops, one line
    message: A `for` line has only one `in`, so pair the two lists first. Write `for x, y in zip(xs, ys):`.
    line: 3
    lessonId: zip

- code: |
    d = {"a": 1}
    d["b"] == 2
  expected:
    title: Double == when storing
    message: Two equals signs compare, and one stores a value. Write `d["b"] = 2`.
    line: 2
    lessonId: variables

- code: |
    xs = [1]
    print([x * 2 in xs])
  expected:
    title: Comprehension without for
    message: A comprehension needs `for` and a name before `in`. Write `[x * 2 for x in xs]`.
    line: 2
    lessonId: list-comprehensions

- code: |
    with open("a.txt", "w", encoding=utf-8) as f:
        pass
  expected:
    title: Text without quotes
    message: The name of an encoding is text, so it needs quotes. Write `encoding="utf-8"`.
    line: 1
    lessonId: first-program

- code: |
    class Dog:
        def __init__(self, name):
            self.name == name
    Dog("a")
  expected:
    title: Double == when storing
    message: Two equals signs compare, and one stores a value. Write `self.name = name`.
    line: 3
    lessonId: variables

- code: |
    x = 2.5
    print(f, "{x}")
  expected:
    title: f-string written incorrectly
    message: The `f` of an f-string must touch the opening quote. Write `print(f"{x}")`.
    line: 2
    lessonId: f-strings

- code: |
    xs = [1]
    for xs in x:
        print(x)
  expected:
    title: Loop parts swapped
    message: The new name comes first, and what it goes through comes after `in`. Write `for x in xs:`.
    line: 2
    lessonId: for-and-range

- code: |
    while i in range(3):
        print(i)
  expected:
    title: while instead of for
    message: '`while` only tests a condition, and does not give `i` its values. Write `for i in range(3):`.'
    line: 1
    lessonId: for-and-range

- code: |
    xs = [1]
    print([x for x in xs and x > 1])
  expected:
    title: Filter needs if
    message: A comprehension filters with `if`, not `and`. Write `print([x for x in xs if x > 1])`.
    line: 2
    lessonId: filtering

- code: |
    print(1, 2, sep("/"))
  expected:
    title: Named value needs =
    message: '`sep` is a setting, not a function. Give it its value with `=`, as in `sep="-"`.'
    line: 1
    lessonId: defaults-and-keywords

- code: |
    pets = [{"age": 3}]
    print(sorted(pets, key=pet["age"]))
  expected:
    title: key needs a function
    message: '`key=` needs a function that picks the part to compare. Write `key=lambda pet: pet["age"]`.'
    line: 2
    lessonId: sorting
