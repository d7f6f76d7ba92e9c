id: cups-and-fractions
title: Cups and fractions
track: everyday
topic: Numbers
difficulty: medium
lessonIds: [while-loops, split-and-join, unpacking]
body: |
  A recipe feeds `serves` people, and you are cooking for `guests`.
  Scale `amount`, a string holding a whole number such as `"2"` or a
  fraction such as `"3/4"`. Every number is above zero.

  Return a string as a cookbook would print it: a whole number (`"3"`),
  a fraction below one (`"1/3"`), or both with a space between.
  Fractions must be in their lowest terms.

  `"3/4"` of a cup for `4` people becomes `"1 1/8"` for `6`.
starterCode: |
  def scale_cups(amount, serves, guests):
solution: |
  def scale_cups(amount, serves, guests):
      if "/" not in amount:
          amount += "/1"
      top, bottom = amount.split("/")
      top = int(top) * guests
      bottom = int(bottom) * serves
      whole, top = divmod(top, bottom)
      if top == 0:
          return str(whole)
      factor = top
      while top % factor or bottom % factor:
          factor -= 1
      top //= factor
      bottom //= factor
      if whole == 0:
          return f"{top}/{bottom}"
      return f"{whole} {top}/{bottom}"
incorrectSolutions:
  - |
    def scale_cups(amount, serves, guests):
        if "/" not in amount:
            amount += "/1"
        top, bottom = amount.split("/")
        top = int(top) * guests
        bottom = int(bottom) * serves
        whole, top = divmod(top, bottom)
        if top == 0:
            return str(whole)
        factor = 1
        while top % factor or bottom % factor:
            factor -= 1
        top //= factor
        bottom //= factor
        if whole == 0:
            return f"{top}/{bottom}"
        return f"{whole} {top}/{bottom}"
tests:
  - testCode: print(scale_cups("3/4", 4, 6))
    expectedStdout: '1 1/8'
  - testCode: print(scale_cups("2", 4, 6))
    expectedStdout: '3'
  - testCode: print(scale_cups("2/3", 4, 2))
    expectedStdout: '1/3'
  - testCode: print(scale_cups("1", 3, 8))
    expectedStdout: '2 2/3'
    hidden: true
  - testCode: print(scale_cups("10/16", 5, 6))
    expectedStdout: '3/4'
    hidden: true
  - testCode: print(scale_cups("12", 2, 2))
    expectedStdout: '12'
    hidden: true
hints:
  - Avoid decimals. Keep the top and the bottom of the fraction as two whole numbers.
  - Multiply the top by `guests` and the bottom by `serves`. To reduce a fraction, divide both by the largest number that goes into both.
  - '`whole, top = divmod(top, bottom)` takes out the whole cups. Then count a factor down from `top` until it divides both numbers.'
discussion:
  approach: Whole numbers are exact, whereas a float cannot hold a third. Scale the fraction, take out the whole part, reduce the rest, and only then choose how to write it.
  cost: The search for a common factor may try every number up to the top of the fraction. That is nothing in a kitchen, and `math.gcd` is fast even for huge numbers.
  alternative: |
    The `fractions` module reads, multiplies and reduces fractions for
    you.

    ```python
    from fractions import Fraction

    def scale_cups(amount, serves, guests):
        cups = Fraction(amount) * guests
        parts = divmod(cups / serves, 1)
        return " ".join(
            str(p) for p in parts if p)
    ```
