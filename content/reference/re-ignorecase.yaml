id: re-ignorecase
kind: attribute
topic: Patterns
name: IGNORECASE
owner: re
signature: re.IGNORECASE
summary: Makes a pattern match capitals and small letters alike.
example:
  code: |
    import re
    print(re.findall("tea", "Tea, TEA",
                     re.IGNORECASE))
  expectedOutput: '[''Tea'', ''TEA'']'
mistake: 'In `re.sub()` and `re.split()`, give it by name: `flags=re.IGNORECASE`.'
relatedIds: [re-search, re-compile]
aliases: [case insensitive regex, re.I, i flag]
