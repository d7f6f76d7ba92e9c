id: string-ascii-lowercase
kind: attribute
topic: Strings
name: ascii_lowercase
owner: string
signature: string.ascii_lowercase
summary: The small letters from a to z, as one string.
example:
  code: |
    import string
    print(string.ascii_lowercase)
  expectedOutput: abcdefghijklmnopqrstuvwxyz
relatedIds: [string-ascii-uppercase, string-ascii-letters]
stepId: word-game-turns/list-untried
aliases: [alphabet, a to z, list of letters]
