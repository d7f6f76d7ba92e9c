id: raw-string
kind: syntax
topic: Strings
name: raw string
signature: r"text"
summary: A string in which backslashes stay as they are.
example:
  code: |
    print(r"C:\new")
    print("C:\new")
  expectedOutput: |
    C:\new
    C:
    ew
mistake: It cannot end with a single backslash.
relatedIds: [escape-sequence, re]
stepId: regular-expressions/search-by-shape
aliases: [r string, r prefix, keep backslashes, Windows path, String.raw]
