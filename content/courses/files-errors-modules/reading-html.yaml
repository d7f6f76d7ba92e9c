id: reading-html
title: Reading a web page
xp: 10
introducedConcepts: [module:html]
steps:
  - id: tags
    kind: text
    title: A page is text with tags
    body: |
      A web page is a text file in a language called **HTML**. **Tags** mark
      its parts: `<p>` starts a paragraph and `</p>` ends it.

      ```output
      <p>See our
        <a href="menu.html">menu</a>
      </p>
      ```

      ```diagram
      kind: tree
      nodes: { p: ['"See our"', { a: '"menu"' }] }
      ```

      Here a link, `a`, sits inside the paragraph. A start tag can carry
      **attributes**, such as `href`, the link's address.

      Picking data out of pages is called **scraping**.

      > Check a site's terms first, and look for a CSV download. Scrapers break when a page is redesigned.

  - id: parser
    kind: code
    title: Let a parser read it
    body: |
      Real HTML is too untidy for `split()` or a regular expression. A
      **parser** knows its rules.

      Make a subclass of `HTMLParser`, and `feed()` it the page. As it reads,
      it calls your methods: one for each start tag, one for each piece of
      text, and one for each end tag.

      > It puts tag names in lower case, and turns codes such as `&amp;` back into characters.
    code: |
      from html.parser import HTMLParser

      class TagPrinter(HTMLParser):
          def handle_starttag(self, tag, attrs):
              print("start", tag, attrs)

          def handle_data(self, data):
              print("text", data)

          def handle_endtag(self, tag):
              print("end", tag)

      page = '<A href="/bb">B&amp;B</A>'
      TagPrinter().feed(page)
    expectedOutput: |
      start a [('href', '/bb')]
      text B&B
      end a

  - id: read-an-attribute
    kind: quiz
    format: fill-gaps
    title: Read an attribute
    body: '`attrs` is a list of `(name, value)` pairs. Print the description of the picture.'
    code: |
      from html.parser import HTMLParser
      class Finder(HTMLParser):
          def ____(self, tag, attrs):
              print(____(attrs)["alt"])
      Finder().feed('<img alt="A dog">')
    answer: [handle_starttag, dict]
    distractors: [handle_data, list]
    expectedOutput: A dog
    explanation: Attributes belong to the start tag. `dict()` turns the pairs into a dictionary, so that you can look one up by name.

  - id: list-the-downloads
    kind: exercise
    title: Find the downloads
    body: |
      You've saved the council's page as `page.html`. Print the address of each
      link, `a`, whose `href` ends in `.pdf`, one on each line.

      Not every `a` tag has an `href`.
    inputFiles:
      page.html: |
        <h1>Bins</h1>
        <a href="/days.pdf">Bin days</a>
        <a href="/contact">Contact</a>
        <a class="new" href="/glass.pdf">Glass</a>
    starterCode: |
      from html.parser import HTMLParser

      class LinkParser(HTMLParser):
          # Handle each start tag
          pass

      with open("page.html") as file:
          LinkParser().feed(file.read())
    solution: |
      from html.parser import HTMLParser

      class LinkParser(HTMLParser):
          def handle_starttag(self, tag, attrs):
              url = dict(attrs).get("href", "")
              if tag == "a" and url.endswith(".pdf"):
                  print(url)

      with open("page.html") as file:
          LinkParser().feed(file.read())
    expectedConcepts:
      anyOf: [library:html]
      message: That works on these pages. Can you do it with an `HTMLParser` too?
    otherSolutions:
      - |
        from html.parser import HTMLParser
        class LinkParser(HTMLParser):
            def handle_starttag(self, tag, attrs):
                for name, value in attrs:
                    if (tag, name, value[-4:]) == ("a", "href", ".pdf"):
                        print(value)
        LinkParser().feed(open("page.html").read())
    incorrectSolutions:
      - |
        from html.parser import HTMLParser
        class LinkParser(HTMLParser):
            def handle_starttag(self, tag, attrs):
                if tag == "a" and dict(attrs)["href"].endswith(".pdf"):
                    print(dict(attrs)["href"])
        LinkParser().feed(open("page.html").read())
    tests:
      - { expectedStdout: "/days.pdf\n/glass.pdf" }
      - inputFiles: { page.html: "<a id=\"top\">Top</a>\n<A HREF='map.pdf'>Map</A>\n" }
        expectedStdout: map.pdf
      - inputFiles: { page.html: "<link href=\"print.pdf\">\n<a href=\"a.pdf.html\">Help</a>\n<a href=\"fees.pdf\">Fees</a>\n" }
        expectedStdout: fees.pdf
        hidden: true
    hints:
      - Add a `handle_starttag(self, tag, attrs)` method. The parser calls it for every tag, so check which one it is.
      - '`dict(attrs).get("href", "")` gives the address, or an empty string if there is none.'
      - 'Print it under `if tag == "a" and url.endswith(".pdf"):`.'

  - id: remember-where
    kind: code
    title: Remember where you are
    body: |
      `handle_data()` isn't told which tag its text is in. To collect only the
      list items, `li`, the parser has to keep track.

      Text also arrives in pieces: `<b>`, for bold, splits the first item in
      two. So start afresh at the start tag, add each piece, and use the result
      at the end tag.

      ```diagram
      kind: table
      columns: [parser reads, self.text]
      rows:
        - [<li>, '""']
        - [<b>2</b>, '"2"']
        - [eggs, '"2 eggs"']
        - [</li>, is printed]
      highlightRows: [-1]
      ```

      > If you write an `__init__`, call `super().__init__()` so that the parser sets itself up.
    code: |
      from html.parser import HTMLParser

      class ItemParser(HTMLParser):
          def __init__(self):
              super().__init__()
              self.text = ""

          def handle_starttag(self, tag, attrs):
              if tag == "li":
                  self.text = ""

          def handle_data(self, data):
              self.text += data

          def handle_endtag(self, tag):
              if tag == "li":
                  print(self.text)

      ItemParser().feed("""<h1>Pancakes</h1>
      <li><b>2</b> eggs</li><li>Milk</li>""")
    expectedOutput: |
      2 eggs
      Milk

  - id: pieces-of-text
    kind: quiz
    format: match-pairs
    title: How does the text arrive?
    code: |
      from html.parser import HTMLParser
      parts = []
      class Reader(HTMLParser):
          def handle_data(self, data):
              parts.append(data)
      Reader().feed("<p>un<b>do</b></p>")
    pairs:
      - ['parts[0]', '"un"']
      - ['parts[-1]', '"do"']
      - ['"".join(parts)', '"undo"']
      - ['parts[2]', IndexError]
    explanation: Every tag ends one piece of text and starts another. The tags themselves never reach `handle_data()`.

  - id: scrape-a-table
    kind: exercise
    title: Lift a table off a page
    body: |
      In a table, `tr` is a row. Its cells are `td`, or `th` for headings. Here,
      each of these has an end tag.

      ```diagram
      kind: tree
      nodes: { table: [{ tr: [th, th] }, { tr: [td, td] }] }
      ```

      Write `read_table(filename)` for a page with at most one table. Return a
      list of its rows. Each row is a list of its cells' text, with whitespace
      stripped from the ends.

      For `tides.html`, the rows are `["Day", "High tide"]` and
      `["Mon", "6:10 am"]`.
    inputFiles:
      tides.html: |
        <h1>Tides</h1>
        <table>
          <tr><th>Day</th><th>High tide</th></tr>
          <tr>
            <td> Mon </td>
            <td><b>6:10</b> am</td>
          </tr>
        </table>
    starterCode: |
      from html.parser import HTMLParser

      class TableParser(HTMLParser):
          # Collect the cells in self.rows
          pass

      def read_table(filename):
          parser = TableParser()
          with open(filename) as file:
              parser.feed(file.read())
          return parser.rows
    solution: |
      from html.parser import HTMLParser

      class TableParser(HTMLParser):
          def __init__(self):
              super().__init__()
              self.rows = []
              self.text = ""

          def handle_starttag(self, tag, attrs):
              if tag == "tr":
                  self.rows.append([])
              elif tag in ("td", "th"):
                  self.text = ""

          def handle_data(self, data):
              self.text += data

          def handle_endtag(self, tag):
              if tag in ("td", "th"):
                  cell = self.text.strip()
                  self.rows[-1].append(cell)

      def read_table(filename):
          parser = TableParser()
          with open(filename) as file:
              parser.feed(file.read())
          return parser.rows
    expectedConcepts:
      anyOf: [library:html]
      message: That works on these pages. Can you do it with an `HTMLParser` too?
    otherSolutions:
      - |
        from html.parser import HTMLParser
        def read_table(filename):
            rows, cells, parts = [], [], []
            class TableParser(HTMLParser):
                def handle_starttag(self, tag, attrs):
                    if tag == "td" or tag == "th":
                        parts.clear()
                def handle_data(self, data):
                    parts.append(data)
                def handle_endtag(self, tag):
                    if tag == "td" or tag == "th":
                        cells.append("".join(parts).strip())
                    if tag == "tr":
                        rows.append(tuple(cells))
                        cells.clear()
            TableParser().feed(open(filename).read())
            return rows
    incorrectSolutions:
      - |
        from html.parser import HTMLParser
        def read_table(filename):
            rows = []
            class TableParser(HTMLParser):
                def handle_starttag(self, tag, attrs):
                    if tag == "tr":
                        rows.append([])
                def handle_data(self, data):
                    if rows and data.strip():
                        rows[-1].append(data.strip())
            TableParser().feed(open(filename).read())
            return rows
    tests:
      - testCode: |
          for row in read_table("tides.html"):
              print(list(row))
        expectedStdout: "['Day', 'High tide']\n['Mon', '6:10 am']"
      - inputFiles: { stay.html: '<table><tr><td>B&amp;B</td><td></td></tr></table><p>Ring us</p>' }
        testCode: |
          for row in read_table("stay.html"):
              print(list(row))
        expectedStdout: "['B&B', '']"
      - inputFiles: { shut.html: <p>No tides today</p> }
        testCode: |
          print(len(read_table("tides.html")))
          print(len(read_table("shut.html")))
        expectedStdout: "2\n0"
        hidden: true
    hints:
      - Follow the list item example. As well as the text so far, keep `self.rows`, which starts as an empty list in `__init__`.
      - When a `tr` starts, append an empty row. When a `td` or `th` starts, reset the text.
      - When a `td` or `th` ends, call `self.rows[-1].append(self.text.strip())`.

cards:
  - id: parser-methods
    stepId: parser
    front: Which three methods does an `HTMLParser` call for `<b>Hi</b>`?
    back: '`handle_starttag()`, `handle_data()`, then `handle_endtag()`.'
  - id: attribute-by-name
    stepId: read-an-attribute
    front: In `handle_starttag(self, tag, attrs)`, how do you get a link's address?
    back: '`dict(attrs).get("href")`'
  - id: text-in-pieces
    stepId: remember-where
    front: Why should `handle_data()` add to the text so far, and not replace it?
    back: Inner tags such as `<b>` make the text arrive in several pieces.
