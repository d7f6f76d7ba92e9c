id: re-match-start
kind: method
topic: Patterns
name: start
owner: re.Match
signature: match.start()
summary: Gives the index at which a match begins.
example:
  code: |
    import re
    match = re.search(r"\d+", "Gate 31")
    print(match.start())
  expectedOutput: '5'
relatedIds: [re-match-end, re-match-span]
aliases: [where a match begins, match index]
