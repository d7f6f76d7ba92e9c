id: html
kind: module
topic: Data formats
name: html
signature: import html
summary: Tools for HTML, the language of web pages.
example:
  code: |
    import html
    print(html.escape("B&B"))
    print(html.unescape("&pound;5"))
  expectedOutput: |
    B&amp;B
    £5
relatedIds: [html-parser, html-parser-html-parser]
stepId: reading-html/tags
aliases: [web page, tags, escape, unescape]
