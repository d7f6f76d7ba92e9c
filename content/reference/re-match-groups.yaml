id: re-match-groups
kind: method
topic: Patterns
name: groups
owner: re.Match
signature: match.groups()
summary: Gives the text of every group in a match, as a tuple.
example:
  code: |
    import re
    pattern = r"(\d+):(\d+)"
    match = re.search(pattern, "9:30am")
    print(match.groups())
  expectedOutput: ('9', '30')
relatedIds: [re-match-group, re-match-groupdict]
aliases: [all capture groups, unpack a match]
