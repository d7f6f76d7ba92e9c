id: max
kind: builtin
topic: Numbers
name: max
signature: max(*values, key=None, default=...)
summary: Finds the largest value.
parameters:
  '*values': One collection, or several separate values.
  key=None: A function that gives what to compare for each item.
  default=...: What to return if the one collection is empty. Optional.
example:
  code: |
    print(max(8, 3, 5))
    print(max(["kiwi", "yam"], key=len))
    print(max([], default=0))
  expectedOutput: |
    8
    kiwi
    0
mistake: 'Numbers held as text compare as text: `max("9", "10")` is `"9"`.'
relatedIds: [min, sorted]
stepId: min-max-abs/smallest-and-largest
aliases: [maximum, largest, biggest number in a list, highest, longest, latest, Math.max, greatest, top score]
