id: statement
kind: term
topic: Variables and types
name: statement
summary: One complete instruction, usually on a line of its own.
example:
  code: |
    total = 3 * 14
    print(total)
  expectedOutput: '42'
relatedIds: [expression, indentation]
stepId: first-program/top-to-bottom
aliases: [instruction, command, line of code, semicolon]
