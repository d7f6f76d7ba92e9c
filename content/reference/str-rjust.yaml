id: str-rjust
kind: method
topic: Strings
name: rjust
owner: str
signature: text.rjust(width, fill)
summary: Moves text to the right by padding it to a width.
parameters:
  width: The length of the result, unless the text is longer.
  fill: One character to pad with. Leave it out for spaces.
example:
  code: |
    print("7".rjust(6, "."))
    print("1250".rjust(6, "."))
  expectedOutput: |
    .....7
    ..1250
relatedIds: [str-ljust, str-zfill, format-spec]
aliases: [padStart, right align, pad on the left, right justify]
