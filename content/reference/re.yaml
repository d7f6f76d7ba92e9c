id: re
kind: module
topic: Patterns
name: re
signature: import re
summary: Finds and changes text by its shape, with regular expressions.
example:
  code: |
    import re
    note = "2 teas and 12 buns"
    print(re.findall(r"\d+", note))
  expectedOutput: '[''2'', ''12'']'
relatedIds: [pattern-syntax, re-search, re-findall, re-sub, raw-string]
stepId: regular-expressions/search-by-shape
aliases: [regex, regexp, regular expression, text patterns]
