id: re-split
kind: function
topic: Patterns
name: split
owner: re
signature: re.split(pattern, text, maxsplit=0)
summary: Cuts text into a list wherever a pattern matches.
parameters:
  pattern: The regular expression to cut at.
  text: The text to cut.
  maxsplit=0: The most cuts to make, given by name. Leave it out for no limit.
example:
  code: |
    import re
    row = "tea,jam;rice"
    print(re.split(r"[,;]", row))
  expectedOutput: '[''tea'', ''jam'', ''rice'']'
relatedIds: [str-split, re-findall]
aliases: [split on several separators, multiple delimiters, regex split]
