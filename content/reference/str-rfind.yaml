id: str-rfind
kind: method
topic: Strings
name: rfind
owner: str
signature: text.rfind(piece)
summary: Gives the index where a piece of text last appears, or -1.
parameters:
  piece: The text to look for.
example:
  code: |
    name = "trip.day1.jpg"
    print(name.rfind("."))
  expectedOutput: '9'
relatedIds: [str-find, str-rindex, str-rpartition]
aliases: [lastIndexOf, last occurrence, search from the end, strrchr]
