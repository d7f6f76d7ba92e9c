id: str-isspace
kind: method
topic: Strings
name: isspace
owner: str
signature: text.isspace()
summary: True when text has only spaces, tabs or newlines, and at least one.
example:
  code: |
    print(" \n".isspace())
    print("".isspace())
  expectedOutput: |
    True
    False
relatedIds: [str-strip, str-isalpha]
aliases: [only spaces, isWhitespace, blank line]
