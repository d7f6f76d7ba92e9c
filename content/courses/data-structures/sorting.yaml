id: sorting
title: Sorting
xp: 10
introducedConcepts: [builtin:sorted, builtin:reversed, method:sort, method:reverse]
steps:
  - id: sorted-copy
    kind: code
    title: Cheapest first
    body: |
      Three firms have quoted for a house move. `sorted()` returns a **new**
      list with the items in order, smallest first, and leaves the
      original as it was.

      Add `reverse=True` to get the largest first.
    code: |
      quotes = [240, 95, 180]
      print(sorted(quotes))
      print(sorted(quotes, reverse=True))
      print(quotes)
    expectedOutput: |
      [95, 180, 240]
      [240, 180, 95]
      [240, 95, 180]

  - id: sort-in-place
    kind: code
    title: Or change the list itself
    body: |
      If you won't need the old order again, the method `sort()` sorts the
      list in place. Like `append()`, it returns `None`.

      Another pair flips a list end to end without comparing anything.
      The method `reverse()` does it in place. `reversed()` leaves the
      list alone and hands the items, last first, to a loop or to
      `list()`.
    code: |
      years = [2019, 2030, 1998]
      print(list(reversed(years)))

      years.sort()
      print(years)
      years.reverse()
      print(years)
    expectedOutput: |
      [1998, 2030, 2019]
      [1998, 2019, 2030]
      [2030, 2019, 1998]

  - id: result-not-kept
    kind: quiz
    title: Sorted, or not?
    body: |
      What does this print?
    code: |
      ages = [41, 8, 19]
      sorted(ages)
      print(ages)
    isOutputPrediction: true
    choices: ['[8, 19, 41]', '[41, 8, 19]', '[41, 19, 8]', 'None']
    correctIndex: 1
    explanation: Line 2 made a sorted list, but nothing stored it. Write `ages = sorted(ages)` or `ages.sort()`.
    choiceExplanations:
      - '`sorted()` does build that list. Where does line 2 keep it?'
      - ''
      - Largest first would need `reverse=True`.
      - Nothing new is assigned to `ages`, so it is still a list.

  - id: newest-first
    kind: quiz
    format: order-lines
    title: Sort, then flip
    body: Show the three years with the latest first.
    leadingCode: |
      years = [2021, 2008]
    code: |
      years.append(2015)
      years.sort()
      years.reverse()
      print(years)
    expectedOutput: '[2021, 2015, 2008]'
    explanation: Each method changes the list as it is at that moment. A list doesn't stay sorted when you append, and `reverse()` only flips it.

  - id: top-three
    kind: exercise
    title: The high-score table
    body: |
      Write `get_top_three(scores)`. It returns a list of the three
      highest scores, highest first, or all of them if there are fewer.
      The original list must **not** change.

      `get_top_three([40, 90, 10, 70])` returns `[90, 70, 40]`.
    starterCode: |
      def get_top_three(scores):
          # Do not modify scores
    solution: |
      def get_top_three(scores):
          ranked = sorted(
              scores, reverse=True
          )
          return ranked[:3]
    incorrectSolutions:
      - |
        def get_top_three(scores):
            scores.sort(reverse=True)
            return scores[:3]
      - |
        def get_top_three(scores):
            return sorted(scores)[-3:]
    tests:
      - testCode: |
          scores = [40, 90, 10, 70]
          print(get_top_three(scores))
          print(scores)
        expectedStdout: "[90, 70, 40]\n[40, 90, 10, 70]"
      - testCode: print(get_top_three([5, 8]))
        expectedStdout: '[8, 5]'
      - testCode: print(get_top_three([7, 2, 7, 9]))
        expectedStdout: '[9, 7, 7]'
        hidden: true
    expectedConcepts:
      anyOf: [builtin:sorted, method:sort]
      message: That works. Can you do it with `sorted()` too?
    hints:
      - Make a new list with the largest first, then keep only the front of it.
      - '`sorted(scores, reverse=True)` leaves `scores` alone.'
      - Store that in `ranked`, then return the slice `ranked[:...]`.

  - id: sort-with-key
    kind: code
    title: Sort by your own rule
    body: |
      Strings sort alphabetically, with one surprise: the capitals A to Z
      all come before the small letters.

      To choose your own order, pass a function as `key`. Python calls it
      on each item and sorts by the results. The items themselves don't
      change. Give the function's name with no brackets after it, or write
      a `lambda`.

      ```diagram
      kind: table
      value: '[(herb, len(herb)) for herb in sorted(herbs, key=len)]'
      columns: [item, len(item)]
      highlightColumns: [1]
      caption: With key=len, the lengths decide the order.
      ```

      > `min()` and `max()` accept `key` too. `max(herbs, key=len)` finds the longest name.
    code: |
      def make_lower(text):
          return text.lower()

      herbs = ["parsley", "Thyme", "dill"]
      print(sorted(herbs))
      print(sorted(herbs, key=make_lower))
      print(sorted(herbs, key=len))
    expectedOutput: |
      ['Thyme', 'dill', 'parsley']
      ['dill', 'parsley', 'Thyme']
      ['dill', 'Thyme', 'parsley']

  - id: shortest-first
    kind: quiz
    format: fill-gaps
    title: Shortest first
    code: |
      words = ["hen", "sheep", "ox"]
      words.sort(____=____)
      print(words)
    answer: [key, len]
    distractors: [len(), len(words), reverse]
    expectedOutput: "['ox', 'hen', 'sheep']"
    explanation: '`key` takes the function itself, with no brackets. Python calls it on each word and sorts by the results.'

  - id: house-numbers
    kind: exercise
    title: The muddled post round
    body: |
      These house numbers are **strings**, and strings are compared one
      character at a time. So `"10"` comes before `"9"`, and the post goes
      up and down the street.

      Fix `sort_houses` so that it returns them in number order, still as
      strings. For `["10", "9", "2"]`, it should return `["2", "9", "10"]`.
    starterCode: |
      def sort_houses(houses):
          return sorted(houses)
    solution: |
      def sort_houses(houses):
          return sorted(houses, key=int)
    incorrectSolutions:
      - |
        def sort_houses(houses):
            return sorted(houses, key=len)
      - |
        def sort_houses(houses):
            return houses.sort(key=int)
    tests:
      - testCode: print(sort_houses(["10", "9", "2"]))
        expectedStdout: "['2', '9', '10']"
      - testCode: print(sort_houses(["21", "100"]))
        expectedStdout: "['21', '100']"
      - testCode: |
          houses = ["31", "4", "30", "112"]
          print(sort_houses(houses))
        expectedStdout: "['4', '30', '31', '112']"
        hidden: true
    expectedConcepts:
      anyOf: [syntax:keyword-argument]
      message: That works. Can you do it by giving `sorted()` a `key`?
    hints:
      - Sort by what each string would be as a number.
      - Which function turns `"10"` into `10`? Pass that one as the `key`.
      - Write `sorted(houses, key=...)`, with `int` in the gap and no brackets after it.

cards:
  - id: sort-or-sorted
    stepId: sort-in-place
    front: How does `sorted(items)` differ from `items.sort()`?
    back: '`sorted(items)` returns a new list. `items.sort()` changes the list itself and returns `None`.'
  - id: largest-first
    stepId: sorted-copy
    front: How do you make `sorted()` put the largest item first?
    back: '`sorted(items, reverse=True)`'
  - id: key-function
    stepId: sort-with-key
    front: How do you sort the list `words` by length?
    back: '`sorted(words, key=len)`. Python calls the `key` function on each item and sorts by the results.'
