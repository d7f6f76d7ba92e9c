id: pages-to-print
title: Pages to print
track: everyday
topic: Text
difficulty: medium
lessonIds: [split-and-join, unpacking, sets]
body: |
  A print box takes `text` such as `"5, 1-3"`: pages and ranges,
  separated by commas. Return the chosen pages in rising order, each
  once. The document has pages 1 to `last`.

  - A range includes both ends. A backwards range chooses nothing.
  - A range with no start begins at 1. With no end, it runs to `last`.
  - Ignore spaces, empty parts and pages that do not exist.

  `"5, 1-3, 8-"` with `9` pages gives `[1, 2, 3, 5, 8, 9]`.
starterCode: |
  def list_pages(text, last):
solution: |
  def list_pages(text, last):
      pages = set()
      text = text.replace(" ", "")
      for part in text.split(","):
          if not part:
              continue
          low, high = part, part
          if "-" in part:
              low, high = part.split("-")
          start = int(low) if low else 1
          end = int(high) if high else last
          start = max(start, 1)
          end = min(end, last)
          for page in range(start, end + 1):
              pages.add(page)
      return sorted(pages)
incorrectSolutions:
  - |
    def list_pages(text, last):
        pages = set()
        text = text.replace(" ", "")
        for part in text.split(","):
            if not part:
                continue
            low, high = part, part
            if "-" in part:
                low, high = part.split("-")
            start = int(low) if low else 1
            end = int(high) if high else last
            start = max(start, 1)
            start = min(start, last)
            for page in range(start, end + 1):
                pages.add(page)
        return sorted(pages)
tests:
  - testCode: print(list(list_pages("5, 1-3, 8-", 9)))
    expectedStdout: '[1, 2, 3, 5, 8, 9]'
  - testCode: print(list(list_pages("-3, 2 - 4", 9)))
    expectedStdout: '[1, 2, 3, 4]'
  - testCode: |
      result = list_pages("0-2, 4-7, 12", 5)
      print(list(result))
    expectedStdout: '[1, 2, 4, 5]'
  - testCode: print(list(list_pages("", 5)))
    expectedStdout: '[]'
    hidden: true
  - testCode: |
      result = list_pages("6-2, ,33,10,7,",
          40)
      print(list(result))
    expectedStdout: '[7, 10, 33]'
    hidden: true
  - testCode: print(list(list_pages(" - ", 3)))
    expectedStdout: '[1, 2, 3]'
    hidden: true
hints:
  - Treat a single page as a range that starts and ends on that page.
  - Split on commas, then on the hyphen. A set removes repeats, and `sorted` puts them in order.
  - Use `end = int(high) if high else last`, then keep it in the document with `min(end, last)`.
discussion:
  approach: Turn every way of writing a part into one form, a start and an end. After that, a single loop serves them all and the set deals with overlaps.
  cost: Each range is trimmed before it is counted out, so typing 1-999999 costs no more than printing the whole document.
  alternative: |
    Keep the parts as `range` objects, and ask of each real page whether
    any of them holds it.

    ```python
    def list_pages(text, last):
        spans = []
        text = text.replace(" ", "")
        for part in filter(None, text.split(",")):
            ends = part.split("-")
            spans.append(range(
                int(ends[0] or 1),
                int(ends[-1] or last) + 1))
        for page in range(1, last + 1):
            if any(page in s for s in spans):
                yield page
    ```
