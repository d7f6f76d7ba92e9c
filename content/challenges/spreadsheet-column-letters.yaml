id: spreadsheet-column-letters
title: Which column is AB?
track: work
topic: CSV files
difficulty: easy
lessonIds: [finding-and-replacing, looping-over-text, return-values]
body: |
  A colleague says that the totals are "in column AB", but your program
  needs a number.

  Spreadsheets label their columns `A` to `Z`, then `AA` to `AZ`, then
  `BA`, and so on. After `ZZ` comes `AAA`.

  Write `get_column_number(label)` to return the column's number, counting
  `A` as 1. Ignore capitals, and spaces at either end.

  `"AB"` gives `28`.
starterCode: |
  def get_column_number(label):
solution: |
  LETTERS = "ABCDEFGHIJKLMNOPQRSTUVWXYZ"

  def get_column_number(label):
      number = 0
      for letter in label.strip().upper():
          value = LETTERS.find(letter) + 1
          number = number * 26 + value
      return number
incorrectSolutions:
  - |
    LETTERS = "ABCDEFGHIJKLMNOPQRSTUVWXYZ"

    def get_column_number(label):
        number = 0
        for letter in label.strip().upper():
            value = LETTERS.find(letter) + 1
            number = number + value
        return number
tests:
  - testCode: |
      number = get_column_number("AB")
      print(f"{number:g}")
    expectedStdout: '28'
  - testCode: |
      number = get_column_number("A")
      print(f"{number:g}")
    expectedStdout: '1'
  - testCode: |
      number = get_column_number(" z ")
      print(f"{number:g}")
    expectedStdout: '26'
  - testCode: |
      number = get_column_number("BA")
      print(f"{number:g}")
    expectedStdout: '53'
    hidden: true
  - testCode: |
      number = get_column_number("ZZ")
      print(f"{number:g}")
    expectedStdout: '702'
    hidden: true
  - testCode: |
      number = get_column_number("xfd")
      print(f"{number:g}")
    expectedStdout: '16384'
    hidden: true
hints:
  - The letters work like the digits of a number, except that each position is worth 26 times the next.
  - Write the alphabet as a string. `find()` plus 1 then gives a letter's value.
  - For each letter, `number = number * 26 + value`.
discussion:
  approach: Reading 28 digit by digit, you multiply what you have by 10 and add the next digit. This is the same idea with 26, so it works for labels of any length.
  cost: One step for each letter, and real labels have at most three.
  alternative: |
    `ord()` gives a character's code, and the codes of `A` to `Z` run from
    65 to 90.

    ```python
    def get_column_number(label):
        letters = label.strip().upper()[::-1]
        return sum(
            (ord(char) - 64) * 26 ** power
            for power, char in enumerate(letters)
        )
    ```
