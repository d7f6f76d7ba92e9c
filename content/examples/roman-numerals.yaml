id: roman-numerals
theme: numbers
title: Roman numerals
summary: Write a year in Roman letters.
code: |
  NUMERALS = {
      "M": 1000, "CM": 900,
      "D": 500, "CD": 400,
      "C": 100, "XC": 90,
      "L": 50, "XL": 40,
      "X": 10, "IX": 9,
      "V": 5, "IV": 4, "I": 1,
  }

  year = int(input("Year (1-3999): "))

  # Take the biggest values first.
  left = year
  roman = ""
  for sign, value in NUMERALS.items():
      roman += sign * (left // value)
      left %= value

  print(year, "is", roman)
stdin: '1994'
