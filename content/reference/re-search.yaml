id: re-search
kind: function
topic: Patterns
name: search
owner: re
signature: re.search(pattern, text, flags=0)
summary: Finds the first match of a pattern, or gives `None`.
parameters:
  pattern: The regular expression.
  text: The text to search.
  flags=0: Options, such as `re.IGNORECASE`.
example:
  code: |
    import re
    match = re.search(r"\d+", "Gate 31")
    if match:
        print(match.group())
  expectedOutput: '31'
mistake: Check the result with `if` before calling `group()`, as it may be `None`.
relatedIds: [re-fullmatch, re-findall, re-match-group]
stepId: regular-expressions/groups
aliases: [regex find, regex test, first match of a pattern, REGEXTEST]
