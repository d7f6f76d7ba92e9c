id: repr
kind: builtin
topic: Input and output
name: repr
signature: repr(value)
summary: Gives a value as a programmer would write it, quotes and all.
parameters:
  value: The value to describe.
example:
  code: |
    answer = "12 "
    print(answer)
    print(repr(answer))
  expectedOutput: "12 \n'12 '\n"
relatedIds: [str, dunder-repr, f-string-conversion]
stepId: tracking-down-a-bug/see-the-invisible
aliases: [show hidden characters, debug print, inspect a value, representation, show quotes]
