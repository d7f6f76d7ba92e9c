id: str-rstrip
kind: method
topic: Strings
name: rstrip
owner: str
signature: text.rstrip(characters)
summary: Gives the text without whitespace at its end.
parameters:
  characters: The characters to remove instead of whitespace. Optional.
example:
  code: |
    print(repr("  Ana\n".rstrip()))
    print("Really?!".rstrip("!?"))
  expectedOutput: |
    '  Ana'
    Really
mistake: 'It removes any of the characters, not a whole ending: `"text.txt".rstrip(".txt")` is `"te"`.'
relatedIds: [str-strip, str-lstrip, str-removesuffix]
stepId: cleaning-up-text/strip-spaces
aliases: [trimEnd, rtrim, chomp, remove trailing spaces, remove the newline]
