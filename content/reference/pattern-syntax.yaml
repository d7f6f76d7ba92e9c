id: pattern-syntax
kind: term
topic: Patterns
name: pattern
summary: Describes a shape of text, such as two capitals and then some digits.
parameters:
  \d \w \s: A digit; a letter, digit or underscore; a space, tab or newline.
  '[A-Z]': One of the characters in the brackets.
  '+ * ?': The piece before it, once or more; any number of times; once at most.
  '{2}': The piece before it, exactly twice.
  ( ): A group, which you can read on its own.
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
