id: quick-search-match
title: Type a few letters
track: interview
topic: Two pointers
difficulty: easy
lessonIds: [looping-over-text, return-values, two-pointers]
body: |
  A journey planner lets you find a station by typing just a few of its
  letters. Return `True` if all the characters of `typed` appear in
  `name` in the same order, with or without gaps between them, and
  `False` if not.

  Ignore case. Each character of the name can be used only once, and
  typing nothing matches every name.

  `"pdn"` matches `"Paddington"`, but `"ndp"` does not.
starterCode: |
  def is_match(typed, name):
solution: |
  def is_match(typed, name):
      typed = typed.lower()
      index = 0
      for letter in name.lower():
          if index == len(typed):
              break
          if letter == typed[index]:
              index += 1
      return index == len(typed)
incorrectSolutions:
  - |
    def is_match(typed, name):
        for letter in typed.lower():
            if letter not in name.lower():
                return False
        return True
tests:
  - testCode: |
      print(is_match("pdn", "Paddington"))
      print(is_match("ndp", "Paddington"))
    expectedStdout: |
      True
      False
  - testCode: print(is_match("YK", "York"))
    expectedStdout: 'True'
  - testCode: print(is_match("baa", "Bath"))
    expectedStdout: 'False'
  - testCode: print(is_match("", "Leeds"))
    expectedStdout: 'True'
    hidden: true
  - testCode: print(is_match("a", ""))
    expectedStdout: 'False'
    hidden: true
  - testCode: print(is_match("leeds", "Leeds"))
    expectedStdout: 'True'
    hidden: true
  - testCode: print(is_match("hullo", "Hull"))
    expectedStdout: 'False'
    hidden: true
  - testCode: print(is_match("tn", "Taunton"))
    expectedStdout: 'True'
    hidden: true
hints:
  - Read the name from left to right, and keep track of which typed letter you are waiting for.
  - Keep an `index` into `typed`. It moves on only when the name's letter matches.
  - 'Write `if letter == typed[index]: index += 1`, and stop once `index` reaches `len(typed)`.'
discussion:
  approach: 'Two positions move forwards at different speeds: one through the name on every step, and one through the typed text on each match. This is called **two pointers**. Taking the earliest match is always safe, as it leaves the most of the name for the remaining letters.'
  cost: The name is read once, so a name twice as long takes twice the time, written O(n).
  alternative: |
    `find` accepts an index to start from, so it can jump straight to each
    next letter.

    ```python
    def is_match(typed, name):
        name = name.lower()
        index = -1
        for letter in typed.lower():
            index = name.find(letter, index + 1)
            if index == -1:
                return False
        return True
    ```
