id: str-translate
kind: method
topic: Strings
name: translate
owner: str
signature: text.translate(table)
summary: Swaps or removes many characters at once.
parameters:
  table: A table made by `str.maketrans()`.
example:
  code: |
    table = str.maketrans("ae", "43")
    print("tea break".translate(table))
  expectedOutput: t34 br34k
relatedIds: [str-maketrans, str-replace]
aliases: [replace several characters, remove punctuation, substitution cipher, tr]
