id: str-split
kind: method
topic: Strings
name: split
owner: str
signature: text.split(sep=None, maxsplit=-1)
summary: Cuts text into a list of pieces.
parameters:
  sep=None: Where to cut. Leave it out to cut at any run of spaces, tabs or newlines.
  maxsplit=-1: The most cuts to make. Leave it out for no limit.
example:
  code: |
    row = "tea,jam,rice"
    print(row.split(","))
    print(row.split(",", 1))
  expectedOutput: |
    ['tea', 'jam', 'rice']
    ['tea', 'jam,rice']
mistake: The pieces are text, even when they look like numbers.
relatedIds: [str-join, str-splitlines, str-partition, str-strip]
stepId: split-and-join/split-text
aliases: [explode, separate, cut text, string to list, break into words, tokenise, strtok, TEXTSPLIT, text to columns, delimiter]
