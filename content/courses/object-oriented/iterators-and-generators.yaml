id: iterators-and-generators
title: Iterators and generators
xp: 10
introducedConcepts: [builtin:iter, builtin:next, syntax:yield]
steps:
  - id: inside-a-for-loop
    kind: code
    title: Inside a for loop
    body: |
      An **iterator** is an object that hands out values one at a time and
      remembers how far it has got. `iter()` makes one from a collection,
      and `next()` asks it for the next value.

      When none are left, it signals `StopIteration`. A `for` loop does
      all of this behind the scenes, and ends quietly at that signal.

      ```diagram
      kind: cells
      code: names = ["Gus", "Leila"]
      value: names
      indexes: none
      panels:
        - title: At the start
          pointers: { next: 0 }
        - title: After one next()
          pointers: { next: 1 }
          dim: '0'
      ```
    code: |
      waiting = iter(["Gus", "Leila"])
      print(next(waiting))
      print(next(waiting))
      print(next(waiting))
    expectedOutput: |
      Gus
      Leila
    expectedError: StopIteration

  - id: first-generator
    kind: code
    title: A function that pauses
    body: |
      The easy way to make your own iterator is a function that contains
      `yield`. Calling it runs nothing yet. It gives you a **generator**.

      Each time you ask for a value, the function runs to its next `yield`,
      hands the value over and **pauses**, keeping its variables. Values are
      made only on demand, so even an endless loop is safe.
    code: |
      def issue_tickets():
          number = 1
          while True:
              yield f"A{number}"
              number += 1

      tickets = issue_tickets()
      print(next(tickets))
      print(next(tickets))
      print(next(tickets))
    expectedOutput: |
      A1
      A2
      A3

  - id: runs-on-demand
    kind: quiz
    format: order-lines
    title: Only on demand
    leadingCode: |
      def serve_meal():
          print("Cooking")
          yield "Soup"
          yield "Pie"

      meal = serve_meal()
    code: |
      print("Seated")
      next(meal)
      print(next(meal))
    expectedOutput: |
      Seated
      Cooking
      Pie
    explanation: Calling `serve_meal()` runs none of its body. The first `next()` prints `Cooking` and pauses at the soup, and the second carries on to the pie.

  - id: bus-times
    kind: exercise
    title: Every few minutes
    body: |
      Buses leave on the hour and then every `gap` minutes. Write a
      generator function `generate_times(gap)` that yields each minute
      when one leaves, from 0 up to but not including 60.

      `list()` collects all of a generator's values, so
      `list(generate_times(20))` is `[0, 20, 40]`.
    starterCode: |
      def generate_times(gap):
          # Yield each minute
          pass
    solution: |
      def generate_times(gap):
          minute = 0
          while minute < 60:
              yield minute
              minute += gap
    incorrectSolutions:
      - |
        def generate_times(gap):
            return list(range(0, 60, gap))
      - |
        def generate_times(gap):
            for minute in range(0, 61, gap):
                yield minute
    tests:
      - { testCode: 'print(list(generate_times(20)))', expectedStdout: '[0, 20, 40]' }
      - testCode: |
          times = generate_times(7)
          print(next(times), next(times))
        expectedStdout: 0 7
      - { testCode: 'print(list(generate_times(59)))', expectedStdout: '[0, 59]', hidden: true }
    expectedConcepts:
      anyOf: [syntax:yield, syntax:yield-from]
      message: That works. Can you make it a generator function, with `yield`?
    hints:
      - Write a loop as if you were printing the minutes, but use `yield` in place of `print`.
      - Start with `minute = 0` and carry on `while minute < 60`.
      - In the loop, `yield minute` and then add `gap` to it.

  - id: used-up
    kind: quiz
    title: Summed twice
    body: An iterator only ever moves forwards. What does this print?
    code: |
      def read_meter():
          yield 4
          yield 6

      units = read_meter()
      print(sum(units), sum(units))
    isOutputPrediction: true
    choices: ['10 10', '4 6', '10 20', '10 0']
    correctIndex: 3
    explanation: The first `sum()` used the generator up, so the second had nothing to add. To start again, call `read_meter()` again.
    choiceExplanations:
      - A list would give that. Where has the generator got to after the first `sum()`?
      - '`sum()` doesn''t stop at one value. It keeps asking until there are no more.'
      - Each `sum()` starts its own total from zero.
      - ''

  - id: loop-over-your-class
    kind: code
    title: Loop over your own class
    body: |
      `iter()`, and so every `for` loop, calls an object's `__iter__`
      method. Write that method with `yield` and your class can be looped
      over. It will work with `list()`, `sum()` and `sorted()` as well.

      Each loop calls `__iter__` afresh, so the object never gets used up.
    code: |
      class Team:
          def __init__(self, captain, others):
              self.captain = captain
              self.others = others

          def __iter__(self):
              yield self.captain
              for name in self.others:
                  yield name

      crew = Team("Wen", ["Bea", "Idris"])
      for name in crew:
          print(name)
      print(sorted(crew))
    expectedOutput: |
      Wen
      Bea
      Idris
      ['Bea', 'Idris', 'Wen']

  - id: instalments
    kind: exercise
    title: Pay it off
    body: |
      Looping over a `Plan` should give each payment: the `monthly` amount
      every time, with a smaller last one if that is all that's owed.
      Finish `__iter__`, and leave `self.total` unchanged.

      `list(Plan(100, 40))` is `[40, 40, 20]`. There is never a payment
      of 0.
    starterCode: |
      class Plan:
          def __init__(self, total, monthly):
              self.total = total
              self.monthly = monthly

          def __iter__(self):
              owed = self.total
              # Yield each payment
    solution: |
      class Plan:
          def __init__(self, total, monthly):
              self.total = total
              self.monthly = monthly

          def __iter__(self):
              owed = self.total
              while owed > 0:
                  yield min(owed, self.monthly)
                  owed -= self.monthly
    incorrectSolutions:
      - |
        class Plan:
            def __init__(self, total, monthly):
                self.total, self.monthly = total, monthly
            def __iter__(self):
                while self.total > 0:
                    yield min(self.total, self.monthly)
                    self.total -= self.monthly
      - |
        class Plan:
            def __init__(self, total, monthly):
                self.total = total
                self.monthly = monthly

            def __iter__(self):
                owed = self.total
                while owed > 1:
                    yield min(owed, self.monthly)
                    owed -= self.monthly
    tests:
      - { testCode: 'print(list(Plan(100, 40)))', expectedStdout: '[40, 40, 20]' }
      - { testCode: 'print(list(Plan(50, 25)))', expectedStdout: '[25, 25]' }
      - testCode: |
          plan = Plan(15, 30)
          print(list(plan), list(plan))
        expectedStdout: '[15] [15]'
        hidden: true
      - { testCode: 'print(list(Plan(41, 40)))', expectedStdout: '[40, 1]', hidden: true }
    expectedConcepts:
      anyOf: [syntax:yield, syntax:yield-from]
      message: That works. Can you hand out the payments with `yield` too?
    hints:
      - While something is owed, yield a payment and take it off `owed`.
      - Each payment is the smaller of `owed` and `self.monthly`.
      - 'Under `while owed > 0:`, write `yield min(owed, self.monthly)`, then reduce `owed`.'

cards:
  - id: next-value
    stepId: inside-a-for-loop
    front: How do you get one value from the iterator `waiting`?
    back: '`next(waiting)`'
  - id: yield-or-return
    stepId: first-generator
    front: How does `yield` differ from `return`?
    back: '`return` ends the function. `yield` hands over a value and pauses it until the next value is needed.'
  - id: second-loop
    stepId: used-up
    front: You have looped over a generator to its end. What does a second loop over it give?
    back: Nothing, because it is used up. Call the function again to get a new one.
  - id: iter-method
    stepId: loop-over-your-class
    front: Which dunder method, written with `yield`, lets a `for` loop work on your class?
    back: '`__iter__`'
