id: f-string-conversion
kind: syntax
topic: Strings
name: '!r'
signature: f"{value!r}"
summary: Shows a value in an f-string as `repr()` would.
example:
  code: |
    name = "Ana "
    print(f"Got {name!r}")
  expectedOutput: Got 'Ana '
relatedIds: [repr, f-string, dunder-repr]
stepId: str-and-repr/first-repr
aliases: [repr in an f-string, conversion flag, keep the quotes]
concepts: ['syntax:f-string-conversion']
