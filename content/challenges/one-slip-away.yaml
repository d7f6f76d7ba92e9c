id: one-slip-away
title: Did you mean...?
track: interview
topic: Two pointers
difficulty: medium
lessonIds: [while-loops, return-values, two-pointers]
body: |
  A search box suggests `word` when `typed` is exactly one slip away
  from it. A slip is one of these:

  - one extra letter
  - one missing letter
  - one wrong letter
  - two neighbouring letters swapped

  Return `"extra"`, `"missing"`, `"wrong"` or `"swapped"`. Return `None`
  if the texts are equal or no single slip explains the difference. Both
  are in lower case and may be empty.

  Typing `"tabel"` for `"table"` gives `"swapped"`.
starterCode: |
  def name_slip(typed, word):
solution: |
  def name_slip(typed, word):
      if typed == word:
          return None
      limit = min(len(typed), len(word))
      i = 0
      while i < limit and typed[i] == word[i]:
          i += 1
      if typed[i + 1:] == word[i:]:
          return "extra"
      if typed[i:] == word[i + 1:]:
          return "missing"
      if typed[i + 1:] == word[i + 1:]:
          return "wrong"
      pair = typed[i:i + 2]
      if pair[::-1] + typed[i + 2:] == word[i:]:
          return "swapped"
      return None
incorrectSolutions:
  - |
    def name_slip(typed, word):
        if typed == word:
            return None
        limit = min(len(typed), len(word))
        i = 0
        while i < limit and typed[i] == word[i]:
            i += 1
        if typed[i + 1:] == word[i:]:
            return "extra"
        if typed[i:] == word[i + 1:]:
            return "missing"
        if typed[i + 1:] == word[i + 1:]:
            return "wrong"
        pair = typed[i:i + 2]
        if sorted(typed) == sorted(word):
            return "swapped"
        return None
tests:
  - testCode: print(name_slip("tabel", "table"))
    expectedStdout: swapped
  - testCode: print(name_slip("lammp", "lamp"))
    expectedStdout: extra
  - testCode: print(name_slip("char", "chair"))
    expectedStdout: missing
  - testCode: print(name_slip("sofa", "soda"))
    expectedStdout: wrong
    hidden: true
  - testCode: print(name_slip("desk", "desk"))
    expectedStdout: None
    hidden: true
  - testCode: print(name_slip("pot", "top"))
    expectedStdout: None
    hidden: true
  - testCode: print(name_slip("", "a"))
    expectedStdout: missing
    hidden: true
  - testCode: print(name_slip("beds", "bed"))
    expectedStdout: extra
    hidden: true
  - testCode: print(name_slip("hself", "shelf"))
    expectedStdout: swapped
    hidden: true
  - testCode: print(name_slip("hsell", "shelf"))
    expectedStdout: None
    hidden: true
  - testCode: print(name_slip("rug", "rugby"))
    expectedStdout: None
    hidden: true
  - testCode: print(name_slip("mug", "mud"))
    expectedStdout: wrong
    hidden: true
hints:
  - Everything before the first difference is fine, so find that index first.
  - Each kind of slip says how far to step in each text to get past it. After that, the rest must be equal.
  - With the first difference at `i`, an extra letter means `typed[i + 1:] == word[i:]`. The other three are similar.
discussion:
  approach: 'Move through both texts together until they disagree. Then try each explanation: step over a letter in one text, in the other or in both, or turn two letters round, and see whether the rest lines up.'
  cost: The texts are read a handful of times at most, so the time grows in step with their length, written O(n).
  alternative: |
    Trim what matches from the front and from the back. What remains is
    the slip itself, and its size tells you its kind.

    ```python
    def name_slip(typed, word):
        while typed and typed[:1] == word[:1]:
            typed, word = typed[1:], word[1:]
        while typed and typed[-1:] == word[-1:]:
            typed, word = typed[:-1], word[:-1]
        if len(word) == 2 and typed == word[::-1]:
            return "swapped"
        return {
            (1, 0): "extra",
            (0, 1): "missing",
            (1, 1): "wrong",
        }.get((len(typed), len(word)))
    ```
