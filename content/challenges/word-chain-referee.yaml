id: word-chain-referee
title: Word chain referee
track: everyday
topic: Games
difficulty: easy
lessonIds: [cleaning-up-text, and-or-not, changing-a-list]
body: |
  In this car game, each word must start with the last letter of the
  word before, and no word may be used twice. Case does not matter, and
  no word is blank.

  Return the first word in `words` that breaks a rule, exactly as it was
  written. If none does, or the list is empty, return `None`.

  `["Oslo", "Ottawa", "Paris"]` gives `"Paris"`.
starterCode: |
  def find_foul(words):
solution: |
  def find_foul(words):
      used = []
      for word in words:
          plain = word.lower()
          if plain in used:
              return word
          if used and plain[0] != used[-1][-1]:
              return word
          used.append(plain)
      return None
incorrectSolutions:
  - |
    def find_foul(words):
        used = []
        for word in words:
            plain = word.lower()
            if word in used:
                return word
            if used and plain[0] != used[-1][-1]:
                return word
            used.append(plain)
        return None
tests:
  - testCode: |
      print(find_foul(
          ["Oslo", "Ottawa", "Paris"]))
    expectedStdout: Paris
  - testCode: |
      print(find_foul(
          ["cat", "toad", "dog", "goat"]))
    expectedStdout: None
  - testCode: |
      print(find_foul(
          ["Tent", "toast", "TENT"]))
    expectedStdout: TENT
  - testCode: print(find_foul([]))
    expectedStdout: None
    hidden: true
  - testCode: |
      print(find_foul(
          ["fig", "plum", "kiwi"]))
    expectedStdout: plum
    hidden: true
hints:
  - Keep the words that you have accepted so far. Both rules can be checked against them.
  - Store them in lower case. `in` finds a repeat, and `used[-1][-1]` is the last letter of the last word.
  - Return `word` if `plain in used`, or if `used and plain[0] != used[-1][-1]`.
discussion:
  approach: Compare a lower-case copy but return the original. `used and` protects the first word, which has nothing before it.
  cost: Each word searches all the earlier ones. For a very long game, a set would make that a single step.
  alternative: |
    Use a set for the repeats. Every string starts with the empty string,
    so the first word needs no special case.

    ```python
    def find_foul(words):
        used = set()
        letter = ""
        for word in words:
            plain = word.lower()
            fits = plain.startswith(letter)
            if plain in used or not fits:
                return word
            used.add(plain)
            letter = plain[-1]
    ```
