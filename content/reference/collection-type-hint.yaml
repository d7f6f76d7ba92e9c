id: collection-type-hint
kind: syntax
topic: Functions
name: collection type hint
signature: 'names: list[str]'
summary: Notes which types a list, set, dictionary or tuple should hold.
example:
  code: |
    marks: dict[str, list[int]] = {}
    marks["Al"] = [9, 6]
    best: int | None = max(marks["Al"])
    print(best)
  expectedOutput: '9'
mistake: '`tuple[int]` means exactly one integer. For any number of them, write `tuple[int, ...]`.'
relatedIds: [type-hint, typing-optional]
stepId: collection-type-hints/say-what-is-inside
aliases: [generics, typed list, mypy]
