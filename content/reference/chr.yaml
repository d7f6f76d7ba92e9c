id: chr
kind: builtin
topic: Strings
name: chr
signature: chr(number)
summary: Gives the character that has a Unicode number.
parameters:
  number: The character's number.
example:
  code: |
    print(chr(65))
    print(chr(ord("a") + 1))
  expectedOutput: |
    A
    b
relatedIds: [ord]
stepId: character-codes/ord-and-chr
aliases: [number to letter, fromCharCode, CHAR, ASCII to character, next letter]
