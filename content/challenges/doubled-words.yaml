id: doubled-words
title: Doubled words
track: everyday
topic: Text
difficulty: medium
lessonIds: [split-and-join, line-by-line]
body: |
  Write a program that proofreads `draft.txt`. Report each word that
  repeats the word just before it, even across line breaks and blank
  lines.

  Words are separated by spaces. Ignore case. Punctuation from `.,!?` at
  the end of the **second** word is ignored, but after the first it
  makes the repeat fine, as in `very, very`.

  Print the second word's line number, from 1, and the word in lower
  case without that punctuation. With no repeats, print `All clear`. The
  sample `draft.txt` gives:

  ```output
  Line 2: the
  Line 3: soon
  ```
inputFiles:
  draft.txt: |
    Thank you for the
    the lovely flowers.
    See you soon soon!
starterCode: ''
solution: |
  previous = None
  found = False
  with open("draft.txt") as file:
      for number, line in enumerate(file, 1):
          for word in line.lower().split():
              bare = word.rstrip(".,!?")
              if bare == previous:
                  print(f"Line {number}: {bare}")
                  found = True
              previous = word
  if not found:
      print("All clear")
incorrectSolutions:
  - |
    previous = None
    found = False
    with open("draft.txt") as file:
        for number, line in enumerate(file, 1):
            for word in line.lower().split():
                bare = word.rstrip(".,!?")
                if bare == previous:
                    print(f"Line {number}: {bare}")
                    found = True
                previous = bare
    if not found:
        print("All clear")
tests:
  - expectedStdout: |
      Line 2: the
      Line 3: soon
  - inputFiles:
      draft.txt: |
        It was very, very good.
        Good for the theatre.
    expectedStdout: All clear
  - inputFiles:
      draft.txt: |
        We we WE won
    expectedStdout: |
      Line 1: we
      Line 1: we
  - inputFiles:
      draft.txt: |
        Is it

        It? Yes yes, it is is...
    expectedStdout: |
      Line 3: it
      Line 3: yes
      Line 3: is
    hidden: true
  - inputFiles:
      draft.txt: ''
    expectedStdout: All clear
    hidden: true
hints:
  - Remember the previous word, and do not forget it when a new line starts.
  - '`enumerate(file, 1)` numbers the lines, and `rstrip(".,!?")` takes punctuation off a word''s end.'
  - Compare `word.rstrip(".,!?")` with `previous`, then store the word **with** its punctuation as `previous`.
discussion:
  approach: The previous word lives outside both loops, so it survives line breaks. It keeps its punctuation, so a word that ends a phrase can never match the next one.
  cost: The file is read once, a line at a time, so even a novel needs very little memory.
  alternative: |
    List every word with its line number, and let `pairwise` supply the
    neighbours.

    ```python
    from itertools import pairwise

    with open("draft.txt") as file:
        words = [
            (n, word)
            for n, line in enumerate(file, 1)
            for word in line.lower().split()]
    report = [
        f"Line {n}: {a}"
        for (_, a), (n, b) in pairwise(words)
        if a == b.rstrip(".,!?")]
    print("\n".join(report) or "All clear")
    ```
