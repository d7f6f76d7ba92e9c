id: lock-screen-preview
title: Lock screen preview
track: everyday
topic: Text
difficulty: medium
lessonIds: [while-loops, changing-a-list, split-and-join]
body: |
  A notification has room for `limit` characters, at least 4. First tidy
  `text`: leave one space between words, with no line breaks and no
  spaces at the ends. If that fits, return it.

  Otherwise return as many whole words from the start as will fit with
  `...` straight after them. The dots count towards the limit. If not
  even one word fits that way, cut the first word so that it and the
  dots fill the limit.

  `"See you at the station"` with `14` gives `"See you at..."`.
starterCode: |
  def make_preview(text, limit):
solution: |
  def make_preview(text, limit):
      words = text.split()
      tidy = " ".join(words)
      if len(tidy) <= limit:
          return tidy
      room = limit - 3
      preview = words[0][:room]
      for word in words[1:]:
          longer = preview + " " + word
          if len(longer) > room:
              break
          preview = longer
      return preview + "..."
incorrectSolutions:
  - |
    def make_preview(text, limit):
        words = text.split()
        tidy = " ".join(words)
        if len(tidy) <= limit:
            return tidy
        room = limit
        preview = words[0][:room]
        for word in words[1:]:
            longer = preview + " " + word
            if len(longer) > room:
                break
            preview = longer
        return preview + "..."
tests:
  - testCode: |
      print(make_preview(
          "See you at the station", 14))
    expectedStdout: See you at...
  - testCode: print(make_preview(" On  my\nway ", 9))
    expectedStdout: On my way
  - testCode: |
      print(make_preview(
          "Congratulations Sam", 8))
    expectedStdout: Congr...
  - testCode: print(repr(make_preview("  ", 5)))
    expectedStdout: ''''''
  - testCode: |
      print(make_preview(
          "Get some milk today", 11))
    expectedStdout: Get some...
    hidden: true
  - testCode: |
      print(make_preview(
          "Get some milk today", 10))
    expectedStdout: Get...
    hidden: true
  - testCode: print(make_preview("An enormous ox", 9))
    expectedStdout: An...
    hidden: true
hints:
  - Check whether the tidy text fits before you set aside room for the dots.
  - '`" ".join(text.split())` tidies the spacing. Then add words one at a time, and `break` at the first that does not fit.'
  - With `room = limit - 3`, start from `words[0][:room]`, which also deals with an overlong first word.
discussion:
  approach: Try each longer preview before accepting it. Slicing past the end of a string is harmless, so cutting the first word needs no `if` of its own.
  cost: Tidying reads the whole message once. The loop stops as soon as the preview is full.
  alternative: |
    `rfind` searches backwards for the last space at which you could cut.

    ```python
    def make_preview(text, limit):
        text = " ".join(text.split())
        if len(text) <= limit:
            return text
        cut = text.rfind(" ", 0, limit - 2)
        if cut == -1:
            cut = limit - 3
        return text[:cut] + "..."
    ```
