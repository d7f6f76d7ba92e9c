id: map-and-filter
title: map and filter
xp: 10
introducedConcepts: [builtin:map, builtin:filter]
steps:
  - id: map
    kind: code
    title: Apply it to every item
    body: |
      `map(function, items)` calls a function on each item in turn. Pass the
      function by name, with no brackets.

      Like `zip()`, it hands over its results only when something asks for
      them. Give it to `list()`, `sum()`, `join()` or a `for` loop.
    code: |
      words = "12 7 30".split()
      scores = list(map(int, words))
      print(scores)

      print(sum(map(len, words)))
      print(" + ".join(map(str, scores)))
    expectedOutput: |
      [12, 7, 30]
      5
      12 + 7 + 30

  - id: total-the-line
    kind: quiz
    format: fill-gaps
    title: Total the line
    body: Convert the typed amounts and add them up.
    code: |
      parts = "2.5 4 1.25".split()
      print(____(map(____, parts)))
    answer: [sum, float]
    distractors: [float(), int, list]
    expectedOutput: '7.75'
    explanation: '`map()` makes the calls itself, so `float` has no brackets. `int` would fail on `"2.5"`.'

  - id: dimensions
    kind: exercise
    title: Three numbers, one line
    body: |
      Read the three whole-number sides of a box from one line, and print its
      volume. Use `map()` to convert them. For `2 3 4`, print:

      ```output
      24
      ```
    starterCode: |
      line = input("Sides: ")
    solution: |
      line = input("Sides: ")
      a, b, c = map(int, line.split())
      print(a * b * c)
    otherSolutions:
      - |
        volume = 1
        for side in input().split():
            volume *= int(side)
        print(volume)
    incorrectSolutions:
      - |
        line = input("Sides: ")
        a, b, c = map(int, line)
        print(a * b * c)
    expectedConcepts:
      anyOf: [builtin:map]
      message: That works. Can you convert all three at once, with `map()`?
    tests:
      - stdin: 2 3 4
        expectedStdout: '24'
      - stdin: 10 10 10
        expectedStdout: '1000'
      - stdin: 1 25 3
        expectedStdout: '75'
        hidden: true
    hints:
      - Split the line, then convert every piece.
      - You can unpack a `map()` straight into three variables.
      - Write `a, b, c = map(int, line.split())`.

  - id: filter
    kind: code
    title: Keep the ones that pass
    body: |
      `filter(function, items)` keeps the items for which the function gives a
      true result. It never changes them.

      A comprehension can do either job. Many programmers choose `map()` or
      `filter()` when the function already has a name, and a comprehension
      when it would need a `lambda`.
    code: |
      def is_freezing(temp):
          return temp <= 0

      temps = [3, -2, 0, 8]
      print(list(filter(is_freezing, temps)))
      print(list(map(is_freezing, temps)))
      print([t for t in temps if t <= 0])
    expectedOutput: |
      [-2, 0]
      [False, True, True, False]
      [-2, 0]

  - id: used-up
    kind: code
    title: Good for one trip
    body: |
      `map()` and `filter()` are **lazy**: they work out each result when it
      is asked for, and keep none of them. That saves memory, but after one
      trip there is nothing left.

      > Need the results twice? Store them with `list()` first.
    code: |
      miles = map(int, ["4", "9"])
      print(sum(miles))
      print(sum(miles))
    expectedOutput: |
      13
      0

  - id: second-trip
    kind: quiz
    format: select-line
    title: Where did they go?
    body: This should print the total, and then the highest mark.
    code: |
      typed = ["6", "9", "4"]
      marks = map(int, typed)
      print(sum(marks))
      print(max(marks))
    expectedOutput: |
      19
      9
    actualOutput: |
      19
      ValueError
    corrections:
      - { line: 2, code: 'marks = list(map(int, typed))' }
      - { line: 3, code: 'print(sum(map(int, typed)))' }
      - { line: 4, code: 'print(max(map(int, typed)))' }
    explanation: '`sum()` uses up the map, which leaves nothing for `max()`. A list can be read again and again.'

  - id: survey-ages
    kind: exercise
    title: Tidy the survey
    body: |
      People typed their ages into a form, and some typed nonsense. Write
      `report_ages(answers)`, using `filter()` and `map()`.

      Strip the spaces from each answer. Keep it only if it is all digits, and
      at most 120. For `[" 34", "old", "8 "]`, **print**:

      ```output
      Valid: 2 of 3
      Ages: 8 to 34
      ```

      If none is valid, print only `No ages`.
    starterCode: ''
    solution: |
      def is_age(text):
          if not text.strip().isdigit():
              return False
          return int(text) <= 120

      def report_ages(answers):
          valid = filter(is_age, answers)
          ages = list(map(int, valid))
          if not ages:
              print("No ages")
              return
          total = len(answers)
          print("Valid:", len(ages), "of", total)
          low, high = min(ages), max(ages)
          print("Ages:", low, "to", high)
    otherSolutions:
      - |
        def report_ages(answers):
            texts = map(str.strip, answers)
            ages = sorted(
                int(t) for t in texts
                if t.isdigit() and int(t) < 121)
            if ages:
                print("Valid:", len(ages),
                      "of", len(answers))
                print("Ages:", ages[0],
                      "to", ages[-1])
            else:
                print("No ages")
    incorrectSolutions:
      - |
        def is_age(text):
            if not text.isdigit():
                return False
            return int(text) <= 120

        def report_ages(answers):
            valid = filter(is_age, answers)
            ages = list(map(int, valid))
            if not ages:
                print("No ages")
                return
            total = len(answers)
            print("Valid:", len(ages), "of", total)
            low, high = min(ages), max(ages)
            print("Ages:", low, "to", high)
      - |
        def is_age(text):
            if not text.strip().isdigit():
                return False
            return int(text) <= 120

        def report_ages(answers):
            valid = filter(is_age, answers)
            ages = list(valid)
            if not ages:
                print("No ages")
                return
            total = len(answers)
            print("Valid:", len(ages), "of", total)
            low, high = min(ages), max(ages)
            print("Ages:", low, "to", high)
    expectedConcepts:
      anyOf: [builtin:map, builtin:filter]
      message: That works. Can you use `filter()` and `map()` to pick out and convert the ages?
    tests:
      - testCode: report_ages([" 34", "old", "8 "])
        expectedStdout: |
          Valid: 2 of 3
          Ages: 8 to 34
      - testCode: report_ages(["999", ""])
        expectedStdout: No ages
      - testCode: report_ages(["120", "121", "-4", "0", "7"])
        expectedStdout: |
          Valid: 3 of 5
          Ages: 0 to 120
        hidden: true
      - testCode: report_ages([])
        expectedStdout: No ages
        hidden: true
    hints:
      - Write a helper that says whether one answer is a valid age.
      - Filter with your helper, map with `int`, and keep the results in a list, as you need them more than once.
      - '`list(map(int, filter(is_age, answers)))` gives the ages. Check that there are some before you call `min()`.'

cards:
  - id: map-a-line
    stepId: map
    front: How do you turn `"4 8"` into a list of integers with `map()`?
    back: '`list(map(int, "4 8".split()))`'
  - id: filter-keeps
    stepId: filter
    front: What does `filter(function, items)` give you?
    back: The items for which the function gives a true result, unchanged.
  - id: lazy-results
    stepId: used-up
    front: Why does a second loop over the same `map()` do nothing?
    back: Its results are handed over once and not kept. Use `list()` to store them.
