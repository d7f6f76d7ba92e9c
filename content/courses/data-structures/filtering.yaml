id: filtering
title: Filtering
xp: 10
introducedConcepts: [syntax:comprehension-filter]
steps:
  - id: keep-some-items
    kind: code
    title: Only the ones that matter
    body: |
      A camera has recorded the speed of every car, but only those over 30
      are of interest. Keeping just the items that pass a test is called
      **filtering**.

      Add an `if` at the **end** of a comprehension. An item gets into the
      new list only when the condition is true.

      ```diagram
      kind: cells
      value: speeds
      title: if speed > 30
      indexes: none
      highlight: '[1, 3]'
      dim: '[0, 2]'
      ```
    code: |
      speeds = [28, 41, 30, 36]
      too_fast = [
          speed for speed in speeds
          if speed > 30
      ]
      print(too_fast)
    expectedOutput: |
      [41, 36]

  - id: find-photos
    kind: exercise
    title: Find the photos
    body: |
      `find_photos` is given a list of file names. Add a filter so that it
      returns only those that **end** in `.jpg`, in any mix of capitals and
      small letters. Leave the names themselves as they are.

      `["cv.pdf", "dog.jpg", "SEA.JPG"]` gives `["dog.jpg", "SEA.JPG"]`.
    starterCode: |
      def find_photos(names):
          return [
              name for name in names
              # Add the condition here
          ]
    solution: |
      def find_photos(names):
          return [
              name for name in names
              if name.lower().endswith(".jpg")
          ]
    incorrectSolutions:
      - |
        def find_photos(names):
            return [n for n in names if n.endswith(".jpg")]
      - |
        def find_photos(names):
            return [n for n in names if ".jpg" in n.lower()]
    tests:
      - testCode: |
          print(find_photos([
              "cv.pdf", "dog.jpg", "SEA.JPG"
          ]))
        expectedStdout: "['dog.jpg', 'SEA.JPG']"
      - testCode: print(find_photos(["a.jpg.zip"]))
        expectedStdout: '[]'
      - testCode: print(find_photos(["jpg", "Me.Jpg"]))
        expectedStdout: "['Me.Jpg']"
        hidden: true
    expectedConcepts:
      anyOf: [syntax:comprehension-filter]
      message: That works. Can you write it as a comprehension with an `if` at the end?
    hints:
      - Test a lower-case version of the name, but keep the original.
      - The string method `endswith()` checks the end of some text.
      - Replace the comment with `if name.lower().endswith(...)`.

  - id: filter-then-change
    kind: code
    title: Filter and change together
    body: |
      The expression at the front still works. For each item, Python runs
      the `if` **first**, and works out the expression only for the items
      that pass.

      Here that matters. `int("ten")` would stop the program, but the
      filter never lets `"ten"` get that far.
    code: |
      replies = ["4", "ten", "", "25"]
      numbers = [
          int(reply)
          for reply in replies
          if reply.isdigit()
      ]
      print(numbers)
    expectedOutput: |
      [4, 25]

  - id: test-comes-first
    kind: quiz
    title: Double points
    body: A shop gives double loyalty points, but not on every purchase. What does this print?
    code: |
      spent = [3, 5, 8]
      print([
          n * 2 for n in spent if n > 5
      ])
    isOutputPrediction: true
    choices:
      - '[6, 10, 16]'
      - '[16]'
      - '[3, 5, 16]'
      - '[10, 16]'
    correctIndex: 1
    explanation: Only 8 passes `n > 5`, and then it is doubled. The other two are left out altogether.
    choiceExplanations:
      - The condition tests `n` itself, before any doubling.
      - ''
      - What happens to an item that fails the filter?
      - The test is `n > 5`, and 5 is not greater than 5.

  - id: choose-not-filter
    kind: text
    title: Drop it, or replace it?
    body: |
      Sometimes you want to keep every item, but treat some differently.
      That isn't a filter. Use a conditional expression,
      `a if condition else b`, and put it at the **front**.

      ```python
      marks = [72, 35, 50]
      print([
          "pass" if mark >= 40 else "fail"
          for mark in marks
      ])
      ```

      ```output
      ['pass', 'fail', 'pass']
      ```

      An `if` at the front chooses a value, and needs an `else`. An `if` at
      the end drops items, and never has one.

  - id: replace-negatives
    kind: quiz
    format: order-lines
    title: Keep every day
    body: Rainfall can't be negative. Keep all three days, but turn a faulty reading into 0.
    leadingCode: |
      rain = [4, -9, 2]
      print([
    code: |2
          n
          if n > 0
          else 0
          for n in rain
    trailingCode: |
      ])
    expectedOutput: '[4, 0, 2]'
    explanation: To choose a value for every item, the `if` and its `else` go before the `for`. An `if` after the `for` would drop items.

  - id: remove-while-looping
    kind: exercise
    title: The blank that got away
    body: |
      This should return a survey's answers without the empty strings:
      `["ok", "", "", "fun"]` should give `["ok", "fun"]`. But one blank
      survives.

      Removing an item from a list **while looping over it** moves the later
      items along, so the loop skips one. It's safer to build a new list of
      the items to keep. Rewrite the function's body with a filter.
    starterCode: |
      def drop_blanks(answers):
          for answer in answers:
              if answer == "":
                  answers.remove(answer)
          return answers
    solution: |
      def drop_blanks(answers):
          return [
              answer for answer in answers
              if answer != ""
          ]
    incorrectSolutions:
      - |
        def drop_blanks(answers):
            return [text for text in answers if text == ""]
    tests:
      - testCode: |
          answers = ["ok", "", "", "fun"]
          print(drop_blanks(answers))
        expectedStdout: "['ok', 'fun']"
      - testCode: print(drop_blanks(["", "", ""]))
        expectedStdout: '[]'
      - testCode: print(drop_blanks(["0", "", "0"]))
        expectedStdout: "['0', '0']"
        hidden: true
    expectedConcepts:
      anyOf: [syntax:comprehension-filter]
      message: That works. Can you write it as a comprehension with an `if` at the end?
    hints:
      - Turn the question round. Which answers do you want to keep?
      - One `return` with a comprehension can replace all four lines of the body.
      - Write `return [answer for answer in answers if answer != ...]`.

  - id: within-budget
    kind: exercise
    title: What can I afford?
    body: |
      `menu` is a dictionary of dishes and their prices. Write
      `find_dishes(menu, budget)`, which returns a list of the dishes that
      cost **no more than** `budget`, in menu order.

      With `{"pho": 9, "bao": 4, "duck": 15}` and a budget of `9`, it
      returns `["pho", "bao"]`.
    starterCode: |
      def find_dishes(menu, budget):
          # Return a list of dish names
    solution: |
      def find_dishes(menu, budget):
          return [
              dish
              for dish, cost in menu.items()
              if cost <= budget
          ]
    incorrectSolutions:
      - |
        def find_dishes(menu, budget):
            return [dish for dish in menu if menu[dish] < budget]
    tests:
      - testCode: |
          menu = {
              "pho": 9, "bao": 4, "duck": 15
          }
          print(find_dishes(menu, 9))
        expectedStdout: "['pho', 'bao']"
      - testCode: |
          print(find_dishes({"pie": 6}, 5))
        expectedStdout: '[]'
      - testCode: |
          menu = {"tea": 2, "water": 0}
          print(find_dishes(menu, 0))
        expectedStdout: "['water']"
        hidden: true
    expectedConcepts:
      anyOf: [syntax:comprehension-filter]
      message: That works. Can you write it as a comprehension with an `if` at the end?
    hints:
      - Filter by the price, but put the dish's name in the list.
      - A comprehension can unpack, just as a loop can, with `for dish, cost in menu.items()`.
      - Return `[dish for dish, cost in menu.items() if ...]`.

cards:
  - id: write-filter
    stepId: keep-some-items
    front: Which list comprehension keeps only the numbers above 30 from `speeds`?
    back: '`[n for n in speeds if n > 30]`'
  - id: filter-first
    stepId: filter-then-change
    front: In `[int(s) for s in texts if s.isdigit()]`, which runs first for each item, the `if` or `int(s)`?
    back: The `if`. The expression is worked out only for the items that pass.
  - id: if-else-position
    stepId: choose-not-filter
    front: In a comprehension, where does an `if` with an `else` go?
    back: At the front, before the `for`, as in `[n if n > 0 else 0 for n in rain]`.
  - id: remove-in-loop
    stepId: remove-while-looping
    front: What goes wrong if you remove items from a list while looping over it?
    back: The later items move along, so the loop skips some. Build a new, filtered list instead.
