id: accountants-amounts
title: Amounts as accountants write them
track: work
topic: Cleaning data
difficulty: medium
lessonIds: [regular-expressions, floats-and-rounding]
body: |
  Write `parse_pence(text)` to turn an amount in pounds into a whole
  number of pence.

  Ignore all spaces, commas and `£` signs. A negative amount is marked in
  one of three ways: `-5`, `5-` or `(5)`. Apart from that mark, there must
  be one or more digits, then optionally a dot with one or two digits.

  A lone `-` means zero. For anything else, return `None`.

  `"(£1,204.50)"` gives `-120450`.
starterCode: |
  def parse_pence(text):
solution: |
  import re

  def parse_pence(text):
      text = re.sub(r"[ ,£]", "", text)
      if text == "-":
          return 0
      sign = -1
      if re.fullmatch(r"\(.*\)", text):
          text = text[1:-1]
      elif text.startswith("-"):
          text = text[1:]
      elif text.endswith("-"):
          text = text[:-1]
      else:
          sign = 1
      pattern = r"\d+(\.\d\d?)?"
      if not re.fullmatch(pattern, text):
          return None
      pence = round(float(text) * 100)
      return sign * pence
incorrectSolutions:
  - |
    import re

    def parse_pence(text):
        text = re.sub(r"[ ,£]", "", text)
        if text == "-":
            return 0
        sign = -1
        if re.fullmatch(r"\(.*\)", text):
            text = text[1:-1]
        elif text.startswith("-"):
            text = text[1:]
        elif text.endswith("-"):
            text = text[:-1]
        else:
            sign = 1
        pattern = r"\d+(\.\d\d?)?"
        if not re.fullmatch(pattern, text):
            return None
        pence = int(float(text) * 100)
        return sign * pence
tests:
  - testCode: |
      pence = parse_pence("(£1,204.50)")
      print(f"{pence:g}")
    expectedStdout: '-120450'
  - testCode: |
      pence = parse_pence(" 19.99 ")
      print(f"{pence:g}")
    expectedStdout: '1999'
  - testCode: print(parse_pence("tbc"))
    expectedStdout: None
  - testCode: |
      pence = parse_pence("45-")
      print(f"{pence:g}")
    expectedStdout: '-4500'
  - testCode: |
      pence = parse_pence("-£ 3.5")
      print(f"{pence:g}")
    expectedStdout: '-350'
    hidden: true
  - testCode: |
      pence = parse_pence(" £ - ")
      print(f"{pence:g}")
    expectedStdout: '0'
    hidden: true
  - testCode: |
      pence = parse_pence("(0.57)")
      print(f"{pence:g}")
    expectedStdout: '-57'
    hidden: true
  - testCode: |
      for text in ["", "1.234", "(50"]:
          print(parse_pence(text))
    expectedStdout: |
      None
      None
      None
    hidden: true
  - testCode: |
      for text in ["-5-", "1e3", "5."]:
          print(parse_pence(text))
    expectedStdout: |
      None
      None
      None
    hidden: true
hints:
  - 'Work in stages: remove the clutter, take off the sign, check what is left, then convert it.'
  - '`re.fullmatch()` can check the number''s shape. `float()` alone would accept text such as `1e3`.'
  - Check against `r"\d+(\.\d\d?)?"`, then use `round(float(text) * 100)`.
discussion:
  approach: Taking the sign off first leaves one shape to check. Use `round()` rather than `int()`, because `19.99 * 100` is a float just below 1999.
  cost: A few passes through a short string. A column twice as long takes twice the time.
  alternative: |
    Let one pattern capture the marks on both sides, and use `Decimal`,
    which has no rounding errors with money.

    ```python
    import re
    from decimal import Decimal

    SIGNS = {"": 1, "-": -1, "()": -1}
    NUMBER = r"(\d+(?:\.\d\d?)?)"
    PATTERN = f"([-(]?){NUMBER}([-)]?)"

    def parse_pence(text):
        text = re.sub(r"[ ,£]", "", text)
        if text == "-":
            return 0
        found = re.fullmatch(PATTERN, text)
        if not found:
            return None
        sign = SIGNS.get(found[1] + found[3])
        pence = int(Decimal(found[2]) * 100)
        return sign * pence if sign else None
    ```
