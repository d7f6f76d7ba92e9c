id: textwrap
kind: module
topic: Strings
name: textwrap
signature: import textwrap
summary: Wraps, indents and shortens paragraphs of text.
example:
  code: |
    import textwrap
    note = "Back at six with the keys"
    print(textwrap.fill(note, 14))
  expectedOutput: |
    Back at six
    with the keys
relatedIds: [textwrap-fill, textwrap-wrap, textwrap-shorten]
stepId: writing-reports/wrap-prose
aliases: [wrap paragraphs, dedent, shorten text]
