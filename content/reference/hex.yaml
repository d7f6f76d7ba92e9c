id: hex
kind: builtin
topic: Numbers
name: hex
signature: hex(number)
summary: Writes a whole number in base 16, as text marked with `0x`.
parameters:
  number: A whole number.
example:
  code: |
    print(hex(255))
    print(int("ff", 16))
  expectedOutput: |
    0xff
    255
relatedIds: [int, bin]
stepId: number-bases/there-and-back
aliases: [hexadecimal, base 16, DEC2HEX, toHexString]
