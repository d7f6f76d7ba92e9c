id: str-strip
kind: method
topic: Strings
name: strip
owner: str
signature: text.strip(characters)
summary: Gives the text without whitespace at either end.
parameters:
  characters: The characters to remove instead of whitespace. Optional.
example:
  code: |
    print(repr("  Ana \n".strip()))
    print("**sale**".strip("*"))
  expectedOutput: |
    'Ana'
    sale
mistake: 'The original stays as it is. Keep the result: `name = name.strip()`.'
relatedIds: [str-lstrip, str-rstrip, str-removesuffix]
stepId: cleaning-up-text/strip-spaces
aliases: [trim, remove spaces, remove whitespace, clean up input, tidy text]
