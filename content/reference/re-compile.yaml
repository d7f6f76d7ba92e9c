id: re-compile
kind: function
topic: Patterns
name: compile
owner: re
signature: re.compile(pattern, flags=0)
summary: Makes a pattern object, with methods such as `search()` and `findall()`.
parameters:
  pattern: The regular expression.
  flags=0: Options, such as `re.IGNORECASE`.
example:
  code: |
    import re
    number = re.compile(r"\d+")
    print(number.findall("2 or 3"))
    print(number.sub("?", "Gate 31"))
  expectedOutput: |
    ['2', '3']
    Gate ?
relatedIds: [re-search, re-ignorecase]
aliases: [new RegExp, Pattern.compile, reuse a pattern]
