id: format
kind: builtin
topic: Input and output
name: format
signature: format(value, spec)
summary: Turns one value into text, following a format spec.
parameters:
  value: The value to format.
  spec: The same code that follows the colon in an f-string.
example:
  code: |
    print(format(3.5, ".2f"))
    print(format(1250000, ","))
  expectedOutput: |
    3.50
    1,250,000
relatedIds: [format-spec, f-string, str-format]
aliases: [format one value, TEXT, number to formatted text]
