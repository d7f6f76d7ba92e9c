id: pattern-syntax
kind: term
topic: Patterns
name: pattern
summary: 'A shape of text: `\d` is a digit, `[A-Z]` a capital and `+` one or more.'
example:
  code: |
    from re import findall
    text = "BA117 costs 89.50"
    print(findall(r"[A-Z]{2}\d+", text))
    print(findall(r"\d+\.\d\d", text))
  expectedOutput: |
    ['BA117']
    ['89.50']
mistake: A dot stands for any character but a newline. For a real dot, write `\.`.
relatedIds: [re, raw-string, re-match-group]
stepId: regular-expressions/pattern-pieces
aliases: [regex cheat sheet, \d, \w, \s, character class, quantifier, wildcard]
