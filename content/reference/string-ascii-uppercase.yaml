id: string-ascii-uppercase
kind: attribute
topic: Strings
name: ascii_uppercase
owner: string
signature: string.ascii_uppercase
summary: The capital letters from A to Z, as one string.
example:
  code: |
    import string
    print(string.ascii_uppercase)
  expectedOutput: ABCDEFGHIJKLMNOPQRSTUVWXYZ
relatedIds: [string-ascii-lowercase, string-ascii-letters]
aliases: [capital alphabet, A to Z]
