id: re-findall
kind: function
topic: Patterns
name: findall
owner: re
signature: re.findall(pattern, text, flags=0)
summary: Gives a list of every piece of text that fits a pattern.
parameters:
  pattern: The regular expression.
  text: The text to search.
  flags=0: Options, such as `re.IGNORECASE`.
example:
  code: |
    import re
    post = "Off to #rome for #pizza"
    print(re.findall(r"#\w+", post))
  expectedOutput: '[''#rome'', ''#pizza'']'
mistake: If the pattern has groups, you get only the groups, not the whole matches.
relatedIds: [re-finditer, re-search]
stepId: regular-expressions/search-by-shape
aliases: [extract numbers from text, all matches, REGEXEXTRACT]
