id: html-parser-html-parser
kind: class
topic: Data formats
name: HTMLParser
owner: html.parser
signature: HTMLParser()
summary: Reads HTML, and calls the methods of your subclass for each part.
example:
  code: |
    from html.parser import HTMLParser
    class Reader(HTMLParser):
        def handle_data(self, data):
            print(data)
    Reader().feed("<p>Open daily</p>")
  expectedOutput: Open daily
mistake: An `__init__` of your own must call `super().__init__()`.
relatedIds: [html-parser-html-parser-feed, html-parser-html-parser-handle-starttag, html-parser-html-parser-handle-data, html-parser-html-parser-handle-endtag]
stepId: reading-html/parser
aliases: [parse HTML, scrape a page]
