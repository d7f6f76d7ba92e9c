id: comment
kind: syntax
topic: Input and output
name: comment
signature: '# note'
summary: A note for people, from a `#` outside quotes to the end of the line.
example:
  code: |
    # Rent for a whole year
    print(650 * 12)  # 12 months
  expectedOutput: '7800'
mistake: '`//` does not start a comment in Python. It divides.'
relatedIds: [docstring]
stepId: comments/notes-for-people
aliases: ['#', hash, comment out, note in code, /* */, ignore a line, multiline comment, REM]
