id: dot-notation
kind: term
topic: Variables and types
name: dot notation
summary: Reaches a method or an attribute of the value before the dot.
example:
  code: |
    city = "york"
    print(city.upper(), len(city))
  expectedOutput: 'YORK 4'
mistake: A method follows its value, as in `city.upper()`. A function takes it in brackets, as in `len(city)`.
relatedIds: [method, attribute, function]
stepId: cleaning-up-text/change-case
aliases: [full stop, period]
