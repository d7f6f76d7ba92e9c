id: str-isspace
kind: method
topic: Strings
name: isspace
owner: str
signature: text.isspace()
summary: True when text is all whitespace, such as spaces, and is not empty.
example:
  code: |
    print(" \n".isspace())
    print("".isspace())
  expectedOutput: |
    True
    False
relatedIds: [str-strip, str-isalpha]
aliases: [only spaces, isWhitespace, blank line]
