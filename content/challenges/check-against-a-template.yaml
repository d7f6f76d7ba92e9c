id: check-against-a-template
title: Check it against a template
track: work
topic: JSON
difficulty: hard
lessonIds: [recursion, nested-data, objects-everywhere]
body: |
  Write `find_problems(data, template)` to check loaded JSON. A template
  is one of:

  - `"text"`, `"number"` or `"flag"`: a string, an int or float, or a
    boolean. Booleans aren't numbers.
  - A list holding one template, which every item must fit.
  - A dictionary of templates. The data needs exactly those keys.

  Return every problem, in any order, as a path followed by `missing`,
  `extra` or `wrong type`. Don't look inside such a value. Paths start
  with `$`, adding `.key` or `[index]` for each step.

  `{"kg": [4, "5"]}` against `{"id": "text", "kg": ["number"]}` gives:

  ```output
  $.id missing
  $.kg[1] wrong type
  ```
starterCode: |
  def find_problems(data, template):
solution: |
  TYPES = {
      "text": [str],
      "number": [int, float],
      "flag": [bool],
  }

  def has_type(value, rule):
      if isinstance(rule, str):
          return type(value) in TYPES[rule]
      return type(value) == type(rule)

  def check_value(value, rule, path):
      if not has_type(value, rule):
          return [f"{path} wrong type"]
      errors = []
      if isinstance(rule, list):
          for index, item in enumerate(value):
              inner = f"{path}[{index}]"
              errors += check_value(
                  item, rule[0], inner
              )
      elif isinstance(rule, dict):
          for key in set(value) | set(rule):
              inner = f"{path}.{key}"
              if key not in value:
                  errors += [f"{inner} missing"]
              elif key not in rule:
                  errors += [f"{inner} extra"]
              else:
                  errors += check_value(
                      value[key], rule[key],
                      inner,
                  )
      return errors

  def find_problems(data, template):
      return check_value(data, template, "$")
incorrectSolutions:
  - |
    TYPES = {
        "text": [str],
        "number": [int, float],
        "flag": [bool],
    }

    def has_type(value, rule):
        if isinstance(rule, str):
            return isinstance(value, tuple(TYPES[rule]))
        return type(value) == type(rule)

    def check_value(value, rule, path):
        if not has_type(value, rule):
            return [f"{path} wrong type"]
        errors = []
        if isinstance(rule, list):
            for index, item in enumerate(value):
                inner = f"{path}[{index}]"
                errors += check_value(
                    item, rule[0], inner
                )
        elif isinstance(rule, dict):
            for key in set(value) | set(rule):
                inner = f"{path}.{key}"
                if key not in value:
                    errors += [f"{inner} missing"]
                elif key not in rule:
                    errors += [f"{inner} extra"]
                else:
                    errors += check_value(
                        value[key], rule[key],
                        inner,
                    )
        return errors

    def find_problems(data, template):
        return check_value(data, template, "$")
tests:
  - testCode: |
      problems = find_problems(
          {"kg": [4, "5"]},
          {"id": "text", "kg": ["number"]},
      )
      lines = sorted(problems)
      print("\n".join(lines) or "(none)")
    expectedStdout: |
      $.id missing
      $.kg[1] wrong type
  - testCode: |
      problems = find_problems(
          {
              "kg": 2.5,
              "paid": False,
              "tags": [],
          },
          {
              "kg": "number",
              "paid": "flag",
              "tags": ["text"],
          },
      )
      lines = sorted(problems)
      print("\n".join(lines) or "(none)")
    expectedStdout: (none)
  - testCode: |
      problems = find_problems(
          [{"qty": True, "x": {"y": 1}}],
          [{"qty": "number"}],
      )
      lines = sorted(problems)
      print("\n".join(lines) or "(none)")
    expectedStdout: |
      $[0].qty wrong type
      $[0].x extra
  - testCode: |
      problems = find_problems(
          [],
          {"id": "text"},
      )
      lines = sorted(problems)
      print("\n".join(lines) or "(none)")
    expectedStdout: $ wrong type
    hidden: true
  - testCode: |
      problems = find_problems(
          {
              "to": {
                  "town": None,
                  "uk": 1,
                  "zip": "",
              },
              "tags": "new",
          },
          {
              "to": {
                  "town": "text",
                  "uk": "flag",
                  "zip": "text",
              },
              "tags": ["text"],
          },
      )
      lines = sorted(problems)
      print("\n".join(lines) or "(none)")
    expectedStdout: |
      $.tags wrong type
      $.to.town wrong type
      $.to.uk wrong type
    hidden: true
  - testCode: |
      problems = find_problems(
          {"a": [[1], [2, [3]], 4]},
          {
              "a": [["number"]],
              "b": {"c": "flag"},
          },
      )
      lines = sorted(problems)
      print("\n".join(lines) or "(none)")
    expectedStdout: |
      $.a[1][1] wrong type
      $.a[2] wrong type
      $.b missing
    hidden: true
hints:
  - Walk through the data and the template together, with a helper that also knows the path so far.
  - Check the type first, and stop if it is wrong. `type(True)` is `bool`, though `isinstance(True, int)` is true as well.
  - For a dictionary, loop over `set(value) | set(template)`. Each key is missing, extra, or needs another call.
discussion:
  approach: 'The function has the same shape as the template: a case for plain values, one for lists and one for dictionaries. Returning every problem with its path lets the sender fix them all at once. A template like this is called a schema.'
  cost: 'Each value is checked once, so twice the data takes twice the time: O(n).'
  alternative: |
    A `match` can test the data and the template together, and `yield from`
    passes on the problems from further down.

    ```python
    def find_problems(data, template, path="$"):
        match data, template:
            case bool(), "number":
                yield f"{path} wrong type"
            case int() | float(), "number":
                pass
            case (str(), "text") | (bool(), "flag"):
                pass
            case list(), [rule]:
                for i, item in enumerate(data):
                    yield from find_problems(
                        item, rule, f"{path}[{i}]"
                    )
            case dict(), dict():
                for key in template.keys() - data:
                    yield f"{path}.{key} missing"
                for key in data.keys() - template:
                    yield f"{path}.{key} extra"
                for key in data.keys() & template:
                    yield from find_problems(
                        data[key], template[key],
                        f"{path}.{key}",
                    )
            case _:
                yield f"{path} wrong type"
    ```
