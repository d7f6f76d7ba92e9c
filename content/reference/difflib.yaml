id: difflib
kind: module
topic: Strings
name: difflib
signature: import difflib
summary: Compares texts, and finds near matches.
example:
  code: |
    from difflib import get_close_matches
    towns = ["York", "Hull"]
    print(get_close_matches("Yrok", towns))
  expectedOutput: '[''York'']'
relatedIds: [difflib-unified-diff, git]
stepId: version-control/diffs
aliases: [fuzzy match, did you mean, similarity]
