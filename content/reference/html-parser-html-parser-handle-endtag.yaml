id: html-parser-html-parser-handle-endtag
kind: method
topic: Data formats
name: handle_endtag
owner: html.parser.HTMLParser
signature: parser.handle_endtag(tag)
summary: You write it, and the parser calls it for each end tag.
parameters:
  tag: The tag's name, in lower case.
example:
  code: |
    from html.parser import HTMLParser
    class Reader(HTMLParser):
        def handle_endtag(self, tag):
            print(tag)
    Reader().feed("<p><b>Hi</b></p>")
  expectedOutput: |
    b
    p
relatedIds: [html-parser-html-parser-handle-starttag, html-parser-html-parser-handle-data]
stepId: reading-html/parser
aliases: [closing tag]
