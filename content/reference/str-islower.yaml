id: str-islower
kind: method
topic: Strings
name: islower
owner: str
signature: text.islower()
summary: True when text has small letters and no capitals.
example:
  code: |
    print("gate 4".islower())
    print("Gate 4".islower())
  expectedOutput: |
    True
    False
relatedIds: [str-isupper, str-lower]
stepId: testing-text/kinds-of-character
aliases: [is lowercase, isLowerCase, check for small letters]
