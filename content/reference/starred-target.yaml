id: starred-target
kind: syntax
topic: Lists and tuples
name: starred name
signature: first, *rest = values
summary: Collects the items left over in an unpacking, as a list.
example:
  code: |
    winner, *rest = ["Ana", "Ben", "Cy"]
    print(winner)
    print(rest)
  expectedOutput: |
    Ana
    ['Ben', 'Cy']
mistake: Only one of the names can have a star.
relatedIds: [unpacking, args]
stepId: unpacking/star-takes-the-rest
aliases: [rest element, star unpacking, head and tail, all the remaining items]
concepts: ['syntax:starred-target']
