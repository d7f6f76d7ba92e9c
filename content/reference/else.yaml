id: else
kind: keyword
topic: Conditions
name: else
signature: 'else:'
summary: Runs a block when none of the conditions above it was true.
example:
  code: |
    seats = 0
    if seats > 0:
        print("Book now")
    else:
        print("Sold out")
  expectedOutput: Sold out
mistake: '`else` takes no condition. To test something more, use `elif`.'
relatedIds: [if, elif, conditional-expression, try-else, loop-else]
stepId: else-and-elif/otherwise
aliases: [otherwise, if else, if not, fallback branch]
concepts: ['syntax:else']
