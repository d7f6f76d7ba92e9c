id: html-parser
kind: module
topic: Data formats
name: parser
owner: html
signature: from html.parser import HTMLParser
summary: Reads the tags and text of a web page.
example:
  code: |
    from html.parser import HTMLParser
    class Reader(HTMLParser):
        def handle_data(self, data):
            print(data)
    Reader().feed("<h1>Menu</h1>")
  expectedOutput: Menu
relatedIds: [html-parser-html-parser, html]
stepId: reading-html/parser
aliases: [web scraping, Beautiful Soup, bs4]
