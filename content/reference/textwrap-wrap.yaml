id: textwrap-wrap
kind: function
topic: Strings
name: wrap
owner: textwrap
signature: textwrap.wrap(text, width=70)
summary: Breaks text into a list of lines that fit a width.
parameters:
  text: The text to wrap.
  width=70: The most characters on a line.
example:
  code: |
    from textwrap import wrap
    print(wrap("Back at six or so", 11))
  expectedOutput: '[''Back at six'', ''or so'']'
relatedIds: [textwrap, str-split]
aliases: [word wrap, break long text, line width]
