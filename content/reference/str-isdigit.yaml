id: str-isdigit
kind: method
topic: Strings
name: isdigit
owner: str
signature: text.isdigit()
summary: True when text has only digits, and at least one.
example:
  code: |
    print("42".isdigit())
    print("-42".isdigit())
    print("4.2".isdigit())
  expectedOutput: |
    True
    False
    False
mistake: A minus sign or a decimal point makes it `False`.
relatedIds: [str-isdecimal, str-isalpha, int]
stepId: testing-text/kinds-of-character
aliases: [check if a string is a number, only digits, validate a number, is it numeric, is it a number]
