id: str-join
kind: method
topic: Strings
name: join
owner: str
signature: glue.join(pieces)
summary: Makes one string from many, with this text between them.
parameters:
  pieces: A list, or any other collection, of strings.
example:
  code: |
    stops = ["Leeds", "York", "Hull"]
    print(" > ".join(stops))
  expectedOutput: Leeds > York > Hull
mistake: 'The glue comes first: `", ".join(names)`, not `names.join(", ")`. Convert numbers with `str()` first.'
relatedIds: [str-split, addition]
stepId: split-and-join/join-items
aliases: [implode, list to string, combine strings, TEXTJOIN, comma separated, print a list without brackets]
