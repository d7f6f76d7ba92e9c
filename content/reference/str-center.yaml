id: str-center
kind: method
topic: Strings
name: center
owner: str
signature: text.center(width, fill)
summary: Pads text on both sides to a width.
parameters:
  width: The length of the result, unless the text is longer.
  fill: One character to pad with. Leave it out for spaces.
example:
  code: |
    title = "MENU"
    print(title.center(12, "*"))
  expectedOutput: '****MENU****'
relatedIds: [str-ljust, str-rjust, format-spec]
stepId: asking-for-help/read-a-signature
aliases: [centre text, pad both sides, align in the middle, heading]
