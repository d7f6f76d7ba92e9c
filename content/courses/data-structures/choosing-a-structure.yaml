id: choosing-a-structure
title: Choosing a structure
xp: 10
steps:
  - id: start-from-the-question
    kind: text
    title: What will you ask it?
    body: |
      You now have four ways to keep values together. To choose one, think
      about the question that your program will ask most often.

      - "What comes next?" A **list** keeps order and allows repeats.
      - "What goes with this?" A **dictionary** finds a value by its key.
      - "Is this one of them?" A **set** holds each value once.
      - "What are its parts?" A **tuple** keeps a few fixed values together.

      > When your code feels like hard work, ask whether the data is in the wrong shape.

  - id: walking-route
    kind: quiz
    title: The courier's day
    body: |
      A courier's app records each stop as she reaches it, so that she can
      replay her route later. She goes back to the depot several times.
      Which structure fits?
    choices:
      - A set of the stops
      - A dictionary with the stops as its keys
      - A tuple of the stops
      - A list of the stops
    correctIndex: 3
    explanation: The order matters, stops can repeat, and the route grows through the day. A list handles all three.
    choiceExplanations:
      - A set would forget the order, and remember the depot only once.
      - A key can appear only once, so the later visits to the depot would be lost.
      - A tuple can't be added to as the day goes on.
      - ''

  - id: lookup-speed
    kind: code
    title: Searching takes time
    body: |
      To answer `in`, a list checks its items one after another, just like
      this loop. The longer the list, the longer the wait.

      Sets and dictionaries take a short cut. They work out a number from
      the value, called its **hash**, which tells them where to look. So
      finding a set item or a dictionary key takes very few steps, even
      among a million.
    code: |
      members = list(range(1, 501))
      checks = 0
      for member in members:
          checks += 1
          if member == 480:
              break
      print("Found after", checks, "checks")
    expectedOutput: |
      Found after 480 checks

  - id: stolen-bikes
    kind: quiz
    title: Is this bike stolen?
    body: |
      A website holds 200,000 frame numbers of stolen bikes. All day long,
      it answers one question: is this number among them? What should hold
      the numbers?
    choices: ['A list', 'A tuple', 'One long string', 'A set']
    correctIndex: 3
    explanation: Order and repeats don't matter here, and a set answers `in` without going through its items.
    choiceExplanations:
      - It would work, but every bike that isn't stolen would take 200,000 checks.
      - A tuple is searched one item at a time, which is slow at this size.
      - That is slow, and `"123"` would wrongly be found inside `"91234"`.
      - ''

  - id: lost-donations
    kind: exercise
    title: The missing donations
    body: |
      This program totals the donations to a sponsored swim, but some of
      the money goes missing. Somebody chose the wrong structure. Fix it.
      For `10 5 10`, print:

      ```output
      Gifts: 3
      Total: 25
      ```
    starterCode: |
      line = input("Amounts: ")
      gifts = set()
      for amount in line.split():
          gifts.add(int(amount))
      print("Gifts:", len(gifts))
      print("Total:", sum(gifts))
    solution: |
      line = input("Amounts: ")
      gifts = []
      for amount in line.split():
          gifts.append(int(amount))
      print("Gifts:", len(gifts))
      print("Total:", sum(gifts))
    incorrectSolutions:
      - |
        line = input("Amounts: ")
        gifts = []
        for amount in line.split():
            gifts.add(int(amount))
        print("Gifts:", len(gifts))
        print("Total:", sum(gifts))
    tests:
      - { stdin: 10 5 10, expectedStdout: "Gifts: 3\nTotal: 25" }
      - { stdin: '50', expectedStdout: "Gifts: 1\nTotal: 50" }
      - { stdin: 2 2 2 2, expectedStdout: "Gifts: 4\nTotal: 8", hidden: true }
    hints:
      - Two people can give the same amount. What does a set do with the second one?
      - A list keeps duplicates. It has its own method for adding an item.
      - Start with `gifts = []`, and use `gifts.append(...)` in the loop.

  - id: immutable-keys
    kind: code
    title: What can be a key?
    body: |
      If a key changed, so would its hash, and Python would look in the
      wrong place. So a list, dictionary or set can't be a key, or an item
      in a set. Python calls them **unhashable**.

      Strings, numbers and tuples of them are all fine. A tuple is just
      right for a key with two parts, such as a day and an hour.
    code: |
      diary = {}
      diary[("Mon", 9)] = "Dentist"
      print(diary[("Mon", 9)])

      diary[["Tue", 6]] = "Yoga"
    expectedOutput: |
      Dentist
    expectedError: "TypeError: cannot use 'list' as a dict key (unhashable type: 'list')"

  - id: unhashable-square
    kind: quiz
    format: select-line
    title: A key that can't be used
    body: A game stores each piece under its square.
    code: |
      board = {}
      square = ["e", 4]
      board[square] = "pawn"
      print(board[square])
    expectedOutput: pawn
    actualOutput: TypeError
    corrections:
      - { line: 2, code: 'square = ("e", 4)' }
    explanation: A list could change, so it can't be a key. The tuple `("e", 4)` holds the same two parts, and can.

  - id: ferry-fares
    kind: exercise
    title: Island to island
    body: |
      A ferry fare is the same in both directions, so each route is stored
      only once:

      ```python
      fares = {("Mull", "Iona"): 4}
      ```

      Complete `get_fare` so that it returns the fare from `start` to `end`,
      **whichever way round** it was stored. Mull to Iona and Iona to Mull
      both give `4`. If there is no such route, return `None`.
    starterCode: |
      def get_fare(fares, start, end):
          # Try the key in both orders
    solution: |
      def get_fare(fares, start, end):
          if (start, end) in fares:
              return fares[(start, end)]
          return fares.get((end, start))
    incorrectSolutions:
      - |
        def get_fare(fares, start, end):
            return fares.get((start, end))
      - |
        def get_fare(fares, start, end):
            if (start, end) in fares:
                return fares[(start, end)]
            return fares.get(end, start)
    tests:
      - testCode: |
          fares = {("Mull", "Iona"): 4}
          print(get_fare(fares, "Mull", "Iona"))
          print(get_fare(fares, "Iona", "Mull"))
        expectedStdout: "4\n4"
      - testCode: |
          fares = {("Mull", "Iona"): 4}
          print(get_fare(fares, "Mull", "Skye"))
        expectedStdout: None
      - testCode: |
          fares = {("A", "B"): 2, ("B", "C"): 9}
          print(get_fare(fares, "C", "B"))
        expectedStdout: '9'
        hidden: true
    hints:
      - There are two tuples that could be the key. Try one, then the other.
      - Begin with `if (start, end) in fares:`. For the second try, `get()` gives `None` when a key is missing.
      - End with `return fares.get((end, start))`. The inner brackets make the tuple.

cards:
  - id: order-and-repeats
    stepId: walking-route
    front: Which structure keeps values in order, allows repeats and can grow?
    back: A list.
  - id: fast-membership
    stepId: lookup-speed
    front: Why is `in` faster on a large set than on a large list?
    back: A list checks its items one by one. A set uses the value's hash to go straight to where it would be.
  - id: two-part-key
    stepId: immutable-keys
    front: A dictionary key needs two parts, such as a day and an hour. What type should it be?
    back: A tuple, like `("Mon", 9)`. A list can change, so it can't be a key.
