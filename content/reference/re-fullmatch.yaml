id: re-fullmatch
kind: function
topic: Patterns
name: fullmatch
owner: re
signature: re.fullmatch(pattern, text, flags=0)
summary: Matches a pattern against the whole text, or gives `None`.
parameters:
  pattern: The regular expression.
  text: The text to check.
  flags=0: Options, such as `re.IGNORECASE`.
example:
  code: |
    import re
    for pin in ["8051", "8051x"]:
        if re.fullmatch(r"\d{4}", pin):
            print(pin, "is valid")
  expectedOutput: 8051 is valid
relatedIds: [re-search, re-match]
stepId: regular-expressions/check-and-replace
aliases: [validate a format, check an email or postcode, String.matches]
