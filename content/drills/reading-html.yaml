id: reading-html
items:
  - id: text-without-tags
    format: fill-gaps
    code: |
      from html.parser import HTMLParser
      class Reader(____):
          def ____(self, value):
              print(value)
      Reader().____("<h1>Sale</h1>")
    answer: [HTMLParser, handle_data, feed]
    distractors: [handle_endtag, read]
    expectedOutput: Sale
    explanation: You `feed()` the page to your subclass, and it calls `handle_data()` with the text between the tags.

  - id: feed-then-look
    format: order-lines
    leadingCode: |
      from html.parser import HTMLParser
      tags = []
    code: |
      class Reader(HTMLParser):
          def handle_endtag(self, tag):
              tags.append(tag)
      Reader().feed("<p><b>Hi</b></p>")
      print(tags)
    expectedOutput: "['b', 'p']"
    explanation: Your method runs only while `feed()` reads the page. The inner tag ends first.

  - id: only-the-last-piece
    format: select-line
    body: This should collect all the text.
    code: |
      from html.parser import HTMLParser
      class Reader(HTMLParser):
          text = ""
          def handle_data(self, data):
              self.text = data
      reader = Reader()
      reader.feed("<p>£<b>40</b></p>")
      print(reader.text)
    expectedOutput: £40
    actualOutput: '40'
    corrections:
      - { line: 5, code: '        self.text += data' }
    explanation: A tag splits text into pieces, and each is a separate call. Add them up with `+=`.

  - id: parts-of-a-start-tag
    format: match-pairs
    body: A parser passes these values for `<a href="/map">`.
    code: |
      tag = "a"
      attrs = [("href", "/map")]
      named = dict(attrs)
    pairs:
      - ['named["href"]', '"/map"']
      - ['attrs[0][0]', '"href"']
      - ['attrs["href"]', TypeError]
      - ['named["id"]', KeyError]
    explanation: '`attrs` is a list of pairs, so it needs `dict()` before you can look up a name. An attribute may be absent.'
