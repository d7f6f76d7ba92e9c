id: form-answers-to-json
title: From form answers to JSON
track: work
topic: JSON
difficulty: medium
lessonIds: [json, regular-expressions]
body: |
  A web form gives you a dictionary of strings. Write `make_json(form)` to
  return JSON **text** with the same keys and better types.

  Remove outer spaces from each value. Then:

  - Empty becomes `null`.
  - `yes` or `no`, in any capitals, becomes `true` or `false`.
  - Digits, perhaps after a minus sign, become an int. With a dot and more
    digits, they become a float.
  - Anything else stays a string. So does a number whose digits start with
    a needless zero, like `007`.

  `{"age": " 41", "tel": "0113", "vip": "No"}` gives:

  ```output
  {"age": 41, "tel": "0113", "vip": false}
  ```
starterCode: |
  def make_json(form):
solution: |
  import json
  import re

  WORDS = {"": None, "yes": True, "no": False}
  INTEGER = r"-?(0|[1-9]\d*)"

  def convert_value(text):
      if text.lower() in WORDS:
          return WORDS[text.lower()]
      if re.fullmatch(INTEGER, text):
          return int(text)
      if re.fullmatch(INTEGER + r"\.\d+", text):
          return float(text)
      return text

  def make_json(form):
      return json.dumps({
          key: convert_value(text.strip())
          for key, text in form.items()
      })
incorrectSolutions:
  - |
    import json
    import re

    WORDS = {"": None, "yes": True, "no": False}
    INTEGER = r"-?\d+"

    def convert_value(text):
        if text.lower() in WORDS:
            return WORDS[text.lower()]
        if re.fullmatch(INTEGER, text):
            return int(text)
        if re.fullmatch(INTEGER + r"\.\d+", text):
            return float(text)
        return text

    def make_json(form):
        return json.dumps({
            key: convert_value(text.strip())
            for key, text in form.items()
        })
tests:
  - testCode: |
      import json
      text = make_json({
          "age": " 41",
          "tel": "0113",
          "vip": "No",
      })
      data = json.loads(text)
      for key in sorted(data):
          print(key, repr(data[key]))
    expectedStdout: |
      age 41
      tel '0113'
      vip False
  - testCode: |
      import json
      text = make_json({
          "kg": "0.75",
          "note": "  ",
          "owed": "-20",
      })
      data = json.loads(text)
      for key in sorted(data):
          print(key, repr(data[key]))
    expectedStdout: |
      kg 0.75
      note None
      owed -20
  - testCode: |
      import json
      text = make_json({
          "size": ' 15" Pro ',
          "terms": "YES",
      })
      data = json.loads(text)
      for key in sorted(data):
          print(key, repr(data[key]))
    expectedStdout: |
      size '15" Pro'
      terms True
  - testCode: |
      import json
      text = make_json({
          "name": "Nan",
          "ref": "12e4",
          "seats": "0",
          "tel": "+44",
      })
      data = json.loads(text)
      for key in sorted(data):
          print(key, repr(data[key]))
    expectedStdout: |
      name 'Nan'
      ref '12e4'
      seats 0
      tel '+44'
    hidden: true
  - testCode: |
      import json
      text = make_json({
          "a": "1.2.3",
          "b": "-3.5",
          "c": "01.5",
          "d": "7.",
          "e": "-",
          "f": "-05",
      })
      data = json.loads(text)
      for key in sorted(data):
          print(key, repr(data[key]))
    expectedStdout: |
      a '1.2.3'
      b -3.5
      c '01.5'
      d '7.'
      e '-'
      f '-05'
    hidden: true
hints:
  - Convert each value to the right Python type, and let `json.dumps()` write the text.
  - '`float()` accepts too much, such as the name `Nan`. Check a value''s shape first, with `re.fullmatch()` or `isdigit()`.'
  - In a pattern, `|` means "or", so a whole number is `r"-?(0|[1-9]\d*)"`. A float adds `r"\.\d+"`.
discussion:
  approach: Guessing types is how spreadsheets ruin phone numbers, so convert only what is plainly a number. Building the JSON by hand would break on the first quote in an answer, and `json.dumps()` never does.
  cost: 'A few checks for each value, so twice the answers take twice the time: O(n).'
  alternative: |
    JSON's own rules for numbers are nearly these, so `json.loads()` can be
    the judge once letters are ruled out.

    ```python
    import json

    def convert_value(text):
        if text.lower() in ("yes", "no"):
            return text.lower() == "yes"
        if set(text) <= set("-.0123456789"):
            try:
                return json.loads(text)
            except ValueError:
                pass
        return text or None

    def make_json(form):
        data = {
            key: convert_value(form[key].strip())
            for key in form
        }
        return json.dumps(data, indent=2)
    ```
