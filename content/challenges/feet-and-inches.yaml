id: feet-and-inches
title: Feet and inches
track: everyday
topic: Objects
difficulty: medium
lessonIds: [str-and-repr, equality-and-ordering, operators]
body: |
  Write `Length(feet, inches)` for a woodworking plan. Both are whole
  numbers, 0 or more, and a foot is 12 inches.

  A length prints as `4 ft 3 in`, always with both parts, and with every
  12 inches carried into a foot. Make these work:

  - `a + b`, and `a * 3` with a whole number, give a new length and leave the originals alone.
  - `a == b` and `a < b` compare how long they are.

  `Length(2, 8) + Length(1, 7)` prints as `4 ft 3 in`.
starterCode: |
  class Length:
solution: |
  class Length:
      def __init__(self, feet, inches):
          self.total = feet * 12 + inches

      def __str__(self):
          feet, inches = divmod(self.total, 12)
          return f"{feet} ft {inches} in"

      def __add__(self, other):
          total = self.total + other.total
          return Length(0, total)

      def __mul__(self, count):
          return Length(0, self.total * count)

      def __eq__(self, other):
          return self.total == other.total

      def __lt__(self, other):
          return self.total < other.total
incorrectSolutions:
  - |
    class Length:
        def __init__(self, feet, inches):
            self.total = feet * 12 + inches

        def __str__(self):
            feet, inches = divmod(self.total, 12)
            return f"{feet} ft {inches} in"

        def __add__(self, other):
            total = self.total + other.total
            self.total = total
            return self

        def __mul__(self, count):
            return Length(0, self.total * count)

        def __eq__(self, other):
            return self.total == other.total

        def __lt__(self, other):
            return self.total < other.total
tests:
  - testCode: print(Length(2, 8) + Length(1, 7))
    expectedStdout: '4 ft 3 in'
  - testCode: print(Length(0, 36))
    expectedStdout: '3 ft 0 in'
  - testCode: |
      shelf = Length(1, 6)
      print(shelf == Length(0, 18))
      print(shelf == Length(1, 7))
    expectedStdout: |
      True
      False
  - testCode: |
      shelf = Length(0, 7)
      print(shelf + shelf)
      print(shelf * 5)
      print(shelf)
    expectedStdout: |
      1 ft 2 in
      2 ft 11 in
      0 ft 7 in
    hidden: true
  - testCode: |
      shelf = Length(2, 0)
      for inches in [23, 24, 25]:
          print(shelf < Length(0, inches))
    expectedStdout: |
      False
      False
      True
    hidden: true
hints:
  - Store a single number, the total inches. Feet only matter when you print.
  - You need `__str__`, `__add__`, `__mul__`, `__eq__` and `__lt__`.
  - '`__add__` can return `Length(0, self.total + other.total)`.'
discussion:
  approach: With one unit inside, every operator is ordinary arithmetic and nothing needs carrying. Returning new objects makes lengths behave like numbers, which never change when you add them.
  cost: Each operation is a sum or two, and a length stores one number.
  alternative: |
    An ordered dataclass writes the comparisons for you, once spare inches
    have been carried into feet.

    ```python
    from dataclasses import dataclass

    @dataclass(order=True)
    class Length:
        feet: int
        inches: int

        def __post_init__(self):
            self.feet += self.inches // 12
            self.inches %= 12

        def __str__(self):
            return f"{self.feet} ft {self.inches} in"

        def __add__(self, other):
            return Length(
                self.feet + other.feet,
                self.inches + other.inches)

        def __mul__(self, n):
            return Length(
                self.feet * n, self.inches * n)
    ```
