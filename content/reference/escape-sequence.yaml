id: escape-sequence
kind: syntax
topic: Strings
name: escape sequence
signature: \n
summary: A backslash code in a string, such as `\n` for a new line.
example:
  code: |
    print("Eggs\nFlour")
    print("A 12\" pizza")
  expectedOutput: |
    Eggs
    Flour
    A 12" pizza
mistake: 'For a backslash itself, write two: `"C:\\new"`.'
relatedIds: [string-literal, raw-string, triple-quotes]
stepId: quotes-and-escapes/escape-sequences
aliases: [backslash, new line, newline, line break, tab, \t, escape a quote, special characters, \n]
