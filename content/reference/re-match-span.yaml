id: re-match-span
kind: method
topic: Patterns
name: span
owner: re.Match
signature: match.span()
summary: Gives the start and end of a match, ready for a slice.
example:
  code: |
    import re
    match = re.search(r"\d+", "Gate 31")
    print(match.span())
  expectedOutput: (5, 7)
relatedIds: [re-match-start, re-match-end]
aliases: [match position, start and end of a match]
