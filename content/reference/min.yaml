id: min
kind: builtin
topic: Numbers
name: min
signature: min(*values, key=None, default=...)
summary: Finds the smallest value.
parameters:
  '*values': One collection, or several separate values.
  key=None: A function that gives what to compare for each item.
  default=...: What to return if the one collection is empty. Optional.
example:
  code: |
    print(min(8, 3, 5))
    print(min(["pear", "fig"], key=len))
    print(min([], default=0))
  expectedOutput: |
    3
    fig
    0
mistake: An empty list raises a `ValueError`, unless you give a `default`.
relatedIds: [max, sorted]
stepId: min-max-abs/smallest-and-largest
aliases: [minimum, smallest, lowest, cheapest, shortest, earliest, Math.min, least]
