id: brackets
kind: term
topic: Variables and types
name: brackets
summary: Round ones call and group, square ones make lists and pick items, and curly ones make dictionaries.
example:
  code: |
    prices = [4, 6]
    print(round((prices[0] + prices[1]) / 3))
  expectedOutput: '3'
mistake: Each opening bracket needs a closing one of the same shape. Close the innermost first.
relatedIds: [function, index, precedence]
stepId: first-program/parts-of-print
aliases: [parentheses, never closed, unmatched bracket, ()]
