id: re-match-groupdict
kind: method
topic: Patterns
name: groupdict
owner: re.Match
signature: match.groupdict()
summary: Gives the named groups of a match, as a dictionary.
example:
  code: |
    import re
    pattern = r"(?P<hour>\d+):"
    match = re.search(pattern, "9:30am")
    print(match.groupdict())
  expectedOutput: '{''hour'': ''9''}'
relatedIds: [re-match-group, re-match-groups]
aliases: [named groups, '?P<name>', match to dictionary]
