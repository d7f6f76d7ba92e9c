id: copied-phrases
title: Spot the copied phrases
track: interview
topic: Hashing
difficulty: easy
lessonIds: [split-and-join, set-operations]
body: |
  An editor wants to know what two articles, `first` and `second`, have
  in common. Return every phrase of exactly `size` words in a row that
  appears in both, once each and in any order.

  The texts hold words and spaces, with no punctuation. Ignore case, and
  give each phrase in lower case with single spaces. `size` is at
  least 1.

  With a size of `2`, `"Rain is due today"` and `"more rain is due"`
  share `"rain is"` and `"is due"`.
starterCode: |
  def find_copied(first, second, size):
solution: |
  def collect_phrases(text, size):
      words = text.lower().split()
      phrases = set()
      for end in range(size, len(words) + 1):
          phrase = words[end - size:end]
          phrases.add(" ".join(phrase))
      return phrases

  def find_copied(first, second, size):
      left = collect_phrases(first, size)
      right = collect_phrases(second, size)
      return left & right
incorrectSolutions:
  - |
    def collect_phrases(text, size):
        words = text.lower().split()
        phrases = set()
        for end in range(size, len(words)):
            phrase = words[end - size:end]
            phrases.add(" ".join(phrase))
        return phrases

    def find_copied(first, second, size):
        left = collect_phrases(first, size)
        right = collect_phrases(second, size)
        return left & right
tests:
  - testCode: |
      first = "Rain is due today"
      second = "more rain is due"
      result = find_copied(first, second, 2)
      print(sorted(result))
    expectedStdout: "['is due', 'rain is']"
  - testCode: |
      first = "dog bites man"
      second = "man bites dog"
      result = find_copied(first, second, 2)
      print(sorted(result))
    expectedStdout: '[]'
  - testCode: |
      first = "go go go"
      result = find_copied(first, "Go  go", 2)
      print(sorted(result))
    expectedStdout: "['go go']"
  - testCode: |
      first = "so true"
      result = find_copied(first, "so true", 3)
      print(sorted(result))
    expectedStdout: '[]'
    hidden: true
  - testCode: print(sorted(find_copied("", "", 1)))
    expectedStdout: '[]'
    hidden: true
  - testCode: |
      first = "an art show"
      second = "a party show"
      result = find_copied(first, second, 1)
      print(sorted(result))
    expectedStdout: "['show']"
    hidden: true
  - testCode: |
      first = "at the old mill"
      second = "THE OLD MILL shut"
      result = find_copied(first, second, 3)
      print(sorted(result))
    expectedStdout: "['the old mill']"
    hidden: true
hints:
  - List every phrase of the right size in each text, then see which are in both.
  - Write a helper that splits a text into words and returns a set of phrases. `&` gives what two sets share.
  - The phrase that stops just before index `end` is `" ".join(words[end - size:end])`. `end` runs from `size` up to and including `len(words)`.
discussion:
  approach: Slide a window of `size` words along each text and put what it shows into a set. The sets drop repeats, and `&` finds the overlap. Plagiarism checkers start from this idea.
  cost: Each word starts at most one phrase, so for short phrases twice the text takes twice the time, written O(n).
  alternative: |
    `zip` can make the windows. Give it the words, the words without the
    first, and so on, and it stops when the shortest runs out.

    ```python
    def collect_phrases(text, size):
        words = text.lower().split()
        rows = [words[i:] for i in range(size)]
        return set(map(" ".join, zip(*rows)))

    def find_copied(first, second, size):
        left = collect_phrases(first, size)
        right = collect_phrases(second, size)
        return list(left & right)
    ```
