id: tins-of-paint
title: Tins of paint
track: everyday
topic: Numbers
difficulty: easy
lessonIds: [converting-types, division-and-remainders]
body: |
  How much paint should you buy? Write a program that reads three whole
  numbers, each on its own line: the area in square metres, the number
  of coats, and the square metres that one tin covers.

  Print the fewest whole tins that will do, then how many square metres
  the spare paint could cover. For `20`, `2` and `12`:

  ```output
  Tins: 4
  Spare: 8
  ```
starterCode: ''
solution: |
  area = int(input("Area: "))
  coats = int(input("Coats: "))
  cover = int(input("One tin: "))
  total = area * coats
  tins = (total + cover - 1) // cover
  print("Tins:", tins)
  print("Spare:", tins * cover - total)
incorrectSolutions:
  - |
    area = int(input("Area: "))
    coats = int(input("Coats: "))
    cover = int(input("One tin: "))
    total = area * coats
    tins = (total + cover) // cover
    print("Tins:", tins)
    print("Spare:", tins * cover - total)
tests:
  - stdin: |
      20
      2
      12
    expectedStdout: |
      Tins: 4
      Spare: 8
  - stdin: |
      12
      3
      12
    expectedStdout: |
      Tins: 3
      Spare: 0
  - stdin: |
      5
      1
      30
    expectedStdout: |
      Tins: 1
      Spare: 25
  - stdin: |
      7
      3
      10
    expectedStdout: |
      Tins: 3
      Spare: 9
    hidden: true
  - stdin: |
      0
      2
      10
    expectedStdout: |
      Tins: 0
      Spare: 0
    hidden: true
hints:
  - Part of a tin means buying the whole tin, but an exact fit needs no extra one.
  - '`//` rounds down. Add just under one tin''s coverage first, and it rounds up instead.'
  - Use `tins = (total + cover - 1) // cover`.
discussion:
  approach: Adding one less than the divisor turns rounding down into rounding up. Any remainder tips the result over to the next tin, while an exact fit falls just short.
  cost: The same few sums serve a cupboard or a castle, so the time does not depend on the area.
  alternative: |
    `math.ceil` rounds up, and says so by name.

    ```python
    import math

    total = int(input()) * int(input())
    cover = int(input())
    tins = math.ceil(total / cover)
    print("Tins:", tins)
    print("Spare:", tins * cover - total)
    ```
