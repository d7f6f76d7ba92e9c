id: str-rsplit
kind: method
topic: Strings
name: rsplit
owner: str
signature: text.rsplit(sep=None, maxsplit=-1)
summary: Cuts text into a list, making its cuts from the right.
parameters:
  sep=None: Where to cut. Leave it out to cut at any run of spaces, tabs or newlines.
  maxsplit=-1: The most cuts to make. Leave it out for no limit.
example:
  code: |
    line = "green tea 3"
    print(line.rsplit(" ", 1))
  expectedOutput: '[''green tea'', ''3'']'
relatedIds: [str-split, str-rpartition]
aliases: [split from the right, split at the last, last word]
