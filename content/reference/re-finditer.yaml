id: re-finditer
kind: function
topic: Patterns
name: finditer
owner: re
signature: re.finditer(pattern, text, flags=0)
summary: Hands out a match object for each match of a pattern.
parameters:
  pattern: The regular expression.
  text: The text to search.
  flags=0: Options, such as `re.IGNORECASE`.
example:
  code: |
    from re import finditer
    note = "2 teas, 12 buns"
    for match in finditer(r"\d+", note):
        print(match[0], match.start())
  expectedOutput: |
    2 0
    12 8
relatedIds: [re-findall, re-match-start]
aliases: [matchAll, loop over matches, positions of matches]
