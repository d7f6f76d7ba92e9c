id: re-match-end
kind: method
topic: Patterns
name: end
owner: re.Match
signature: match.end()
summary: Gives the index just after the end of a match.
example:
  code: |
    import re
    match = re.search(r"\d+", "Gate 31")
    print(match.end())
  expectedOutput: '7'
relatedIds: [re-match-start, re-match-span]
aliases: [where a match ends]
