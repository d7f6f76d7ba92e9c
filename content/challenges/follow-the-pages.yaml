id: follow-the-pages
title: Follow the pages
track: work
topic: JSON
difficulty: easy
lessonIds: [while-loops, json, web-apis]
body: |
  A booking system exports its guest list a page at a time. Each page is a
  JSON file:

  ```output
  {"names": ["Al", "Bo"],
   "next": "p2.json"}
  ```

  `"next"` names the following file. On the last page it is `null` or
  missing. A page's `"names"` may be empty even when more pages follow.

  Write `load_names(filename)` to return all the names from that page
  onwards, in order, including any repeats.

  With the sample files, `"p1.json"` gives `["Al", "Bo", "Cy"]`.
inputFiles:
  p1.json: |
    {"names": ["Al", "Bo"],
     "next": "p2.json"}
  p2.json: |
    {"names": ["Cy"], "next": null}
starterCode: |
  def load_names(filename):
solution: |
  import json

  def load_names(filename):
      names = []
      while filename is not None:
          with open(filename) as file:
              page = json.load(file)
          names.extend(page["names"])
          filename = page.get("next")
      return names
incorrectSolutions:
  - |
    import json

    def load_names(filename):
        names = []
        while filename is not None:
            with open(filename) as file:
                page = json.load(file)
            names.extend(page["names"])
            filename = page["next"]
        return names
tests:
  - testCode: |
      names = load_names("p1.json")
      print(list(names))
    expectedStdout: '[''Al'', ''Bo'', ''Cy'']'
  - testCode: |
      names = load_names("p2.json")
      print(list(names))
    expectedStdout: '[''Cy'']'
  - testCode: |
      names = load_names("none.json")
      print(list(names))
    inputFiles:
      none.json: '{"names": []}'
    expectedStdout: '[]'
  - testCode: |
      names = load_names("z.json")
      print(list(names))
    inputFiles:
      z.json: '{"names": ["Cy", "Di"], "next": "k.json"}'
      k.json: '{"names": [], "next": "p2.json"}'
    expectedStdout: '[''Cy'', ''Di'', ''Cy'']'
    hidden: true
  - testCode: |
      names = load_names("p1.json")
      print(list(names))
    inputFiles:
      p2.json: '{"names": ["Ed"]}'
      p3.json: '{"names": ["Unlinked"]}'
    expectedStdout: '[''Al'', ''Bo'', ''Ed'']'
    hidden: true
hints:
  - You don't know how many pages there are. Each one tells you whether to carry on.
  - Use a `while` loop that opens `filename` and then changes it. `extend()` adds a whole list of names.
  - End each turn with `filename = page.get("next")`, and loop `while filename is not None`.
discussion:
  approach: 'Web services call this pagination. The link is the only reliable sign of the end: guessing file names or stopping at an empty page would both lose guests.'
  cost: 'Each page is opened once, so twice the pages take twice the time: O(n).'
  alternative: |
    A generator hands out names as it goes, and opens the next page only if
    someone keeps asking.

    ```python
    import json
    from pathlib import Path

    def load_names(filename):
        while filename:
            text = Path(filename).read_text()
            page = json.loads(text)
            yield from page["names"]
            filename = page.get("next")
    ```
