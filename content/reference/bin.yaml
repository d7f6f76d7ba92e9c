id: bin
kind: builtin
topic: Numbers
name: bin
signature: bin(number)
summary: Writes a whole number in binary, as text marked with `0b`.
parameters:
  number: A whole number.
example:
  code: |
    print(bin(5))
    print(bin(5)[2:])
  expectedOutput: |
    0b101
    101
relatedIds: [int, hex]
stepId: number-bases/there-and-back
aliases: [binary, base 2, DEC2BIN, toBinaryString, bits]
