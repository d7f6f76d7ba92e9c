id: database-column-names
title: Headings fit for a database
track: work
topic: Cleaning data
difficulty: medium
lessonIds: [while-loops, regular-expressions]
body: |
  Write `clean_headings(headings)` to return a list of column names, one
  for each heading.

  Put the heading in lower case. Its words are the runs of `a` to `z` and
  digits. Join them with underscores, or use `column` if there are none.

  If an earlier column already has that name, add `_2`, `_3` and so on,
  taking the first that is still free.

  `["Unit Price (£)", "Notes", "notes"]` gives
  `["unit_price", "notes", "notes_2"]`.
starterCode: |
  def clean_headings(headings):
solution: |
  import re

  def clean_headings(headings):
      names = []
      for heading in headings:
          words = re.findall(
              r"[a-z0-9]+", heading.lower()
          )
          base = "_".join(words) or "column"
          name = base
          number = 2
          while name in names:
              name = f"{base}_{number}"
              number += 1
          names.append(name)
      return names
incorrectSolutions:
  - |
    import re

    def clean_headings(headings):
        names = []
        for heading in headings:
            words = re.findall(
                r"[a-z0-9]+", heading.lower()
            )
            base = "_".join(words) or "column"
            name = base
            number = 2
            if name in names:
                name = f"{base}_{number}"
                number += 1
            names.append(name)
        return names
tests:
  - testCode: |
      names = clean_headings([
          "Unit Price (£)", "Notes",
          "notes",
      ])
      print(list(names))
    expectedStdout: '[''unit_price'', ''notes'', ''notes_2'']'
  - testCode: |
      names = clean_headings(["", "#", " "])
      print(list(names))
    expectedStdout: '[''column'', ''column_2'', ''column_3'']'
  - testCode: |
      names = clean_headings([
          " E-mail ", "__Q1__total",
      ])
      print(list(names))
    expectedStdout: '[''e_mail'', ''q1_total'']'
  - testCode: |
      names = clean_headings([
          "Tel", "Tel 2", "TEL",
      ])
      print(list(names))
    expectedStdout: '[''tel'', ''tel_2'', ''tel_3'']'
    hidden: true
  - testCode: |
      names = clean_headings([
          "a", "a", "a 2",
      ])
      print(list(names))
    expectedStdout: '[''a'', ''a_2'', ''a_2_2'']'
    hidden: true
  - testCode: |
      names = clean_headings([])
      print(list(names))
    expectedStdout: '[]'
    hidden: true
hints:
  - 'There are two jobs: make a tidy name, then make it unique among the names so far.'
  - '`re.findall(r"[a-z0-9]+", text)` gives the words. A `while` loop can try numbers until one is free.'
  - Keep the tidy name in `base`, and `while name in names:` try `f"{base}_{number}"`.
discussion:
  approach: Picking out the words avoids stray underscores at the ends. Testing each candidate matters too, because a heading such as `Tel 2` may have taken `tel_2` already.
  cost: Each name is checked against the earlier ones. That would be slow for thousands of columns, but tables rarely have more than a few dozen.
  alternative: |
    `itertools.count()` supplies the numbers, and a dictionary's keys give
    quick lookups in order.

    ```python
    import re
    from itertools import count

    def clean_headings(headings):
        names = {}
        for text in map(str.lower, headings):
            base = re.sub("[^a-z0-9]+", "_", text)
            base = base.strip("_") or "column"
            name, numbers = base, count(2)
            while name in names:
                name = f"{base}_{next(numbers)}"
            names[name] = text
        return names.keys()
    ```
