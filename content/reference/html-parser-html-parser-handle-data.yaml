id: html-parser-html-parser-handle-data
kind: method
topic: Data formats
name: handle_data
owner: html.parser.HTMLParser
signature: parser.handle_data(data)
summary: You write it, and the parser calls it for each piece of text.
parameters:
  data: The text between two tags.
example:
  code: |
    from html.parser import HTMLParser
    class Reader(HTMLParser):
        def handle_data(self, data):
            print(data)
    Reader().feed("<p>un<b>do</b></p>")
  expectedOutput: |
    un
    do
mistake: Inner tags split text into several calls, so add the pieces together.
relatedIds: [html-parser-html-parser-handle-starttag, html-parser-html-parser-handle-endtag]
stepId: reading-html/parser
aliases: [text of a page, strip tags]
