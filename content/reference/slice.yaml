id: slice
kind: builtin
topic: Lists and tuples
name: slice
signature: slice(start, stop, step)
summary: Makes a slice that you can name and use again.
parameters:
  start: The first index. A lone number is the stop instead.
  stop: The index to stop before.
  step: How far to move each time. Optional.
example:
  code: |
    year = slice(0, 4)
    print("2031-05-17"[year])
  expectedOutput: '2031'
relatedIds: [slicing, range]
aliases: [slice object, named slice, reusable slice]
