id: type-hint
kind: syntax
topic: Functions
name: type hint
signature: 'def name(value: int) -> str:'
summary: Notes which type a parameter, result or variable should have.
example:
  code: |
    def double(number: int) -> int:
        return number * 2

    print(double(4))
    print(double("4"))
  expectedOutput: |
    8
    44
mistake: Python does not enforce hints, and converts nothing for you.
relatedIds: [collection-type-hint, typing, docstring, isinstance]
stepId: docstrings-and-type-hints/type-hints
aliases: [annotation, ->, arrow, return type, declare a type, __annotations__, static typing]
concepts: ['syntax:annotation']
