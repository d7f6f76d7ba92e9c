id: hand-edited-json
title: JSON edited by hand
track: work
topic: JSON
difficulty: hard
lessonIds: [while-loops, quotes-and-escapes, json]
body: |
  People add two things to settings files that JSON doesn't allow:

  - Comments, from `//` to the end of the line.
  - A comma after the last item, before `]` or `}`. Spaces, newlines or
    comments may come between.

  Write `load_settings(filename)` to return the value in such a file,
  which is otherwise valid JSON.

  Text inside strings must stay exactly as it is. In a string, a backslash
  and the next character belong together, so `\"` doesn't end it.

  The sample file gives `{"site": "https://a.test", "days": [1, 5]}`.
inputFiles:
  app.json: |
    {
      // Ask Priya before changing
      "site": "https://a.test",
      "days": [1, 5,],
    }
starterCode: |
  def load_settings(filename):
solution: |
  import json

  def find_string_end(text, start):
      index = start + 1
      while text[index] != '"':
          if text[index] == "\\":
              index += 1
          index += 1
      return index + 1

  def load_settings(filename):
      with open(filename) as file:
          text = file.read() + "\n"
      clean = ""
      index = 0
      while index < len(text):
          if text.startswith("//", index):
              index = text.find("\n", index)
          end = index + 1
          if text[index] == '"':
              end = find_string_end(text, index)
          elif text[index] in "]}":
              clean = clean.rstrip().rstrip(",")
          clean += text[index:end]
          index = end
      return json.loads(clean)
incorrectSolutions:
  - |
    import json

    def find_string_end(text, start):
        index = start + 1
        while text[index] != '"':
            if False:
                index += 1
            index += 1
        return index + 1

    def load_settings(filename):
        with open(filename) as file:
            text = file.read() + "\n"
        clean = ""
        index = 0
        while index < len(text):
            if text.startswith("//", index):
                index = text.find("\n", index)
            end = index + 1
            if text[index] == '"':
                end = find_string_end(text, index)
            elif text[index] in "]}":
                clean = clean.rstrip().rstrip(",")
            clean += text[index:end]
            index = end
        return json.loads(clean)
tests:
  - testCode: |
      import json
      data = load_settings("app.json")
      print(json.dumps(data, sort_keys=True))
    expectedStdout: '{"days": [1, 5], "site": "https://a.test"}'
  - testCode: |
      import json
      data = load_settings("app.json")
      print(json.dumps(data, sort_keys=True))
    inputFiles:
      app.json: '["a,]","","b, }"] // the end'
    expectedStdout: '["a,]", "", "b, }"]'
  - testCode: |
      import json
      data = load_settings("app.json")
      print(json.dumps(data, sort_keys=True))
    inputFiles:
      app.json: |
        {
          "size": 24, // a 24" screen
          // "size": [27],
        }
    expectedStdout: '{"size": 24}'
  - testCode: |
      import json
      data = load_settings("app.json")
      print(json.dumps(data, sort_keys=True))
    inputFiles:
      app.json: |
        {"to": "Al"// for now
        }
    expectedStdout: '{"to": "Al"}'
    hidden: true
  - testCode: |
      import json
      data = load_settings("app.json")
      print(json.dumps(data, sort_keys=True))
    inputFiles:
      app.json: |
        ["5\" // wide", 2,]
    expectedStdout: '["5\" // wide", 2]'
    hidden: true
  - testCode: |
      import json
      data = load_settings("app.json")
      print(json.dumps(data, sort_keys=True))
    inputFiles:
      app.json: |
        //top
        {"dir": "C:\\",// drive
        "a": [[],{},]}
    expectedStdout: '{"a": [[], {}], "dir": "C:\\"}'
    hidden: true
hints:
  - The same characters mean different things inside and outside a string, so read from left to right and keep track of where you are.
  - Build a clean copy for `json.loads()`. Copy each string whole, jumping two characters at a backslash, and skip each comment.
  - 'On reaching `]` or `}` outside a string, tidy the copy first: `clean = clean.rstrip().rstrip(",")`.'
discussion:
  approach: This is a small scanner, the first stage of any program that reads a language. It removes only the two extras, and leaves the real parsing to `json.loads()`. A plain `replace()` can't tell a comment from the `//` in a web address. The second argument of `startswith()` and `find()` is the index to look from.
  cost: The file is read once. Trimming the copy at each closing bracket adds a little, which won't matter for a settings file.
  alternative: |
    A regex can match strings as well as the unwanted text, and put the
    strings straight back. That stops it from ever looking inside one.

    ```python
    import json
    import re
    from pathlib import Path

    STRING = r'("(?:\\.|[^"\\])*")'
    EXTRAS = [r"//.*", r",(?=\s*[\]}])"]

    def load_settings(filename):
        text = Path(filename).read_text()
        for extra in EXTRAS:
            pattern = f"{STRING}|{extra}"
            text = re.sub(pattern, r"\1", text)
        return json.loads(text)
    ```
