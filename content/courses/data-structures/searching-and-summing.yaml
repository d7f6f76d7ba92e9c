id: searching-and-summing
title: Searching and summing
xp: 10
introducedConcepts: [builtin:sum, method:index]
steps:
  - id: sum-min-max
    kind: code
    title: Answers without a loop
    body: |
      Kofi has four days of takings from his market stall. You could add
      them up with a loop, but the job is so common that Python has it
      built in: `sum()` returns the total of a list of numbers.

      `min()` and `max()` accept a list too. For the average, divide the
      total by the number of items.
    code: |
      sales = [80, 125, 60, 95]
      print(sum(sales))
      print(min(sales), max(sales))
      print(sum(sales) / len(sales))
    expectedOutput: |
      360
      60 125
      90.0

  - id: empty-list
    kind: text
    title: When there is nothing yet
    body: |
      On Kofi's first morning the list is empty. `sum([])` is `0`, but
      `min()` and `max()` have nothing to choose from and give a
      `ValueError`. The average would divide by zero.

      So check first. An empty list is falsy, like an empty string: an
      `if` treats it as `False`.

      ```python
      sales = []
      if sales:
          print(max(sales))
      else:
          print("No sales yet")
      ```

      ```output
      No sales yet
      ```

  - id: average-rating
    kind: exercise
    title: How many stars?
    body: |
      Write `get_average(ratings)` for a review site. It returns the
      average as a number, rounded to **one** decimal place. If there are
      no ratings, it returns `None`.

      `get_average([5, 4, 4])` returns `4.3`.
    starterCode: |
      def get_average(ratings):
          # Handle the empty list first
    solution: |
      def get_average(ratings):
          if not ratings:
              return None
          total = sum(ratings)
          average = total / len(ratings)
          return round(average, 1)
    incorrectSolutions:
      - |
        def get_average(ratings):
            return round(sum(ratings) / len(ratings), 1)
      - |
        def get_average(ratings):
            if ratings:
                return sum(ratings) / len(ratings)
      - |
        def get_average(ratings):
            if ratings:
                return f"{sum(ratings) / len(ratings):.1f}"
    tests:
      - testCode: print(get_average([5, 4, 4]))
        expectedStdout: '4.3'
      - testCode: print(get_average([]))
        expectedStdout: None
      - testCode: print(get_average([1, 2]))
        expectedStdout: '1.5'
        hidden: true
      - testCode: print(get_average([2, 3]) * 2)
        expectedStdout: '5.0'
        hidden: true
    expectedConcepts:
      anyOf: [builtin:sum, library:statistics]
      message: That works. Can you let `sum()` do the adding?
    hints:
      - Deal with the empty list before you divide. Then it's the total over the count.
      - '`if not ratings:` spots the empty list. `round(value, 1)` keeps one decimal place.'
      - After the `if`, `return round(sum(ratings) / ..., 1)`.

  - id: search-a-list
    kind: code
    title: Is it there? How often? Where?
    body: |
      Each question has its own tool:

      - `in` says whether any item equals the value.
      - `count()` says how many do.
      - `index()` gives the index of the first one.

      If the value isn't there, `index()` stops the program with a
      `ValueError`. When in doubt, ask with `in` first.
    code: |
      shifts = ["Jo", "Ali", "Jo", "Wen"]
      print("Wen" in shifts)
      print(shifts.count("Jo"))
      print(shifts.index("Jo"))
    expectedOutput: |
      True
      2
      0

  - id: whole-items
    kind: quiz
    format: match-pairs
    title: Search a list
    body: '`in` can search the whole list, or just one of its strings.'
    code: |
      crew = ["Danuta", "Eli", "Eli"]
    pairs:
      - ['"Dan" in crew', 'False']
      - ['"Dan" in crew[0]', 'True']
      - [crew.count("Eli"), '2']
      - [crew.index("Eli"), '1']
    explanation: A list compares whole items, but a string looks for any part of itself. `count()` says how many match, and `index()` says where the first is.

  - id: residents-vote
    kind: exercise
    title: A show of hands
    body: |
      Some neighbours are voting on a new bike shed. Each vote in the list
      is `"yes"`, `"no"` or `"maybe"`, and a maybe doesn't count.

      Finish `get_result`. It returns `"won"` if yes has more votes than no,
      `"lost"` if it has fewer, and otherwise `"tied"`.
      `["yes", "no", "yes"]` gives `"won"`.
    starterCode: |
      def get_result(votes):
          yes_count = votes.count("yes")
    solution: |
      def get_result(votes):
          yes_count = votes.count("yes")
          no_count = votes.count("no")
          if yes_count > no_count:
              return "won"
          if yes_count < no_count:
              return "lost"
          return "tied"
    incorrectSolutions:
      - |
        def get_result(votes):
            yes_count = votes.count("yes")
            no_count = len(votes) - yes_count
            if yes_count == no_count:
                return "tied"
            return "won" if yes_count > no_count else "lost"
      - |
        def get_result(votes):
            if votes.count("yes") > len(votes) / 2:
                return "won"
            if votes.count("yes") < votes.count("no"):
                return "lost"
            return "tied"
    tests:
      - testCode: |
          votes = ["yes", "no", "yes"]
          print(get_result(votes))
        expectedStdout: won
      - testCode: |
          votes = ["no", "maybe", "yes"]
          print(get_result(votes))
        expectedStdout: tied
      - testCode: print(get_result(["maybe", "no"]))
        expectedStdout: lost
        hidden: true
      - testCode: |
          votes = ["maybe", "yes", "maybe"]
          print(get_result(votes))
        expectedStdout: won
        hidden: true
    expectedConcepts:
      anyOf: [method:count]
      message: That works. Can you let `count()` do the counting?
    hints:
      - Count the other side's votes too, then compare the two numbers.
      - After `no_count = votes.count("no")`, there are three cases to return.
      - Return `"won"` under `if yes_count > no_count:`. Do the opposite for `"lost"`, and end with `return "tied"`.

  - id: index-of-largest
    kind: quiz
    format: fill-gaps
    title: Find the wettest day
    body: Print the index of the largest reading.
    code: |
      rain = [3, 0, 18, 7]
      print(rain.____(____(rain)))
    answer: [index, max]
    distractors: [find, count, sum]
    expectedOutput: '2'
    explanation: '`max()` gives the value 18, and `index()` says where that value is. Lists have no `find()`.'

  - id: waiting-list
    kind: exercise
    title: Where am I in the queue?
    body: |
      `find_position` tells people where they are on the waiting list for
      an allotment. It has two bugs. It should return:

      - `1` for the first person, `2` for the second, and so on
      - `None` for a name that isn't on the list

      `find_position(["Uma", "Leo"], "Leo")` should return `2`.
    starterCode: |
      def find_position(names, name):
          return names.index(name)
    solution: |
      def find_position(names, name):
          if name not in names:
              return None
          return names.index(name) + 1
    incorrectSolutions:
      - |
        def find_position(names, name):
            return names.index(name) + 1
    tests:
      - testCode: |
          names = ["Uma", "Leo"]
          print(find_position(names, "Leo"))
        expectedStdout: '2'
      - testCode: |
          names = ["Uma", "Leo"]
          print(find_position(names, "Pia"))
        expectedStdout: None
      - testCode: print(find_position(["Bo"], "Bo"))
        expectedStdout: '1'
        hidden: true
    hints:
      - Indexes count from 0, but people count from 1. And `index()` fails when the name is missing.
      - Before calling `index()`, check with `if name not in names:`.
      - Return `None` inside that `if`. After it, `return names.index(name) + ...`.

cards:
  - id: total
    stepId: sum-min-max
    front: How do you add up all the numbers in the list `sales` without writing a loop?
    back: '`sum(sales)`'
  - id: empty-is-falsy
    stepId: empty-list
    front: '`sales` is a list. When does the code under `if not sales:` run?'
    back: When the list is empty. An empty list is falsy.
  - id: index-missing
    stepId: search-a-list
    front: What does `names.index("Jo")` do if `"Jo"` isn't in the list?
    back: It gives a `ValueError`. Check with `"Jo" in names` first.
