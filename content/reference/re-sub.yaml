id: re-sub
kind: function
topic: Patterns
name: sub
owner: re
signature: re.sub(pattern, replacement, text, count=0)
summary: Gives the text with every match of a pattern replaced.
parameters:
  pattern: The regular expression.
  replacement: The new text, or a function that makes it from a match.
  text: The text to change.
  count=0: The most swaps to make, given by name. Leave it out for all.
example:
  code: |
    import re
    note = "My PIN is 8051"
    print(re.sub(r"\d", "*", note))
  expectedOutput: My PIN is ****
relatedIds: [str-replace, re-search]
stepId: regular-expressions/check-and-replace
aliases: [regex replace, REGEXREPLACE, substitute a pattern, mask digits]
