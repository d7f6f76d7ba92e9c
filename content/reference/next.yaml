id: next
kind: builtin
topic: Loops
name: next
signature: next(iterator, default)
summary: Takes the next item from an iterator.
parameters:
  iterator: An iterator, such as a generator or an open file.
  default: What to return when nothing is left. Optional.
example:
  code: |
    queue = iter(["Ana"])
    print(next(queue))
    print(next(queue, "nobody"))
  expectedOutput: |
    Ana
    nobody
mistake: A list is not an iterator. Pass it through `iter()` first.
relatedIds: [iter, yield, stop-iteration]
stepId: iterators-and-generators/inside-a-for-loop
aliases: [next item, first match, skip the header row, advance an iterator]
