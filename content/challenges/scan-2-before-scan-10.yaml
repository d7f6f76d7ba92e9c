id: scan-2-before-scan-10
title: Scan 2 before scan 10
track: work
topic: Files and folders
difficulty: medium
lessonIds: [sorting, regular-expressions]
body: |
  Plain sorting puts `scan10.pdf` before `scan2.pdf`. Write
  `sort_names(names)` to return file names in the order that a person
  expects.

  Cut each name into runs of digits and runs of other characters, and
  compare them from the left. Digit runs compare as numbers, and the rest
  as lower-case text. A name that starts with a digit comes before one
  that doesn't. If one name runs out first, it comes first.

  Names that tie, like `a01` and `A1`, keep their original order.

  `["scan10.pdf", "scan2.pdf"]` gives `["scan2.pdf", "scan10.pdf"]`.
starterCode: |
  def sort_names(names):
solution: |
  import re

  def make_key(name):
      parts = re.split(r"(\d+)", name.lower())
      return [
          int(part) if part.isdigit() else part
          for part in parts
      ]

  def sort_names(names):
      return sorted(names, key=make_key)
incorrectSolutions:
  - |
    import re

    def make_key(name):
        parts = re.split(r"(\d+)", name.lower())
        return [
            int(part) if part.isdigit() else part
            for part in parts if part
        ]

    def sort_names(names):
        return sorted(names, key=make_key)
tests:
  - testCode: |
      names = sort_names([
          "scan10.pdf", "scan2.pdf",
      ])
      print(list(names))
    expectedStdout: '[''scan2.pdf'', ''scan10.pdf'']'
  - testCode: |
      names = sort_names([
          "v1.10", "v2.1", "v1.9", "v1",
      ])
      print(list(names))
    expectedStdout: '[''v1'', ''v1.9'', ''v1.10'', ''v2.1'']'
  - testCode: |
      names = sort_names([
          "Zoo", "10 May", "agenda",
          "9 May",
      ])
      print(list(names))
    expectedStdout: '[''9 May'', ''10 May'', ''agenda'', ''Zoo'']'
  - testCode: |
      names = sort_names([
          "a2", "a1", "A01", "a001",
      ])
      print(list(names))
    expectedStdout: '[''a1'', ''A01'', ''a001'', ''a2'']'
    hidden: true
  - testCode: |
      names = sort_names([
          "p3b", "q1", "p3a", "p",
          "p20260101120000",
      ])
      print(list(names))
    expectedStdout: '[''p'', ''p3a'', ''p3b'', ''p20260101120000'', ''q1'']'
    hidden: true
  - testCode: |
      names = sort_names([])
      print(list(names))
    expectedStdout: '[]'
    hidden: true
hints:
  - Let `sorted()` do the sorting. Your job is a key that turns `"scan10.pdf"` into `["scan", 10, ".pdf"]`.
  - '`re.split(r"(\d+)", name)` cuts at each run of digits, and the brackets make it keep those runs.'
  - Convert with `int(part) if part.isdigit() else part`. Keep the empty strings, so that text is never compared with a number.
discussion:
  approach: This is called natural sorting. Lists compare item by item, and `re.split()` always starts with text, even if it is empty. So text and numbers alternate in every key, and like is always compared with like.
  cost: Each key is made once. Sorting is O(n log n), so twice the names take a little over twice the time.
  alternative: |
    Pad every number with zeros to the same length, and ordinary text order
    becomes right. The `\0` in front sorts before any visible character.

    ```python
    import re

    def pad_number(found):
        return "\0" + found[0].zfill(255)

    def make_key(name):
        text = name.lower()
        return re.sub(r"\d+", pad_number, text)

    def sort_names(names):
        return tuple(sorted(names, key=make_key))
    ```
