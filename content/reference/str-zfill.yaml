id: str-zfill
kind: method
topic: Strings
name: zfill
owner: str
signature: text.zfill(width)
summary: Pads text with zeros on the left.
parameters:
  width: The length of the result, unless the text is longer.
example:
  code: |
    ticket = 42
    print(str(ticket).zfill(5))
  expectedOutput: '00042'
mistake: 'It works on text, so convert a number first: `str(7).zfill(3)`.'
relatedIds: [str-rjust, format-spec]
stepId: asking-for-help/help
aliases: [leading zeros, pad with zeros, zero pad]
