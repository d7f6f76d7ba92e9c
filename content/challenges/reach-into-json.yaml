id: reach-into-json
title: Reach deep into a reply
track: work
topic: JSON
difficulty: medium
lessonIds: [nested-data, objects-everywhere]
body: |
  Loaded JSON is often dictionaries and lists, many levels deep. Write
  `get_value(data, path, default)`, where `path` is a series of steps
  joined by dots.

  In a dictionary, a step is a key, even if it looks like a number. In a
  list, it must be all digits, and is an index.

  Return the value at the end of the path, even if that is `None`. If any
  step can't be taken, return `default`. You can't step into a string, a
  number or `None`.

  In `{"staff": [{"name": "Al"}]}`, the path `"staff.0.name"` gives
  `"Al"`.
starterCode: |
  def get_value(data, path, default):
solution: |
  def get_value(data, path, default):
      for step in path.split("."):
          if isinstance(data, dict):
              if step not in data:
                  return default
              data = data[step]
          elif (
              isinstance(data, list)
              and step.isdigit()
              and int(step) < len(data)
          ):
              data = data[int(step)]
          else:
              return default
      return data
incorrectSolutions:
  - |
    def get_value(data, path, default):
        for step in path.split("."):
            if isinstance(data, dict):
                if not data.get(step):
                    return default
                data = data[step]
            elif (
                isinstance(data, list)
                and step.isdigit()
                and int(step) < len(data)
            ):
                data = data[int(step)]
            else:
                return default
        return data
tests:
  - testCode: |
      print(get_value(
          {"staff": [{"name": "Al"}]},
          "staff.0.name",
          "?",
      ))
    expectedStdout: Al
  - testCode: |
      print(get_value(
          {"tags": ["new"]},
          "tags.1",
          "?",
      ))
    expectedStdout: '?'
  - testCode: |
      print(get_value(
          {"sales": {"2026": 0}},
          "sales.2026",
          -1,
      ))
    expectedStdout: '0'
  - testCode: |
      print(get_value(
          {"boss": None},
          "boss",
          "?",
      ))
    expectedStdout: None
  - testCode: |
      print(get_value(
          {"boss": None},
          "boss.name",
          "n/a",
      ))
    expectedStdout: n/a
    hidden: true
  - testCode: |
      print(get_value(
          {"name": "Al"},
          "name.0",
          "-",
      ))
    expectedStdout: '-'
    hidden: true
  - testCode: |
      print(get_value(
          {"a": {"b": 1}},
          "a.c.b",
          7,
      ))
    expectedStdout: '7'
    hidden: true
  - testCode: |
      for path in ["1.0", "-1", "size"]:
          print(get_value([4, [5]], path, "?"))
    expectedStdout: |
      5
      ?
      ?
    hidden: true
hints:
  - Take one step at a time, replacing `data` with the part that you have reached.
  - Use `isinstance()` to tell a dictionary from a list, and check each step before taking it.
  - A list step is safe if `step.isdigit() and int(step) < len(data)`.
discussion:
  approach: The data decides what a step means, which is how `2026` can be a key in one position and an index in another. Testing with `in` keeps a stored `None` or 0 distinct from a missing key.
  cost: One lookup for each step of the path, however large the data is.
  alternative: |
    Or take the step and catch the failure. `LookupError` covers both a
    missing key and a missing index.

    ```python
    def get_value(data, path, default):
        try:
            for step in path.split("."):
                is_list = isinstance(data, list)
                if is_list and step.isdigit():
                    step = int(step)
                data = data[step]
        except (LookupError, TypeError):
            return default
        return data
    ```
