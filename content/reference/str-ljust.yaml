id: str-ljust
kind: method
topic: Strings
name: ljust
owner: str
signature: text.ljust(width, fill)
summary: Keeps text on the left and pads it to a width.
parameters:
  width: The length of the result, unless the text is longer.
  fill: One character to pad with. Leave it out for spaces.
example:
  code: |
    print("Tea".ljust(9, "."), 2)
    print("Scone".ljust(9, "."), 3)
  expectedOutput: |
    Tea...... 2
    Scone.... 3
relatedIds: [str-rjust, str-center, format-spec]
aliases: [padEnd, left align, pad on the right, left justify]
