id: case
kind: keyword
topic: Conditions
name: case
signature: 'case pattern:'
summary: One branch of a `match`, where `_` fits anything.
example:
  code: |
    match "go north".split():
        case ["quit" | "exit"]:
            print("Bye")
        case ["go", direction]:
            print("Heading", direction)
        case _:
            print("Pardon?")
  expectedOutput: Heading north
mistake: A bare name, as in `case north:`, fits every value and stores it. Put text in quotes.
relatedIds: [match, unpacking]
stepId: enums-and-match/or-and-otherwise
aliases: [default case, wildcard, switch branch, case _, capture pattern]
