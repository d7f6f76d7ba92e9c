id: list-comprehensions
title: List comprehensions
xp: 10
introducedConcepts: [syntax:list-comprehension]
steps:
  - id: a-familiar-loop
    kind: text
    title: You've written this before
    body: |
      Start with an empty list, loop, and append something for each item:

      ```python
      weeks = [1, 2, 6]
      days = []
      for n in weeks:
          days.append(n * 7)
      print(days)
      ```

      ```output
      [7, 14, 42]
      ```

      Only two parts of that are interesting: `n * 7` and `for n in weeks`.
      The pattern is so common that Python lets you write just those.

      ```diagram
      kind: table
      loop: [n, n * 7, days]
      ```

  - id: one-line
    kind: code
    title: Three lines in one
    body: |
      This is a **list comprehension**. Read it aloud as "`n * 7`, for each
      `n` in `weeks`".

      First comes the expression that works out each new
      item. Then comes the `for`, with no colon. The square brackets
      collect the results in a new list, and the old list doesn't change.

      > Tap Try it, and change the expression to turn the weeks into hours.
    code: |
      weeks = [1, 2, 6]
      days = [n * 7 for n in weeks]
      print(days)
    expectedOutput: |
      [7, 14, 42]

  - id: word-lengths
    kind: quiz
    title: A crossword clue
    body: What does this print?
    code: |
      words = ["ice", "cream"]
      print([len(word) for word in words])
    isOutputPrediction: true
    choices: ['[2, 2]', '[8]', '[3, 5]', "['ice', 'cream']"]
    correctIndex: 2
    explanation: '`len(word)` is worked out once for each word, and each result becomes an item of the new list.'
    choiceExplanations:
      - The expression measures `word`, not `words`.
      - Two items go in, so two come out. Nothing is added up.
      - ''
      - The new list holds the results of the expression before `for`.

  - id: tidy-names
    kind: exercise
    title: Tidy the sign-up sheet
    body: |
      This comprehension only copies the names. Change its expression so
      that each name loses the spaces at either end, and each word has one
      capital, at its start.

      `[" amir ", "MEI LIN"]` should give `["Amir", "Mei Lin"]`.

      > Inside brackets, you can spread code over several lines. That's handy on a phone.
    starterCode: |
      def clean_names(names):
          return [
              name
              for name in names
          ]
    solution: |
      def clean_names(names):
          return [
              name.strip().title()
              for name in names
          ]
    incorrectSolutions:
      - |
        def clean_names(names):
            return [name.title() for name in names]
      - |
        def clean_names(names):
            return [name.strip().capitalize() for name in names]
    tests:
      - testCode: |
          names = [" amir ", "MEI LIN"]
          print(clean_names(names))
        expectedStdout: "['Amir', 'Mei Lin']"
      - testCode: print(clean_names(["oLGA  "]))
        expectedStdout: "['Olga']"
      - testCode: print(clean_names([]))
        expectedStdout: '[]'
        hidden: true
    expectedConcepts:
      anyOf: [syntax:list-comprehension]
      message: That works. Can you write it as a list comprehension too?
    hints:
      - Line 3 says what each new item will be. How would you tidy just one name?
      - '`strip()` trims the spaces, and `title()` fixes the capitals.'
      - On line 3, call one after the other, starting with `name.strip()`.

  - id: text-to-numbers
    kind: code
    title: A line of numbers
    body: |
      The part after `in` can be anything that you can loop over: a range,
      a string, or the list that `split()` has just made.

      That gives you a neat way to read several numbers from one line.
      Split the text, and convert each piece.
    code: |
      parts = input("Bags (kg): ").split()
      bags = [int(part) for part in parts]
      print(parts)
      print(bags)
      print("Total:", sum(bags))
    stdin: 18 7 21
    expectedOutput: |
      Bags (kg): 18 7 21
      ['18', '7', '21']
      [18, 7, 21]
      Total: 46

  - id: pick-the-comprehension
    kind: quiz
    format: fill-gaps
    title: Build the comprehension
    body: Add 3 to each cost, for postage.
    code: |
      costs = [10, 25]
      print([
          ____ for ____ in ____
      ])
    answer: [n + 3, n, costs]
    distractors: [costs + 3, '3']
    expectedOutput: '[13, 28]'
    explanation: The expression for each new item comes first. After it comes an ordinary `for`, with no colon.

  - id: seat-labels
    kind: exercise
    title: Label the seats
    body: |
      A village hall needs labels for each row of seats. Write
      `make_labels(row, count)`, which returns a list of `count` labels,
      numbered from 1. Try it with a comprehension.

      `make_labels("B", 3)` returns `["B1", "B2", "B3"]`.
    starterCode: ''
    solution: |
      def make_labels(row, count):
          return [
              f"{row}{n}"
              for n in range(1, count + 1)
          ]
    incorrectSolutions:
      - |
        def make_labels(row, count):
            return [f"{row}{n}" for n in range(count)]
      - |
        def make_labels(row, count):
            return [f"{row}{n}" for n in range(1, count)]
    tests:
      - testCode: print(make_labels("B", 3))
        expectedStdout: "['B1', 'B2', 'B3']"
      - testCode: print(make_labels("K", 1))
        expectedStdout: "['K1']"
      - testCode: print(make_labels("AA", 4))
        expectedStdout: "['AA1', 'AA2', 'AA3', 'AA4']"
        hidden: true
    expectedConcepts:
      anyOf: [syntax:list-comprehension]
      message: That works. Can you write it as a list comprehension too?
    hints:
      - Loop over the seat numbers, and make one string from each.
      - '`range(1, count + 1)` gives the numbers, and `f"{row}{n}"` makes a label.'
      - Inside the function, `return [f"{row}{n}" for n in ...]`.

cards:
  - id: write-comprehension
    stepId: one-line
    front: Which list comprehension doubles every number in `amounts`?
    back: '`[n * 2 for n in amounts]`'
  - id: new-list
    stepId: one-line
    front: Does `[n + 1 for n in ages]` change the list `ages`?
    back: No. A comprehension builds a new list.
  - id: numbers-from-text
    stepId: text-to-numbers
    front: '`line` is `"4 8 15"`. How do you turn it into a list of whole numbers?'
    back: '`[int(part) for part in line.split()]`'
