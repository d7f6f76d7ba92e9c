id: string-ascii-letters
kind: attribute
topic: Strings
name: ascii_letters
owner: string
signature: string.ascii_letters
summary: The letters a to z and then A to Z, as one string.
example:
  code: |
    import string
    print(len(string.ascii_letters))
    print(string.ascii_letters[23:29])
  expectedOutput: |
    52
    xyzABC
relatedIds: [string-ascii-lowercase, string-digits]
aliases: [all letters, both cases]
