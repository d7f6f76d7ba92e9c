- code: |
    x = "5"
    y = (int)x
  expected:
    title: Conversion written incorrectly
    message: The brackets go around the value, not around `int`. Write `y = int(x)`.
    line: 2
    entryId: type-conversion

- code: |
    double = (x) => x * 2
  expected:
    title: lambda written incorrectly
    message: Python writes a short function with `lambda` and a colon, not an arrow. Start it with
      `lambda x:`.
    line: 1
    entryId: lambda

- code: |
    a = 1
    if a > 0 && a < 5:
        print(a)
  expected:
    title: Not a Python operator
    message: Python writes `&&` as `and`. Write `if a > 0 and a < 5:`.
    line: 2
    entryId: and

- code: |
    age = 20
    if age => 18:
        print("adult")
  expected:
    title: Not a Python operator
    message: Python writes `=>` as `>=`. Write `if age >= 18:`.
    line: 2
    entryId: equal

- code: |
    a = 1
    if a <> 2:
        print(a)
  expected:
    title: Not a Python operator
    message: Python writes `<>` as `!=`. Write `if a != 2:`.
    line: 2
    entryId: equal

- code: |
    a = 1
    if a === 1:
        print(a)
  expected:
    title: Not a Python operator
    message: Python writes `===` as `==`. Write `if a == 1:`.
    line: 2
    entryId: equal

- code: |
    a = 1
    if a =! 2:
        print(a)
  expected:
    title: Not a Python operator
    message: Python writes `=!` as `!=`. Write `if a != 2:`.
    line: 2
    entryId: equal

- code: |
    x = 1
    while x not 5:
        x += 1
  expected:
    title: not in wrong place
    message:
      '`not` cannot sit between two values. Use `!=` for "is not equal to", or put `not` in front
      of the whole condition.'
    line: 2
    entryId: not

- code: |
    x = 1
    if x is not in [1]:
        pass
  expected:
    title: Extra word in comparison
    message: '`not in` needs no `is` before it. Write `if x not in [1]:`.'
    line: 2
    entryId: equal

- code: |
    if x in not y:
        pass
  expected:
    title: not in wrong place
    message: The two words go the other way round. Write `if x not in y:`.
    line: 1
    entryId: not

- code: |
    done = False
    if !done:
        print("go")
  expected:
    title: Exclamation mark in code
    message: Python uses the word `not` instead of `!`. Write `if not done:`.
    line: 2
    entryId: not

- code: |
    x = 5!
  expected:
    title: Exclamation mark in code
    message: In code, `!` only works as part of `!=`. Remove it, or move it inside the quotes if it is text.
    line: 1
    entryId: not

- code: |
    count = 0
    count++
  expected:
    title: No ++ or --
    message: Python has no `++`. Write `count += 1`.
    line: 2
    entryId: augmented-assignment

- code: |
    n = 5
    if n is > 3:
        print(n)
  expected:
    title: Extra word in comparison
    message: '`>` needs no `is` before it. Write `if n > 3:`.'
    line: 2
    entryId: equal

- code: |
    half / = 2
  expected:
    title: Not a Python operator
    message: Python writes `/ =` as `/=`. Write `half /= 2`.
    line: 1
    entryId: augmented-assignment

- code: |
    if !done && tries mod 2 = 0
        pass
  expected:
    title: Not a Python operator
    message: Python writes `&&` as `and`. Write `if not done and tries % 2 == 0:`.
    line: 1
    entryId: and

- code: |
    mine = {1}
    yours = {1, 2}
    print(mine && yours)
  expected:
    title: Not a Python operator
    message: Python has no `&&`. Write `&` between two sets, or `and` between two conditions.
    line: 3
    entryId: intersection

- code: |
    low = 3
    print(|low - 10|)
  expected:
    title: Bars instead of abs()
    message: Python gets the size of a number with `abs()`, not with bars. Write `print(abs(low - 10))`.
    line: 2
    entryId: abs

- code: |
    n = 1
    if n is not = 2:
        pass
  expected:
    title: Not a Python operator
    message: Python writes `is not =` as `!=`. Write `if n != 2:`.
    line: 2
    entryId: equal

- code: |
    word = "tea"
    if word does not contain "x":
        pass
  expected:
    title: not in wrong place
    message: Python tests this with `not in`, and the part comes first. Write `"x" not in word`.
    line: 2
    entryId: not

- code: |
    count = 0
    count =+= 1
  expected:
    title: Not a Python operator
    message: Python writes `=+=` as `+=`. Write `count += 1`.
    line: 2
    entryId: augmented-assignment

- code: |
    count = 0
    count =-= 1
  expected:
    title: Not a Python operator
    message: Python writes `=-=` as `-=`. Write `count -= 1`.
    line: 2
    entryId: augmented-assignment

- code: |
    left = (n % 5 || n % 3)
  expected:
    title: Not a Python operator
    message: Python writes `||` as `or`. Write `left = (n % 5 or n % 3)`.
    line: 1
    entryId: or
