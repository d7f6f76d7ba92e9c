id: subtitle-errors
title: Score the subtitles
track: interview
topic: Dynamic programming
difficulty: hard
lessonIds: [looping-with-enumerate, split-and-join, dynamic-programming]
body: |
  Automatic subtitles are scored by comparing the text `heard` with the
  text `spoken`. Return the fewest corrections that turn one into the
  other. A correction adds one word, removes one word or replaces one
  word.

  Words are separated by spaces, case does not matter, and either text
  may be empty.

  If `"we need for candles now"` was heard and `"We need four candles"`
  was spoken, the answer is `2`: replace one word and remove another.

  Each text can have 150 words, so trying every series of corrections is
  too slow.
starterCode: |
  def count_errors(heard, spoken):
solution: |
  def count_errors(heard, spoken):
      source = heard.lower().split()
      target = spoken.lower().split()
      # row[j] is the distance to target[:j].
      row = list(range(len(target) + 1))
      for word in source:
          previous = row
          row = [previous[0] + 1]
          for j, expected in enumerate(target):
              replace = previous[j]
              if word != expected:
                  replace += 1
              remove = previous[j + 1] + 1
              add = row[j] + 1
              best = min(replace, remove, add)
              row.append(best)
      return row[-1]
slowSolution: |
  def count_edits(source, target):
      if not source or not target:
          return len(source) + len(target)
      if source[0] == target[0]:
          return count_edits(source[1:], target[1:])
      return 1 + min(
          count_edits(source[1:], target[1:]),
          count_edits(source[1:], target),
          count_edits(source, target[1:]),
      )

  def count_errors(heard, spoken):
      source = heard.lower().split()
      return count_edits(source, spoken.lower().split())
incorrectSolutions:
  - |
    from itertools import zip_longest

    def count_errors(heard, spoken):
        source = heard.lower().split()
        pairs = zip_longest(source, spoken.lower().split())
        return sum(left != right for left, right in pairs)
tests:
  - testCode: |
      heard = "we need for candles now"
      spoken = "We need four candles"
      print(count_errors(heard, spoken))
    expectedStdout: '2'
  - testCode: |
      heard = "mind gap please"
      spoken = "mind the gap please"
      print(count_errors(heard, spoken))
    expectedStdout: '1'
  - testCode: |
      heard = "GOOD  evening"
      print(count_errors(heard, "good evening"))
    expectedStdout: '0'
  - testCode: print(count_errors("", "is this on"))
    expectedStdout: '3'
    hidden: true
  - testCode: print(count_errors("um er", ""))
    expectedStdout: '2'
    hidden: true
  - testCode: print(count_errors("", ""))
    expectedStdout: '0'
    hidden: true
  - testCode: |
      heard = "so it is very cold"
      spoken = "it is cold out"
      print(count_errors(heard, spoken))
    expectedStdout: '3'
    hidden: true
  - testCode: print(count_errors("you are", "are you"))
    expectedStdout: '2'
    hidden: true
  - testCode: print(count_errors("no no no", "no"))
    expectedStdout: '2'
    hidden: true
  - testCode: |
      heard = "wreck a beach " * 50
      spoken = "recognise a speech " * 50
      print(count_errors(heard, spoken))
    expectedStdout: '100'
    timeoutExplanation: Three choices at every wrong word make trillions of series. Store the answer for each pair of positions, of which there are only about 23,000.
hints:
  - Imagine a table whose cell `(i, j)` holds the fewest corrections from the first `i` heard words to the first `j` spoken words.
  - 'The top row and the left column count 0, 1, 2 and so on. Every other cell follows from three neighbours: above, left and diagonally above left.'
  - Take the least of above plus 1, left plus 1, and the diagonal plus 1. The diagonal costs nothing extra when the two words match.
discussion:
  approach: The last step is always a removal, an addition, or lining up two words, which is free if they match. Each leaves a smaller problem whose answer is already in the table, and only the previous row is needed. The result is called the **edit distance**, and spelling checkers use it on letters.
  cost: One step for each pair of words. With n heard and m spoken, that is n times m steps, written O(nm).
  alternative: |
    The same three choices can be written as recursion, with
    `functools.cache` as the table. It reads well, but a very long text
    would nest too many calls.

    ```python
    from functools import cache

    def count_errors(heard, spoken):
        source = heard.lower().split()
        target = spoken.lower().split()

        @cache
        def count_edits(i, j):
            if i == 0 or j == 0:
                return i + j
            if source[i - 1] == target[j - 1]:
                return count_edits(i - 1, j - 1)
            return 1 + min(
                count_edits(i - 1, j - 1),
                count_edits(i - 1, j),
                count_edits(i, j - 1),
            )

        return count_edits(len(source), len(target))
    ```
