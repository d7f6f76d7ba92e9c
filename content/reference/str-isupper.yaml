id: str-isupper
kind: method
topic: Strings
name: isupper
owner: str
signature: text.isupper()
summary: True when text has capitals and no small letters.
example:
  code: |
    print("GATE 4".isupper())
    print("Gate 4".isupper())
  expectedOutput: |
    True
    False
relatedIds: [str-islower, str-upper]
stepId: testing-text/kinds-of-character
aliases: [is uppercase, isUpperCase, check for capitals]
