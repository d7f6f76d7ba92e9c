id: str-isalpha
kind: method
topic: Strings
name: isalpha
owner: str
signature: text.isalpha()
summary: True when text has only letters, and at least one.
example:
  code: |
    print("Zoë".isalpha())
    print("Mary Ann".isalpha())
  expectedOutput: |
    True
    False
mistake: A space is not a letter.
relatedIds: [str-isalnum, str-isdigit]
stepId: testing-text/kinds-of-character
aliases: [only letters, isLetter, alphabetic, check for a letter]
