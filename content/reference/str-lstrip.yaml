id: str-lstrip
kind: method
topic: Strings
name: lstrip
owner: str
signature: text.lstrip(characters)
summary: Gives the text without whitespace at its start.
parameters:
  characters: The characters to remove instead of whitespace. Optional.
example:
  code: |
    print(repr("  Ana  ".lstrip()))
    print("00420".lstrip("0"))
  expectedOutput: |
    'Ana  '
    420
relatedIds: [str-strip, str-rstrip, str-removeprefix]
stepId: cleaning-up-text/strip-spaces
aliases: [trimStart, ltrim, remove leading spaces, remove leading zeros]
