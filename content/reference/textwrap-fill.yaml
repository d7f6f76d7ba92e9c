id: textwrap-fill
kind: function
topic: Strings
name: fill
owner: textwrap
signature: textwrap.fill(text, width=70)
summary: Breaks text into lines that fit a width, as one string.
parameters:
  text: The text to wrap.
  width=70: The most characters on a line.
example:
  code: |
    from textwrap import fill
    print(fill("Back at six or so", 11))
  expectedOutput: |
    Back at six
    or so
relatedIds: [textwrap-wrap, textwrap-shorten]
stepId: writing-reports/wrap-prose
aliases: [wrap a paragraph]
