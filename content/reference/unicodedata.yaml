id: unicodedata
kind: module
topic: Strings
name: unicodedata
signature: import unicodedata
summary: Looks up the names and properties of characters.
example:
  code: |
    import unicodedata
    print(unicodedata.name("£"))
  expectedOutput: POUND SIGN
relatedIds: [ord, str-isascii]
aliases: [unicode names, remove accents, normalise characters]
