id: mistyped-barcode
title: The mistyped barcode
track: everyday
topic: Numbers
difficulty: medium
lessonIds: [testing-text, totals-and-counters, return-values]
body: |
  A barcode can reveal a typing slip. Ignore spaces in the string
  `code`. Unless exactly 8 or 13 digits remain, and nothing else, return
  `"not a barcode"`.

  Starting from the **right**, multiply the digits by 1, 3, 1, 3 and so
  on. Return `"valid"` if the results add up to a multiple of 10, and
  `"mistyped"` if not.

  `"2000 0011"` gives 1 + 3 + 6, with the zeros adding nothing. That is
  10, so it is valid.
starterCode: |
  def check_barcode(code):
solution: |
  def check_barcode(code):
      digits = code.replace(" ", "")
      size = len(digits)
      if size != 8 and size != 13:
          return "not a barcode"
      if not digits.isdigit():
          return "not a barcode"
      total = 0
      for index in range(size):
          digit = int(digits[-1 - index])
          if index % 2 == 1:
              digit *= 3
          total += digit
      if total % 10 == 0:
          return "valid"
      return "mistyped"
incorrectSolutions:
  - |
    def check_barcode(code):
        digits = code.replace(" ", "")
        size = len(digits)
        if size != 8 and size != 13:
            return "not a barcode"
        if not digits.isdigit():
            return "not a barcode"
        total = 0
        for index in range(size):
            digit = int(digits[index])
            if index % 2 == 1:
                digit *= 3
            total += digit
        if total % 10 == 0:
            return "valid"
        return "mistyped"
tests:
  - testCode: print(check_barcode("2000 0011"))
    expectedStdout: valid
  - testCode: print(check_barcode("2000 0012"))
    expectedStdout: mistyped
  - testCode: print(check_barcode("5012345678900"))
    expectedStdout: valid
  - testCode: print(check_barcode("2000 0O11"))
    expectedStdout: not a barcode
  - testCode: print(check_barcode(""))
    expectedStdout: not a barcode
  - testCode: print(check_barcode("2 000000 000015"))
    expectedStdout: valid
  - testCode: print(check_barcode("1000 0007"))
    expectedStdout: valid
  - testCode: print(check_barcode("5012345687900"))
    expectedStdout: mistyped
    hidden: true
  - testCode: print(check_barcode("020000011"))
    expectedStdout: not a barcode
    hidden: true
  - testCode: print(check_barcode(" 12 3456 70"))
    expectedStdout: valid
    hidden: true
hints:
  - Reject anything of the wrong shape first, so that the sum only meets digits.
  - Negative indexes count from the right, and `index % 2` alternates between 0 and 1.
  - Take `int(digits[-1 - index])`, and triple it when `index % 2 == 1`.
discussion:
  approach: Clean, reject, then calculate. The alternating weights are why swapping two neighbouring digits usually spoils the total, which a plain sum would never notice.
  cost: Each digit is visited a fixed number of times, so the work grows with the length of the code.
  alternative: |
    Slices with a step of -2 pick out the two groups of digits.

    ```python
    def check_barcode(code):
        text = code.replace(" ", "")
        if (not text.isdigit()
                or len(text) not in (8, 13)):
            return "not a barcode"
        row = [int(c) for c in text]
        total = sum(row[::-2])
        total += 3 * sum(row[-2::-2])
        if total % 10:
            return "mistyped"
        return "valid"
    ```
