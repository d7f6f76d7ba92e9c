id: tidy-sort-code
title: Tidy a sort code
track: work
topic: Cleaning data
difficulty: easy
lessonIds: [slicing-strings, finding-and-replacing]
body: |
  A bank sort code has six digits, but the payroll sheet has them in every
  style. Write a program that reads one and prints it as three pairs
  joined by dashes.

  Ignore any spaces, dashes and dots that were typed. If fewer than six
  digits are left, the spreadsheet has dropped zeros from the front, so
  put them back.

  For `20 41.77`, print `20-41-77`. For `90128`, print `09-01-28`.
starterCode: ''
solution: |
  code = input("Sort code: ")
  code = code.replace(" ", "")
  code = code.replace("-", "")
  code = code.replace(".", "")
  code = "0" * (6 - len(code)) + code
  print(code[:2], code[2:4], code[4:],
        sep="-")
incorrectSolutions:
  - |
    code = input("Sort code: ")
    code = code.replace(" ", "")
    code = code.replace("-", "")
    code = code.replace(".", "")
    code = code.strip()
    print(code[:2], code[2:4], code[4:],
          sep="-")
tests:
  - stdin: 20 41.77
    expectedStdout: '20-41-77'
  - stdin: '90128'
    expectedStdout: '09-01-28'
  - stdin: '309-634'
    expectedStdout: '30-96-34'
  - stdin: 4 0 - 1 2 - 6 5
    expectedStdout: '40-12-65'
    hidden: true
  - stdin: '712'
    expectedStdout: '00-07-12'
    hidden: true
hints:
  - Get down to bare digits first. Then fix the length, and only then add the dashes.
  - '`replace()` with an empty string removes a character, and `"0" * 2` makes two zeros.'
  - Pad with `"0" * (6 - len(code)) + code`, then print the slices `[:2]`, `[2:4]` and `[4:]`.
discussion:
  approach: Strip the value down to one plain form, then build the form that you want. That is much easier than converting each style separately.
  cost: Each step goes through a handful of characters once, so it is instant.
  alternative: |
    The string method `zfill()` pads with zeros, and keeping only digits
    copes with any separator.

    ```python
    text = input("Sort code: ")
    digits = filter(str.isdigit, text)
    code = "".join(digits).zfill(6)
    print("-".join(
        code[i:i + 2] for i in (0, 2, 4)
    ))
    ```
