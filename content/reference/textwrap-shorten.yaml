id: textwrap-shorten
kind: function
topic: Strings
name: shorten
owner: textwrap
signature: textwrap.shorten(text, width)
summary: Drops words from the end until the text fits a width.
parameters:
  text: The text to shorten.
  width: The most characters in the result, counting the `[...]`.
example:
  code: |
    from textwrap import shorten
    note = "Back at six with the keys"
    print(shorten(note, 18))
  expectedOutput: Back at six [...]
relatedIds: [textwrap-fill, slicing]
stepId: writing-reports/wrap-prose
aliases: [truncate text, ellipsis]
