id: layered-settings
title: Settings on top of settings
track: work
topic: JSON
difficulty: medium
lessonIds: [recursion, nested-data, objects-everywhere]
body: |
  An app has company defaults, and each person saves only their changes.
  Write `merge_settings(base, changes)` to return the combined dictionary,
  without altering either argument.

  For each key in `changes`:

  - `None` removes the key, if it is there.
  - A dictionary is merged into the old value by these same rules. If the
    old value is missing or isn't a dictionary, start from an empty one.
  - Anything else, including a list, replaces the old value.

  `{"font": {"size": 11, "bold": False}}` with the changes
  `{"font": {"size": 14}}` gives `{"font": {"size": 14, "bold": False}}`.
starterCode: |
  def merge_settings(base, changes):
solution: |
  def merge_settings(base, changes):
      merged = base.copy()
      for key, value in changes.items():
          if value is None:
              merged.pop(key, None)
          elif isinstance(value, dict):
              old = merged.get(key)
              if not isinstance(old, dict):
                  old = {}
              merged[key] = merge_settings(
                  old, value
              )
          else:
              merged[key] = value
      return merged
incorrectSolutions:
  - |
    def merge_settings(base, changes):
        merged = base
        for key, value in changes.items():
            if value is None:
                merged.pop(key, None)
            elif isinstance(value, dict):
                old = merged.get(key)
                if not isinstance(old, dict):
                    old = {}
                merged[key] = merge_settings(
                    old, value
                )
            else:
                merged[key] = value
        return merged
  - |
    def merge_settings(base, changes):
        merged = base.copy()
        for key, value in changes.items():
            if not value:
                merged.pop(key, None)
            elif isinstance(value, dict):
                old = merged.get(key)
                if not isinstance(old, dict):
                    old = {}
                merged[key] = merge_settings(
                    old, value
                )
            else:
                merged[key] = value
        return merged
tests:
  - testCode: |
      import json
      result = merge_settings(
          {
              "font": {
                  "size": 11,
                  "bold": False,
              },
          },
          {"font": {"size": 14}},
      )
      print(json.dumps(result, sort_keys=True))
    expectedStdout: '{"font": {"bold": false, "size": 14}}'
  - testCode: |
      import json
      result = merge_settings(
          {"cc": ["Al"], "logo": "a.png"},
          {
              "cc": ["Bo"],
              "logo": None,
              "fax": None,
          },
      )
      print(json.dumps(result, sort_keys=True))
    expectedStdout: '{"cc": ["Bo"]}'
  - testCode: |
      base = {"tax": {"rate": 20}}
      changes = {"tax": {"rate": None}}
      merge_settings(base, changes)
      print(base, changes, sep="\n")
    expectedStdout: |
      {'tax': {'rate': 20}}
      {'tax': {'rate': None}}
  - testCode: |
      import json
      result = merge_settings(
          {
              "a": {"b": {"c": 1, "d": 2}},
              "e": None,
          },
          {"a": {"b": {"c": 0}, "f": ""}},
      )
      print(json.dumps(result, sort_keys=True))
    expectedStdout: '{"a": {"b": {"c": 0, "d": 2}, "f": ""}, "e": null}'
    hidden: true
  - testCode: |
      import json
      result = merge_settings(
          {"a": 5, "b": {"c": 1}},
          {
              "a": {"x": 1, "y": None},
              "b": 2,
              "n": {"z": None},
          },
      )
      print(json.dumps(result, sort_keys=True))
    expectedStdout: '{"a": {"x": 1}, "b": 2, "n": {}}'
    hidden: true
  - testCode: |
      import json
      result = merge_settings(
          {"a": {"b": 1}},
          {"a": {}},
      )
      print(json.dumps(result, sort_keys=True))
    expectedStdout: '{"a": {"b": 1}}'
    hidden: true
hints:
  - Merging an inner dictionary is the same problem as merging the outer one.
  - Start with `base.copy()`, and have the function call itself when a change is a dictionary.
  - Store `merge_settings(old, value)` under the key, after setting `old = {}` if it isn't a dictionary.
discussion:
  approach: These rules are a web standard called JSON Merge Patch. `copy()` copies only one level, but each call copies the level that it changes, so the originals stay safe all the way down.
  cost: One step for each change, plus a copy of each dictionary that the changes reach.
  alternative: |
    Let the function accept any value. The recursion then stops as soon as a
    change isn't a dictionary.

    ```python
    def merge_settings(base, changes):
        if not isinstance(changes, dict):
            return changes
        if not isinstance(base, dict):
            base = {}
        kept = {
            key: base[key]
            for key in base.keys() - changes
        }
        return kept | {
            key: merge_settings(base.get(key), new)
            for key, new in changes.items()
            if new is not None
        }
    ```
