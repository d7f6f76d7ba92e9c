id: str
kind: builtin
topic: Variables and types
name: str
signature: str(value)
summary: Turns any value into text.
parameters:
  value: The value to convert.
example:
  code: |
    room = 12
    print("Room " + str(room))
  expectedOutput: Room 12
relatedIds: [int, f-string, repr, string-literal]
stepId: converting-types/other-conversions
aliases: [string, text, toString, number to string, convert to text, String.valueOf, itoa, int to string]
