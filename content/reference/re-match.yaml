id: re-match
kind: function
topic: Patterns
name: match
owner: re
signature: re.match(pattern, text, flags=0)
summary: Matches a pattern at the start of the text, or gives `None`.
parameters:
  pattern: The regular expression.
  text: The text to check.
  flags=0: Options, such as `re.IGNORECASE`.
example:
  code: |
    import re
    print(re.match(r"\d+", "31 May")[0])
    print(re.match(r"\d+", "May 31"))
  expectedOutput: |
    31
    None
mistake: It looks only at the start. To look anywhere, use `re.search()`.
relatedIds: [re-search, re-fullmatch]
aliases: [regex at the start, lookingAt]
