id: html-parser-html-parser-handle-starttag
kind: method
topic: Data formats
name: handle_starttag
owner: html.parser.HTMLParser
signature: parser.handle_starttag(tag, attrs)
summary: You write it, and the parser calls it for each start tag.
parameters:
  tag: The tag's name, in lower case.
  attrs: A list of `(name, value)` pairs.
example:
  code: |
    from html.parser import HTMLParser
    class Reader(HTMLParser):
        def handle_starttag(self, tag, attrs):
            print(dict(attrs)["href"])
    Reader().feed('<a href="/map">')
  expectedOutput: /map
relatedIds: [html-parser-html-parser-handle-data, html-parser-html-parser-handle-endtag]
stepId: reading-html/parser
aliases: [find links, href, opening tag]
