id: str-isidentifier
kind: method
topic: Strings
name: isidentifier
owner: str
signature: text.isidentifier()
summary: True when text has the shape of a Python name.
example:
  code: |
    print("line2".isidentifier())
    print("2line".isidentifier())
  expectedOutput: |
    True
    False
mistake: Keywords such as `"for"` pass too, though they cannot name a variable.
relatedIds: [str-isalnum, variable]
aliases: [valid variable name, legal name]
