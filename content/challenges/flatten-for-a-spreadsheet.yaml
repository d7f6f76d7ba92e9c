id: flatten-for-a-spreadsheet
title: Flatten it for a spreadsheet
track: work
topic: JSON
difficulty: medium
lessonIds: [recursion, nested-data, objects-everywhere]
body: |
  A spreadsheet row can't hold lists or dictionaries. Write
  `flatten_record(record)` to turn a dictionary loaded from JSON into one
  with no nesting.

  Each plain value, including `None`, gets a key made of the steps that
  lead to it, joined by dots. For a list, the step is the item's position,
  counting from **1**. Empty lists and dictionaries add nothing. Keys are
  never empty and have no dots.

  `{"id": 7, "to": {"town": "Ely"}, "tags": ["gift"]}` gives:

  ```python
  {"id": 7,
   "to.town": "Ely",
   "tags.1": "gift"}
  ```
starterCode: |
  def flatten_record(record):
solution: |
  def add_cells(row, path, value):
      if isinstance(value, dict):
          children = value.items()
      elif isinstance(value, list):
          children = enumerate(value, 1)
      else:
          row[".".join(path)] = value
          return
      for step, child in children:
          child_path = path + [str(step)]
          add_cells(row, child_path, child)

  def flatten_record(record):
      row = {}
      add_cells(row, [], record)
      return row
incorrectSolutions:
  - |
    def add_cells(row, path, value):
        if isinstance(value, dict):
            children = value.items()
        elif isinstance(value, list):
            children = enumerate(value)
        else:
            row[".".join(path)] = value
            return
        for step, child in children:
            child_path = path + [str(step)]
            add_cells(row, child_path, child)

    def flatten_record(record):
        row = {}
        add_cells(row, [], record)
        return row
tests:
  - testCode: |
      row = flatten_record({
          "id": 7,
          "to": {"town": "Ely"},
          "tags": ["gift"],
      })
      for key in sorted(row):
          print(key, "=", repr(row[key]))
    expectedStdout: |
      id = 7
      tags.1 = 'gift'
      to.town = 'Ely'
  - testCode: |
      row = flatten_record({
          "items": [{"qty": 2}, {"qty": 0}],
      })
      for key in sorted(row):
          print(key, "=", repr(row[key]))
    expectedStdout: |
      items.1.qty = 2
      items.2.qty = 0
  - testCode: |
      row = flatten_record({
          "note": None,
          "tags": [],
          "to": {},
      })
      for key in sorted(row):
          print(key, "=", repr(row[key]))
    expectedStdout: note = None
  - testCode: |
      row = flatten_record({
          "grid": [[], ["", False]],
      })
      for key in sorted(row):
          print(key, "=", repr(row[key]))
    expectedStdout: |
      grid.2.1 = ''
      grid.2.2 = False
    hidden: true
  - testCode: |
      row = flatten_record({
          "a": {
              "a": {"a": {"b": 1}},
              "b": 2,
          },
          "b": 3,
      })
      for key in sorted(row):
          print(key, "=", repr(row[key]))
    expectedStdout: |
      a.a.a.b = 1
      a.b = 2
      b = 3
    hidden: true
  - testCode: print(dict(flatten_record({})))
    expectedStdout: '{}'
    hidden: true
hints:
  - You can't know how deep the data goes, so use a function that calls itself for each inner value.
  - Give that helper the path so far. It stores a plain value, and goes deeper for a dictionary or a list.
  - For a list, loop over `enumerate(value, 1)` and pass on `path + [str(position)]`.
discussion:
  approach: Dictionaries and lists both boil down to pairs of a step and a child, so one loop serves both. `path + [...]` makes a new list for each child, which stops one branch's steps from leaking into the next.
  cost: Each value is visited once, so twice the data takes about twice the time.
  alternative: |
    You can replace the recursion with a list of the work still to do, known
    as a stack.

    ```python
    def flatten_record(record):
        row = {}
        stack = list(record.items())
        while stack:
            path, value = stack.pop()
            if isinstance(value, list):
                value = dict(enumerate(value, 1))
            if isinstance(value, dict):
                stack += [
                    (f"{path}.{key}", value[key])
                    for key in value
                ]
            else:
                row[path] = value
        return row
    ```
