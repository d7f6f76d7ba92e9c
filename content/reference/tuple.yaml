id: tuple
kind: builtin
topic: Lists and tuples
name: tuple
signature: tuple(items)
summary: Makes a tuple, a sequence that cannot change, from other items.
parameters:
  items: Anything that you can loop over.
example:
  code: |
    size = [1920, 1080]
    print(tuple(size))
  expectedOutput: (1920, 1080)
relatedIds: [tuple-literal, list]
stepId: tuples/commas-make-tuples
aliases: [convert to a tuple, list to tuple, freeze a list]
