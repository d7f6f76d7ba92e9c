id: book-title-capitals
title: Capitals for a book title
track: everyday
topic: Text
difficulty: medium
lessonIds: [looping-with-enumerate, split-and-join]
body: |
  Return `title` with each word's first character in upper case and the
  rest in lower case. Words are separated by spaces; leave one between
  words and none at the ends.

  The words `a`, `and`, `in`, `of` and `the` stay in lower case, unless
  they come first, come last, or follow a word ending in a colon. An
  empty title stays empty.

  `"the SLOW lane: a year in kent"` becomes
  `"The Slow Lane: A Year in Kent"`.
starterCode: |
  def format_title(title):
solution: |
  MINOR = ["a", "and", "in", "of", "the"]

  def format_title(title):
      words = title.lower().split()
      last = len(words) - 1
      is_start = True
      for index, word in enumerate(words):
          if (is_start or index == last
                  or word not in MINOR):
              words[index] = word.capitalize()
          is_start = word.endswith(":")
      return " ".join(words)
incorrectSolutions:
  - |
    MINOR = ["a", "and", "in", "of", "the"]

    def format_title(title):
        words = title.lower().split()
        last = len(words) - 1
        is_start = True
        for index, word in enumerate(words):
            if (is_start or index == last
                    or word not in MINOR):
                words[index] = word.title()
            is_start = word.endswith(":")
        return " ".join(words)
tests:
  - testCode: |
      print(format_title(
          "the SLOW lane: a year in kent"))
    expectedStdout: 'The Slow Lane: A Year in Kent'
  - testCode: print(format_title("let THE light in"))
    expectedStdout: Let the Light In
  - testCode: print(format_title("a baker's dozen"))
    expectedStdout: A Baker's Dozen
  - testCode: |
      result = format_title(
          " tea  AND a slice of pie ")
      print(repr(result))
    expectedStdout: '''Tea and a Slice of Pie'''
    hidden: true
  - testCode: print(repr(format_title("")))
    expectedStdout: ''''''
    hidden: true
  - testCode: |
      print(format_title(
          "in an off-peak hour"))
    expectedStdout: In An Off-peak Hour
    hidden: true
hints:
  - Make everything lower case, then decide which words earn a capital.
  - '`split()` handles the spaces and `enumerate` tells you which word is last. `capitalize()` copes with apostrophes, unlike `title()`.'
  - Capitalise when `is_start or index == last or word not in MINOR`, then set `is_start = word.endswith(":")`.
discussion:
  approach: 'Lowering the text first means that the original capitals cannot affect the rules. The first word and a word after a colon are really one case: both start a phrase.'
  cost: Each word is handled once, so twice the words take twice the time.
  alternative: |
    Pair each word with the one before it, and pretend that a colon comes
    before the first.

    ```python
    MINOR = {"a", "and", "in", "of", "the"}

    def format_title(title):
        words = title.lower().split()
        pairs = zip([":"] + words, words)
        result = [
            word if word in MINOR
            and before[-1] != ":"
            else word.capitalize()
            for before, word in pairs]
        if result:
            result[-1] = words[-1].capitalize()
        return " ".join(result)
    ```
