id: str-swapcase
kind: method
topic: Strings
name: swapcase
owner: str
signature: text.swapcase()
summary: Gives the text with capitals made small, and small letters capital.
example:
  code: |
    typed = "hELLO, aNA"
    print(typed.swapcase())
  expectedOutput: Hello, Ana
relatedIds: [str-upper, str-lower]
aliases: [invert case, toggle case, flip capitals]
