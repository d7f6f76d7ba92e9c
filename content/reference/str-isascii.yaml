id: str-isascii
kind: method
topic: Strings
name: isascii
owner: str
signature: text.isascii()
summary: 'True when text has only ASCII characters: no accents or emoji.'
example:
  code: |
    print("cafe 24!".isascii())
    print("café".isascii())
  expectedOutput: |
    True
    False
relatedIds: [str-encode, ord]
aliases: [plain English characters, no accents, ASCII only]
