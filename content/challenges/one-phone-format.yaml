id: one-phone-format
title: One format for phone numbers
track: work
topic: Cleaning data
difficulty: easy
lessonIds: [looping-over-text, testing-text, return-values]
body: |
  The reminder service needs every phone number in one form. Write
  `clean_phone(text)`:

  - Keep only the digits.
  - Remove the country code, `0044` or `44`, if the digits start with it.
  - Add a `0` at the front unless there is one already.

  Return the result as a string if it has exactly 11 digits, and otherwise
  `None`.

  `"+44 7700 900123"` gives `"07700900123"`.
starterCode: |
  def clean_phone(text):
solution: |
  def clean_phone(text):
      digits = ""
      for char in text:
          if char.isdigit():
              digits += char
      if digits.startswith("0044"):
          digits = digits[4:]
      elif digits.startswith("44"):
          digits = digits[2:]
      if not digits.startswith("0"):
          digits = "0" + digits
      if len(digits) == 11:
          return digits
      return None
incorrectSolutions:
  - |
    def clean_phone(text):
        digits = ""
        for char in text:
            if char.isdigit():
                digits += char
        if digits.startswith("0044"):
            digits = digits[4:]
        elif digits.startswith("44"):
            digits = digits.replace("44", "")
        if not digits.startswith("0"):
            digits = "0" + digits
        if len(digits) == 11:
            return digits
        return None
tests:
  - testCode: print(clean_phone("+44 7700 900123"))
    expectedStdout: '07700900123'
  - testCode: print(clean_phone("(020) 7946-0018"))
    expectedStdout: '02079460018'
  - testCode: print(clean_phone("ext. 204"))
    expectedStdout: None
  - testCode: |
      print(clean_phone(
          "+44 (0)7700 900441",
      ))
    expectedStdout: '07700900441'
    hidden: true
  - testCode: |
      print(clean_phone(
          "0044 113 496 0750",
      ))
    expectedStdout: '01134960750'
    hidden: true
  - testCode: print(clean_phone("7700900876"))
    expectedStdout: '07700900876'
    hidden: true
  - testCode: print(clean_phone("07700 9001234"))
    expectedStdout: None
    hidden: true
  - testCode: print(clean_phone(""))
    expectedStdout: None
    hidden: true
hints:
  - Follow the three rules in order, changing one string of digits as you go.
  - Collect digits with a loop and `isdigit()`. Then use `startswith()` and a slice.
  - After `if digits.startswith("44"):`, drop the code with `digits = digits[2:]`.
discussion:
  approach: Keeping the digits is safer than listing every symbol to remove. A slice takes off only the prefix, whereas `replace()` would also remove a 44 from the middle.
  cost: One pass through the text. Twice the characters take twice the time, written O(n).
  alternative: |
    Regular expressions can do both removals. `^` ties a pattern to the
    start, and `\D` is anything but a digit.

    ```python
    import re

    def clean_phone(text):
        digits = re.sub(r"\D", "", text)
        prefix = r"^(0044|44)?0?"
        rest = re.sub(prefix, "", digits)
        if len(rest) == 10:
            return "0" + rest
    ```
