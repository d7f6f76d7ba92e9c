id: stack
kind: term
topic: Algorithms
name: stack
summary: A collection in which the latest item to arrive leaves first.
example:
  code: |
    edits = ["crop"]
    edits.append("blur")
    print(edits.pop())
    print(edits[-1])
  expectedOutput: |
    blur
    crop
mistake: Popping an empty list raises `IndexError`, so check it first.
relatedIds: [list-append, list-pop, queue]
stepId: stacks/last-in-first-out
aliases: [LIFO, last in first out, peek]
