id: re-match-group
kind: method
topic: Patterns
name: group
owner: re.Match
signature: match.group(group)
summary: Gives the text of a match, or of one bracketed group in it.
parameters:
  group: The group's number, from 1, or its name. Leave it out for the whole match.
example:
  code: |
    import re
    pattern = r"(\d+):(\d+)"
    match = re.search(pattern, "9:30am")
    print(match.group())
    print(match.group(1))
  expectedOutput: |
    9:30
    9
relatedIds: [re-match-groups, re-match-groupdict, re-search]
stepId: regular-expressions/groups
aliases: [capture group, matched text, match object]
