id: generator
kind: term
topic: Loops
name: generator
summary: An iterator made by a function with `yield`, which works out each value only when asked.
example:
  code: |
    def make_tickets():
        yield "A1"
        yield "A2"

    tickets = make_tickets()
    print(next(tickets))
    print(list(tickets))
  expectedOutput: |
    A1
    ['A2']
mistake: Printing one shows `<generator object>`, not its values. Loop over it, or wrap it in `list()`.
relatedIds: [yield, generator-expression, iterator, next]
stepId: iterators-and-generators/first-generator
aliases: [generator function, lazy sequence, generator object]
