id: str-splitlines
kind: method
topic: Strings
name: splitlines
owner: str
signature: text.splitlines(keepends=False)
summary: Cuts text into a list of lines.
parameters:
  keepends=False: '`True` keeps the newline on each line.'
example:
  code: |
    note = "eggs\nrye bread\n"
    print(note.splitlines())
  expectedOutput: '[''eggs'', ''rye bread'']'
relatedIds: [str-split, str-join]
stepId: split-and-join/split-lines
aliases: [split by newline, text to lines, break into lines]
