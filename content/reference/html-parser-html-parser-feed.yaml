id: html-parser-html-parser-feed
kind: method
topic: Data formats
name: feed
owner: html.parser.HTMLParser
signature: parser.feed(text)
summary: Gives an HTML parser some text to read.
parameters:
  text: The HTML itself, and not a file name.
example:
  code: |
    from html.parser import HTMLParser
    class Reader(HTMLParser):
        def handle_data(self, data):
            print(data)
    Reader().feed("<b>Sale</b>")
  expectedOutput: Sale
relatedIds: [html-parser-html-parser, html-parser-html-parser-handle-data]
stepId: reading-html/parser
aliases: [run a parser]
