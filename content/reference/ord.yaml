id: ord
kind: builtin
topic: Strings
name: ord
signature: ord(character)
summary: Gives the Unicode number of a character.
parameters:
  character: A string of exactly one character.
example:
  code: |
    print(ord("A"))
    print(ord("c") - ord("a"))
  expectedOutput: |
    65
    2
relatedIds: [chr]
stepId: character-codes/ord-and-chr
aliases: [character code, ASCII value, charCodeAt, letter to number, CODE, unicode code point]
