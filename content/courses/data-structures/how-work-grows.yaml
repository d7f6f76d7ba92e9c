id: how-work-grows
title: How work grows
xp: 10
steps:
  - id: count-the-steps
    kind: code
    title: Count the steps
    body: |
      A program that is instant with ten customers can take hours with a
      million. To see that coming, count its steps as the input grows.

      One loop visits each item once. A loop inside a loop visits every item
      **for every item**. Watch what ten times the data does to each.
    code: |
      for size in [10, 100]:
          single = 0
          nested = 0
          for first in range(size):
              single += 1
              for second in range(size):
                  nested += 1
          print(size, "items")
          print("  one loop:", single)
          print("  nested:", nested)
    expectedOutput: |
      10 items
        one loop: 10
        nested: 100
      100 items
        one loop: 100
        nested: 10000

  - id: big-o
    kind: text
    title: A name for each shape
    body: |
      An **algorithm** is a plan for solving a problem. **Big O** notation
      says how its work grows with `n`, the number of items.

      - **O(1)**: the same work at any size. Reading `prices[5]`, or `in` on a
        set or dictionary.
      - **O(n)**: twice the items, twice the work. One loop, `sum()`,
        `list.count()`, or `in` on a list.
      - **O(n²)**: twice the items, four times the work. A loop over the items
        inside another.

      ```diagram
      kind: table
      code: sizes = [10, 100, 1000]
      value: '[(n, 1, n, f"{n * n:,}") for n in sizes]'
      columns: [Items, O(1), O(n), O(n²)]
      hasQuotes: false
      highlightColumns: [3]
      ```

      > Loops can hide. `in` on a list is one short line, but it checks item
      > after item.

  - id: ten-times-the-orders
    kind: quiz
    title: How long will it take?
    body: |
      With 1,000 orders in the list, this takes one second. Roughly how long
      will it take with 10,000?
    code: |
      for order in orders:
          if orders.count(order) > 1:
              print("Repeated:", order)
    choices:
      - 1 second
      - 10 seconds
      - 100 seconds
      - 1,000 seconds
    correctIndex: 2
    explanation: '`count()` is a hidden loop. It runs ten times as often, through a list that is ten times as long.'
    choiceExplanations:
      - More orders mean more trips round the loop.
      - That would be true of one loop. How does `count()` get its answer?
      - ''
      - That would take three loops, one inside another.

  - id: remember-as-you-go
    kind: quiz
    format: fill-gaps
    title: One pass is enough
    body: Print each ticket that has been seen before, without searching the list.
    code: |
      seen = ____
      for ticket in [7, 3, 7, 9, 3]:
          if ticket in ____:
              print(ticket)
          seen.____(ticket)
    answer: [set(), seen, add]
    distractors: ['{}', ticket, append]
    expectedOutput: |
      7
      3
    explanation: A set answers `in` in about one step, so the whole job is O(n).

  - id: above-average
    kind: exercise
    title: Work it out once
    body: |
      This should list the sales that are above the average. It adds up the
      whole list again for every sale, which is O(n²). It also lets in sales
      that only equal the average.

      Fix both faults. `[2, 4, 6]` gives `[6]`. There is always at least one
      sale.
    starterCode: |
      def list_best(sales):
          best = []
          for sale in sales:
              mean = sum(sales) / len(sales)
              if sale >= mean:
                  best.append(sale)
          return best
    solution: |
      def list_best(sales):
          best = []
          mean = sum(sales) / len(sales)
          for sale in sales:
              if sale > mean:
                  best.append(sale)
          return best
    otherSolutions:
      - |
        def list_best(sales):
            total = sum(sales)
            return [s for s in sales
                    if s * len(sales) > total]
    incorrectSolutions:
      - |
        def list_best(sales):
            best = []
            mean = sum(sales) / len(sales)
            for sale in sales:
                if sale >= mean:
                    best.append(sale)
            return best
    tests:
      - testCode: print(list_best([2, 4, 6]))
        expectedStdout: '[6]'
      - testCode: print(list_best([9, 1, 8, 2]))
        expectedStdout: '[9, 8]'
      - testCode: print(list_best([5]))
        expectedStdout: '[]'
        hidden: true
      - testCode: print(list_best([1.25, 1.75]))
        expectedStdout: '[1.75]'
        hidden: true
      - testCode: |
          sales = list(range(100_000))
          print(len(list_best(sales)))
        expectedStdout: '50000'
        timeoutExplanation: '`sum()` is a loop too. Adding up 100,000 sales for each sale takes ten billion steps.'
    hints:
      - The average is the same on every trip round the loop.
      - Move the line that sets `mean` above the loop, and look again at the comparison.
      - Set `mean` once, before `for`. Then test `if sale > mean:`.

  - id: look-up-by-key
    kind: quiz
    format: order-lines
    title: Prepare once, ask often
    body: Build the dictionary first, so that each price is found in one step.
    leadingCode: |
      rows = [("tea", 2), ("pie", 5)]
    code: |
      prices = {}
      for name, price in rows:
          prices[name] = price
      for name in ["pie", "tea"]:
          print(prices[name])
    expectedOutput: |
      5
      2
    explanation: Two loops one **after** the other are still O(n). Only a loop **inside** a loop multiplies the work.

  - id: returning-visitors
    kind: exercise
    title: New, back or regular?
    body: |
      A museum logs a card number for each visit. Write `label_visits(cards)`
      to return a list with a label for each visit: `"new"` on a card's first
      visit, `"back"` on its second, and `"regular"` after that.

      `[7, 4, 7, 7]` gives `["new", "new", "back", "regular"]`.

      It must cope with 100,000 visits, so go through the list only once.
    starterCode: ''
    solution: |
      def label_visits(cards):
          counts = {}
          labels = []
          for card in cards:
              count = counts.get(card, 0) + 1
              counts[card] = count
              if count == 1:
                  labels.append("new")
              elif count == 2:
                  labels.append("back")
              else:
                  labels.append("regular")
          return labels
    otherSolutions:
      - |
        def label_visits(cards):
            coming = {}
            labels = []
            for card in cards:
                label = coming.get(card, "new")
                labels.append(label)
                coming[card] = "regular"
                if label == "new":
                    coming[card] = "back"
            return labels
    incorrectSolutions:
      - |
        def label_visits(cards):
            counts = {}
            labels = []
            for card in cards:
                count = counts.get(card, 0) + 1
                counts[card] = count
                if count == 1:
                    labels.append("new")
                elif count >= 2:
                    labels.append("back")
                else:
                    labels.append("regular")
            return labels
    tests:
      - testCode: print(label_visits([7, 4, 7, 7]))
        expectedStdout: "['new', 'new', 'back', 'regular']"
      - testCode: print(label_visits([]))
        expectedStdout: '[]'
      - testCode: print(label_visits([1, 1, 2, 1, 2, 1]))
        expectedStdout: "['new', 'back', 'new', 'regular', 'back', 'regular']"
        hidden: true
      - testCode: |
          cards = list(range(50_000)) * 2
          labels = label_visits(cards)
          print(labels.count("back"))
        expectedStdout: '50000'
        timeoutExplanation: '`count()`, slicing and `in` on a list each go through the visits again. A dictionary finds a count in one step.'
    hints:
      - Remember how often you have seen each card so far, so that you never need to look back.
      - Keep a dictionary of counts. Update it for each visit, then choose the label with `if`, `elif` and `else`.
      - Start the loop with `count = counts.get(card, 0) + 1`, and store that in `counts[card]`.

cards:
  - id: quadratic-growth
    stepId: big-o
    front: An algorithm is O(n²). What happens to its work when the input doubles?
    back: It becomes about four times as much.
  - id: hidden-loop
    stepId: big-o
    front: In Big O terms, what does `in` cost on a list, and on a set?
    back: O(n) on a list, which checks item after item. O(1) on a set.
  - id: unchanging-work
    stepId: above-average
    front: A loop works out the same `sum()` on every trip. How do you speed it up?
    back: Work it out once, before the loop, and keep it in a variable.
