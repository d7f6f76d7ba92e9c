id: calm-the-message
title: Calm the message
track: everyday
topic: Text
difficulty: easy
lessonIds: [testing-text, looping-over-text, return-values]
body: |
  Tone down an angry `message` before it is sent, and return the result.

  - Cut each run of `!` and `?` marks, even a mixed one, down to its first mark.
  - If the message has no lower-case letters, make everything after its first character lower case.

  Leave all else as it is. An empty message stays empty.

  `"WHERE IS IT?!?!"` becomes `"Where is it?"`.
starterCode: |
  def calm_message(message):
solution: |
  def calm_message(message):
      if message.isupper():
          message = message.capitalize()
      result = ""
      was_mark = False
      for char in message:
          is_mark = char in "!?"
          if not (is_mark and was_mark):
              result += char
          was_mark = is_mark
      return result
incorrectSolutions:
  - |
    def calm_message(message):
        if message:
            message = message.capitalize()
        result = ""
        was_mark = False
        for char in message:
            is_mark = char in "!?"
            if not (is_mark and was_mark):
                result += char
            was_mark = is_mark
        return result
tests:
  - testCode: print(calm_message("WHERE IS IT?!?!"))
    expectedStdout: Where is it?
  - testCode: |
      print(calm_message(
          "Call the GP!!! Now!?"))
    expectedStdout: Call the GP! Now!
  - testCode: print(calm_message("well... ok"))
    expectedStdout: well... ok
  - testCode: print(repr(calm_message("")))
    expectedStdout: ''''''
    hidden: true
  - testCode: print(calm_message("?? 3 WEEKS! !"))
    expectedStdout: '? 3 weeks! !'
    hidden: true
  - testCode: print(calm_message("NO!! NOT YET"))
    expectedStdout: No! not yet
    hidden: true
hints:
  - Copy the message one character at a time, skipping a mark that follows another mark.
  - '`isupper()` tells you whether all the letters are capitals. A variable can remember whether the previous character was a mark.'
  - Add the character unless `is_mark and was_mark`, then set `was_mark = is_mark`.
discussion:
  approach: One true-or-false variable carries just enough memory from each character to the next. The same pattern squeezes repeated spaces or blank lines.
  cost: The loop looks at each character once.
  alternative: |
    A regular expression can capture the first mark and drop those after
    it.

    ```python
    import re

    def calm_message(message):
        if message.isupper():
            message = message.capitalize()
        return re.sub(
            r"([!?])[!?]+", r"\1", message)
    ```
